import { sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { ListRow, Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { dotted } from "#src/design/format";

/** Tells the trucker who is paying for a running job, and what waits on them. */
export function CompanyPayingCard({ request: { payer, extras } }) {
  const pendingCents = sumOf(
    extras.filter(({ status }) => status === "pending"),
    "amount_cents",
  );
  const standing =
    pendingCents > 0
      ? `Asked to approve ${formatMoney(pendingCents)} more`
      : `${formatMoney(payer.covered_cents)} on their card`;
  return (
    <ListRow
      icon="building-2"
      iconTone="violet"
      title={`${payer.company} is paying`}
      caption={dotted(payer.name, standing)}
    />
  );
}

/** A payment that waits on the company, and that the trucker is free to make instead. */
export const WaitingOnCompanyCard = ({ request, caption }) => (
  <Panel leading>
    <Summary
      icon="building-2"
      iconTone="amber"
      title={`Waiting for ${request.payer.company}`}
      caption={caption}
    />
    <Button
      label="Use my own card"
      variant="secondary"
      size="compact"
      onPress={() => router.push(`/request/${request.id}/pay`)}
    />
  </Panel>
);
