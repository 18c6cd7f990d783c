import { summarizeJobMoney } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";

import { Divider } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Footnote } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { formatJobMoment } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";

const HEADLINES = {
  trucker: {
    expire: "This request expired",
    cancel: "You cancelled this request",
    call_off: "You called off this job",
    no_show: "You reported a no-show",
    truck_gone: "The provider couldn't find your truck",
    cannot_repair: "The provider couldn't do the repair",
    back_out: "The provider backed out",
    operator_cancel: "Fourways support cancelled this request",
  },
  provider: {
    cancel: "The driver cancelled before you left",
    call_off: "The driver called off this job",
    no_show: "The driver reported a no-show",
    truck_gone: "You reported the truck gone",
    cannot_repair: "You couldn't do the repair",
    back_out: "You backed out",
    operator_cancel: "Fourways support cancelled this job",
  },
};

function costOf({ total_cents, accepted_quote_id, payer }, role) {
  const fee = total_cents > 0 && formatMoney(total_cents);
  if (role === "provider") {
    return fee ? `Your ${fee} callout fee applies.` : "The driver was not charged.";
  }
  if (fee && payer) return `Only the ${fee} callout fee applies.`;
  if (fee) return `You pay only the ${fee} callout fee.`;
  return accepted_quote_id
    ? "No charge. The hold is released, though your bank can take a few days to show it."
    : "No charge.";
}

/** How a cancelled or expired request ended, and its cost unless that is owed or refunded. */
export function EndedCard({ request, isLeading }) {
  const role = useUser()?.role;
  const headline = HEADLINES[role]?.[request.ending];
  if (!headline) return null;

  return (
    <Panel leading={isLeading}>
      <Summary
        icon={request.ending === "expire" ? "hourglass" : "circle-x"}
        iconTone="muted"
        title={headline}
        caption={formatJobMoment(request.ended_at, request)}
      />
      {request.ending_note && <Text tone="soft">“{request.ending_note}”</Text>}
      {!summarizeJobMoney(request).mark && (
        <>
          <Divider />
          <Footnote icon="shield-check" tone="success">
            {costOf(request, role)}
          </Footnote>
        </>
      )}
    </Panel>
  );
}
