import { EXTENDED_HOLD, STANDARD_HOLD } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { DAY, HOUR } from "@fourways/domain/time";

import { Fact } from "#src/components/facts";
import { LastUpdated } from "#src/components/last-updated";
import { Summary } from "#src/components/list-row";
import { NextPageButton } from "#src/components/next-page-button";
import { Panel } from "#src/components/panel";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { formatClock, formatWeekdayAndDay } from "#src/design/format";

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
      <LastUpdated query={query} />
      <Balance {...query.data} />
      <Text tone="soft">
        Every day at {formatClock(next_payout_at)} we send your bank what has become payable, after
        fees and refunds. A job takes {STANDARD_HOLD / HOUR} hours, or {EXTENDED_HOLD / DAY} days if
        you aren&apos;t verified and the driver didn&apos;t authorize the work.
      </Text>
      {items.map(({ id, amount_cents, status, created_at }) => (
        <Summary key={id} title={formatWeekdayAndDay(created_at)} caption={WHEREABOUTS[status]}>
          <PayoutAmount cents={amount_cents} state={status} />
        </Summary>
      ))}
      <NextPageButton query={query} label="Show earlier payouts" />
    </Sheet>
  );
}

function Balance({ balance_cents, held_cents, frozen_cents }) {
  const payableCents = balance_cents - held_cents - frozen_cents;
  return (
    <Panel>
      <Fact
        label={payableCents < 0 ? "Refunds to come off" : "Payable now"}
        value={formatMoney(Math.abs(payableCents))}
      />
      {held_cents > 0 && <Fact label="Not payable yet" value={formatMoney(held_cents)} />}
      {frozen_cents > 0 && <Fact label="Frozen by a report" value={formatMoney(frozen_cents)} />}
    </Panel>
  );
}
