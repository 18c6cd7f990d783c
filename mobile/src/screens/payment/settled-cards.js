import { summarizeJobMoney } from "@fourways/domain/job-money";
import { FEE_PERCENT, formatMoney } from "@fourways/domain/money";
import { hasPassed } from "@fourways/domain/time";

import { ListRow } from "#src/components/list-row";
import { formatWeekdayAndDay } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";

import { formatCards } from "./card-text.js";

function describePaidAmount(request) {
  const amount = formatMoney(summarizeJobMoney(request).paidCents);
  if (request.chargeback_cents > 0) return `${amount} after a chargeback`;
  return request.refunded_cents > 0 ? `${amount} after refunds` : `${amount} paid`;
}

function describeCharge(request) {
  const { captured_cents, refunded_cents, chargeback_cents } = request;
  const charge =
    refunded_cents + chargeback_cents > 0
      ? `${formatMoney(captured_cents)} was charged`
      : "Charged";
  return `${charge} to ${formatCards(request)}`;
}

function describeEarnings({ net_cents, available_at }, now) {
  const hold = hasPassed(available_at, now)
    ? ""
    : `. Payable ${formatWeekdayAndDay(available_at)}.`;
  return `You earned ${formatMoney(net_cents)} after the ${FEE_PERCENT}% fee${hold}`;
}

/** An open dispute's card takes its place. */
export function PaidCard({ request, isTrucker, isLeading }) {
  const now = useNow();
  if (request.disputed) return null;
  return (
    <>
      <ListRow
        leading={isLeading}
        tone={isLeading && "success"}
        icon="check"
        iconTone="success"
        title={describePaidAmount(request)}
        caption={isTrucker ? describeCharge(request) : describeEarnings(request, now)}
      />
      {request.waived_cents > 0 && <WaivedCard request={request} isTrucker={isTrucker} />}
    </>
  );
}

export const RefundedCard = ({ request, isTrucker, isLeading }) => (
  <ListRow
    leading={isLeading}
    icon="undo-2"
    iconTone="violet"
    title="Refunded in full"
    caption={`${formatMoney(request.refunded_cents)} goes back to ${isTrucker ? formatCards(request) : "the card that paid"}`}
  />
);

export const ChargebackCard = ({ request, isLeading }) => (
  <ListRow
    leading={isLeading}
    icon="landmark"
    iconTone="violet"
    title="Charged back"
    caption={`The card's bank took back ${formatMoney(request.chargeback_cents)}`}
  />
);

export const WaivedCard = ({ request, isTrucker }) => (
  <ListRow
    icon="ban"
    iconTone="violet"
    title={`${formatMoney(request.waived_cents)} waived`}
    caption={`Fourways cancelled what was still due. ${isTrucker ? "You owe nothing." : "It won't be collected."}`}
  />
);

export const DeletedDebtorCard = ({ request, isLeading }) => (
  <ListRow
    leading={isLeading}
    icon="circle-alert"
    iconTone="amber"
    title={`${formatMoney(request.due_cents)} unpaid`}
    caption="The driver deleted their account. If they sign up again, they must pay this before they can book."
  />
);
