import { describeWithdrawal, listDisputeSteps } from "@fourways/domain/dispute-steps";
import { DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { formatJobTime } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { Flag } from "lucide-react";
import { useState } from "react";

import { api } from "#pay/api.js";
import { Summary } from "#pay/components/rows.jsx";
import { useRequestMutation } from "#pay/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";
import { FormError } from "#shared/components/text-field.jsx";

import { StepDot } from "./timeline.jsx";

function WithdrawButton({ dispute, request }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useRequestMutation(() => api.post(`/disputes/${dispute.id}/withdraw`));
  if (!isConfirming) {
    return (
      <Button variant="link" onClick={() => setIsConfirming(true)}>
        Withdraw my report
      </Button>
    );
  }
  return (
    <div className="stack divided">
      <p data-tone="soft">{describeWithdrawal(dispute, request)}</p>
      <FormError message={withdrawal.error?.message} />
      <div className="columns">
        <Button onClick={() => setIsConfirming(false)}>Keep it open</Button>
        <Button variant="danger" isBusy={withdrawal.isPending} onClick={() => withdrawal.mutate()}>
          Withdraw
        </Button>
      </div>
    </div>
  );
}

export function DisputePanel({ request, dispute, now }) {
  const formatTime = (time) => formatJobTime(time, request.time_zone, { now });
  const isOwn = dispute.reporter === "payer";
  const isOpen = dispute.status === "open";
  const title = `${isOwn ? "Your" : "The driver's"} report is ${dispute.status}`;

  return (
    <Panel variant="leading" label={title}>
      <Summary
        icon={Flag}
        tone={isOpen ? "amber" : "muted"}
        title={title}
        caption={DISPUTE_REASON_LABELS[dispute.reason]}
      />
      <ol className="stack dispute-steps">
        {listDisputeSteps(dispute, request, "payer", formatTime).map((step) => (
          <li key={step.title}>
            <StepDot state={step.time ? "done" : "current"} />
            <div>
              <p className="row spread wrap">
                <strong className="user-text">{step.title}</strong>
                {step.time && <span className="caption">{formatTime(step.time)}</span>}
              </p>
              {step.quote && (
                <q className="user-text" data-tone="soft">
                  {step.quote}
                </q>
              )}
              {step.text && <p data-tone="soft">{step.text}</p>}
              {step.refundedCents > 0 && (
                <Pill tone="success">{formatMoney(step.refundedCents)} refunded</Pill>
              )}
            </div>
          </li>
        ))}
      </ol>
      {isOwn && isOpen && <WithdrawButton dispute={dispute} request={request} />}
    </Panel>
  );
}
