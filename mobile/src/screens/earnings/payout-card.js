import { formatMoney } from "@fourways/domain/money";
import { useState } from "react";

import { Button } from "#src/components/button";
import { ListRow, Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { dotted, formatMoment } from "#src/design/format";
import { space } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePayoutSetup } from "#src/hooks/use-earnings";

import { PayoutsSheet } from "./payouts-sheet.js";

const SUSPENDED_OUTLOOK = {
  iconTone: "danger",
  title: "Payouts are waiting",
  caption: "They resume when your suspension ends",
};

/** Where the provider's money goes next, or what stands in its way. */
export function PayoutCard({ query }) {
  const [isOpen, setOpen] = useState(false);
  const user = useUser();
  const payouts = query.data;
  if (!payouts) return null;
  const isReady = payouts.setup === "ready";

  return (
    <>
      {!isReady && !payouts.payout_failed && <SetupCard {...payouts} />}
      {(isReady || payouts.items.length > 0 || payouts.balance_cents < 0) && (
        <ListRow
          icon="landmark"
          {...describeOutlook(payouts, user)}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <PayoutsSheet
          query={query}
          footer={<SetupButton label="Change bank details" variant="secondary" />}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function describeOutlook(payouts, user) {
  const { setup, balance_cents, held_cents, frozen_cents, next_payout_cents } = payouts;
  const withheldCents = held_cents + frozen_cents;
  const describeWait = (caption) => ({ iconTone: "amber", title: "Payouts", caption });

  if (user.suspension) return SUSPENDED_OUTLOOK;
  if (setup === "ready" && next_payout_cents > 0) {
    const caption = dotted(formatMoney(next_payout_cents), formatMoment(payouts.next_payout_at));
    return { iconTone: "success", title: "Next payout", caption };
  }
  if (balance_cents < withheldCents) {
    const debt = formatMoney(withheldCents - balance_cents);
    return describeWait(`${debt} in refunds comes off your next one`);
  }
  if (setup !== "ready") return describeWait("Waiting for your bank details");
  if (withheldCents > 0) return describeWait(`${formatMoney(withheldCents)} isn't payable yet`);
  return { iconTone: "success", title: "Payouts", caption: "Nothing is waiting to be sent" };
}

export const FailedPayoutCard = () => (
  <Panel tone="danger" style={{ padding: space.sm }}>
    <Summary
      icon="circle-alert"
      iconTone="danger"
      title="A payout failed"
      caption="Your bank didn't take it. Check your details, and it will be sent again."
    />
    <SetupButton label="Fix bank details" />
  </Panel>
);

function SetupCard({ setup, balance_cents }) {
  const title =
    balance_cents > 0 ? `${formatMoney(balance_cents)} is waiting for you` : "Get paid every day";
  return (
    <Panel tone="amber" style={{ padding: space.sm }}>
      <Summary
        icon="landmark"
        iconTone="amber"
        title={title}
        caption="Add your bank account for daily payouts."
      />
      <SetupButton label={setup === "unfinished" ? "Finish payout set-up" : "Set up payouts"} />
    </Panel>
  );
}

function SetupButton(button) {
  const setup = usePayoutSetup();
  return (
    <>
      <ErrorNotice error={setup.error} />
      <Button
        size="compact"
        busy={setup.isPending}
        offline={useIsOffline()}
        onPress={() => setup.mutate()}
        {...button}
      />
    </>
  );
}
