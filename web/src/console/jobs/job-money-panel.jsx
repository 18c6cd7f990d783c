import { sumOf } from "@fourways/domain/earnings";
import { formatInZone } from "@fourways/domain/job-time";
import { getAcceptedQuote } from "@fourways/domain/lifecycle";
import { Lock } from "lucide-react";

import { MoneyRow } from "#console/components/figures.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { Pill } from "#shared/components/pill.jsx";

function EarningsPill({ earnings: { status, available_at }, zone }) {
  if (status === "held")
    return <Pill tone="soft">Held to {formatInZone(available_at, zone, "day")}</Pill>;
  if (status === "frozen")
    return (
      <Pill tone="violet" icon={Lock}>
        Frozen
      </Pill>
    );
  return <Pill tone="success">{status === "paid_out" ? "Paid out" : "Payable"}</Pill>;
}

export function JobMoneyPanel({ job: { request, earnings, refundable_captures } }) {
  const approvedExtras = request.extras.filter((extra) => extra.status === "approved");
  const approvedCents =
    getAcceptedQuote(request).price_cents + sumOf(approvedExtras, "amount_cents");
  const refundableCents = sumOf(refundable_captures, "gross_cents");
  const chargebackCents = request.captured_cents - request.refunded_cents - refundableCents;
  const cards = request.cards.map(({ brand, last4 }) => `${brand} •••• ${last4}`).join(", ");

  return (
    <Panel title="Money" note={cards}>
      <div>
        <MoneyRow label="Approved" cents={approvedCents} />
        {request.held_cents > 0 && <MoneyRow label="Held on the card" cents={request.held_cents} />}
        {request.unheld_cents > 0 && (
          <MoneyRow label="Hold lapsed" cents={request.unheld_cents} tone="amber" />
        )}
        <MoneyRow label="Charged" cents={request.captured_cents} />
        {request.due_cents > 0 && (
          <MoneyRow label="Still due" cents={request.due_cents} tone="danger" />
        )}
        {request.refunded_cents > 0 && (
          <MoneyRow label="Refunded" cents={-request.refunded_cents} />
        )}
        {chargebackCents > 0 && <MoneyRow label="Charged back" cents={-chargebackCents} />}
        {request.waived_cents > 0 && <MoneyRow label="Waived" cents={request.waived_cents} />}
        {earnings && (
          <>
            <MoneyRow label="Left to refund" cents={refundableCents} isTotal />
            <MoneyRow label="Earnings" cents={earnings.net_cents}>
              {earnings.net_cents > 0 && (
                <EarningsPill earnings={earnings} zone={request.time_zone} />
              )}
            </MoneyRow>
          </>
        )}
      </div>
    </Panel>
  );
}
