import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { ListRow, Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { dotted } from "#src/design/format";

/** Tells the trucker who is paying for a running job. */
export const CompanyPayingCard = ({ request: { payer } }) => (
  <ListRow
    icon="building-2"
    iconTone="violet"
    title={`${payer.company} is paying`}
    caption={dotted(payer.name, `${formatMoney(payer.covered_cents)} on their card`)}
  />
);

/** A payment that waits on the company, and that the trucker is free to make instead. */
export const WaitingOnCompanyCard = ({ request, caption, isLeading }) => (
  <Panel leading={isLeading}>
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
