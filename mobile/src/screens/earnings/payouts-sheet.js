import { Summary } from "#src/components/list-row";
import { NextPageButton } from "#src/components/next-page-button";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { formatClock, formatDay, formatWeekday } from "#src/design/format";

import { PayoutAmount } from "./payout-amount.js";

const WHEREABOUTS = {
  pending: "Being sent",
  in_transit: "On its way to your bank",
  paid: "Reached your bank",
  failed: "Added to the next payout",
};

export function PayoutsSheet({ query, footer, onClose }) {
  const { items, next_payout_at } = query.data;
  return (
    <Sheet title="Payouts" footer={footer} onClose={onClose}>
      <Text tone="soft">
        Every day at {formatClock(next_payout_at)} we send your bank what you have earned, after
        fees and refunds.
      </Text>
      {items.map(({ id, amount_cents, status, created_at }) => (
        <Summary
          key={id}
          title={`${formatWeekday(created_at)}, ${formatDay(created_at)}`}
          caption={WHEREABOUTS[status]}
        >
          <PayoutAmount cents={amount_cents} status={status} />
        </Summary>
      ))}
      <NextPageButton query={query} label="Show earlier payouts" />
    </Sheet>
  );
}
