import { isAwaitingResponse } from "@fourways/domain/disputes";
import { formatJobTime } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { resolutionSchema } from "@fourways/domain/schemas/disputes";
import { newRefundSchema } from "@fourways/domain/schemas/refunds";
import { useRef } from "react";

import { usePostAction } from "#console/queries.js";
import { Panel } from "#shared/components/panel.jsx";

import { RefundForm } from "./refund-form.jsx";

const getRefundLabel = (cents) => (cents ? `Refund ${formatMoney(cents)}` : "Refund");
const getResolutionLabel = (cents) =>
  cents === 0 ? "Close with no refund" : `${getRefundLabel(cents)} and close`;

function describeDeadline({ disputes, time_zone }) {
  const dispute = disputes.find(({ closed_at }) => !closed_at);
  const deadline = formatJobTime(dispute.deadline_at, time_zone, { viewerZone: time_zone });
  return isAwaitingResponse(dispute)
    ? `The provider has until ${deadline} to respond.`
    : `Closes by itself on ${deadline}.`;
}

export function ResolutionPanel({ job: { request, refundable_captures } }) {
  const postAction = usePostAction();
  const resolveDispute = ({ amount_cents, note }) =>
    postAction(
      `/jobs/${request.id}/resolve`,
      { refund_cents: amount_cents, note },
      "Dispute closed.",
    );

  return (
    <Panel variant="attention" title="Resolve the dispute">
      <p className="caption">{describeDeadline(request)}</p>
      <RefundForm
        captures={refundable_captures}
        shares={["all", "part", "none"]}
        noteSchema={resolutionSchema.shape.note}
        outcome="This closes the dispute."
        getLabel={getResolutionLabel}
        onSubmit={resolveDispute}
      />
    </Panel>
  );
}

export function RefundPanel({ job: { request, refundable_captures } }) {
  const postAction = usePostAction();
  // Kept until the server answers, so that a retry after a lost response cannot refund twice.
  const refundId = useRef(null);

  async function sendRefund({ amount_cents, note }) {
    refundId.current ??= crypto.randomUUID();
    const refund = { id: refundId.current, amount_cents, reason: note };
    try {
      await postAction(
        `/jobs/${request.id}/refund`,
        refund,
        `Refund of ${formatMoney(amount_cents)} sent.`,
      );
      refundId.current = null;
    } catch (error) {
      if (["refund_failed", "already_saved"].includes(error.code)) refundId.current = null;
      throw error;
    }
  }

  return (
    <Panel variant="leading" title="Give a refund">
      <RefundForm
        captures={refundable_captures}
        shares={["all", "part"]}
        noteSchema={newRefundSchema.shape.reason}
        getLabel={getRefundLabel}
        onSubmit={sendRefund}
      />
    </Panel>
  );
}
