import { formatMoney } from "@fourways/domain/money";
import { useState } from "react";

import { Button } from "#src/components/button";
import { ListRow, Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { formatMoment } from "#src/design/format";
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
  const { suspension } = useUser();
  const payouts = query.data;
  if (!payouts) return null;
  if (payouts.setup !== "ready") return <SetupCard {...payouts} />;

  return (
    <>
      <ListRow
        icon="landmark"
        {...(suspension ? SUSPENDED_OUTLOOK : outlookOf(payouts))}
        onPress={() => setOpen(true)}
      />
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

function outlookOf({ items: [latest], balance_cents, next_payout_at }) {
  const balance = formatMoney(Math.abs(balance_cents));
  const when = formatMoment(next_payout_at);
  const outlook = (iconTone, title, caption) => ({ iconTone, title, caption });

  if (balance_cents === 0) return outlook("success", "Payouts", "Nothing is waiting to be sent");
  if (balance_cents < 0) {
    return outlook("amber", "Payouts", `${balance} in refunds comes off your next one`);
  }
  if (latest?.status === "failed") {
    return outlook(
      "danger",
      "Your last payout failed",
      `Check your bank details. We retry ${when}.`,
    );
  }
  return outlook("success", "Next payout", `${balance} · ${when}`);
}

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
