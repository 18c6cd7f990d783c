import { formatMoney } from "@fourways/domain/money";
import { UNHELD_WARNINGS } from "@fourways/domain/payment-attempts";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";

import { WaitingOnCompanyCard } from "./company-cards.js";

/** For a running job with a hold that could not be renewed. */
export function UnheldCard({ request, isTrucker, isLeading }) {
  const amount = formatMoney(request.unheld_cents);
  if (!isTrucker) {
    return (
      <Panel leading={isLeading} tone="danger">
        <Summary
          icon="circle-alert"
          iconTone="danger"
          title={UNHELD_WARNINGS[request.status]}
          caption={`${amount} isn't held. We've asked for a card, and will tell you when it's held.`}
        />
      </Panel>
    );
  }
  if (request.payer) {
    const caption = `The ${amount} hold couldn't be renewed, so the work may wait. We've asked your company for a card.`;
    return <WaitingOnCompanyCard {...{ request, caption, isLeading }} />;
  }
  return (
    <Panel leading={isLeading} tone="amber">
      <Summary
        icon="credit-card"
        iconTone="amber"
        title="Your job needs a card"
        caption={`The ${amount} hold couldn't be renewed, so the work may wait.`}
      />
      <Button
        label="Pick a card"
        variant={isLeading ? "primary" : "secondary"}
        onPress={() => router.push(`/request/${request.id}/pay`)}
      />
    </Panel>
  );
}
