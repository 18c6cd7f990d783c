import { formatMoney } from "@fourways/domain/money";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useApproveExtra, useDeclineExtra } from "#src/hooks/use-extras";
import { ChargeNotice } from "#src/screens/payment/charge-notice";

/** Asks the trucker about one extra. Approving it places a hold of its own on the selected card. */
export function ExtraApproval({ request, extra }) {
  const approval = useApproveExtra(request, extra);
  const decline = useDeclineExtra(request, extra);
  const isOffline = useIsOffline();
  const answer = {
    size: "compact",
    grow: true,
    disabled: isOffline || approval.isBusy || decline.isPending,
  };

  return (
    <Panel leading tone="amber">
      <Summary
        icon="receipt-text"
        iconTone="amber"
        title="Extra work needs your OK"
        caption={`Brings the total to ${formatMoney(request.total_cents + extra.amount_cents)}`}
      />
      <Row gap="md">
        <Text tone="soft" grow>
          {extra.description}
        </Text>
        <Text variant="section">{formatMoney(extra.amount_cents)}</Text>
      </Row>
      <ChargeNotice charge={approval} offersCards />
      <ErrorNotice error={decline.error} />
      <Row>
        <Button
          {...answer}
          label="Decline"
          variant="secondary"
          busy={decline.isPending}
          onPress={() => decline.mutate()}
        />
        <Button {...answer} label="Approve" busy={approval.isBusy} onPress={approval.start} />
      </Row>
    </Panel>
  );
}
