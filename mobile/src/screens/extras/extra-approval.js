import { formatMoney } from "@fourways/domain/money";
import { findBankCheck } from "@fourways/domain/payment-attempts";
import { router } from "expo-router";
import { useState } from "react";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useApproveExtra, useDeclineExtra } from "#src/hooks/use-extras";
import { usePaymentMethods } from "#src/hooks/use-payment-methods";
import { AddCardButton } from "#src/screens/payment/add-card-button";
import { getCardProps } from "#src/screens/payment/card-text";
import { ChargeNotice } from "#src/screens/payment/charge-notice";
import { getLeadingCard } from "#src/screens/request/leading-card";

const SECONDARY = { variant: "secondary", size: "compact", style: { flexGrow: 1 } };

const ExtraLine = ({ extra }) => (
  <Row gap="md">
    <Text tone="soft" grow>
      {extra.description}
    </Text>
    <Text variant="section">{formatMoney(extra.amount_cents)}</Text>
  </Row>
);

/** Asks the trucker about one extra. Approving it places a hold of its own on the card shown. */
export function ExtraApproval({ request, extra, index }) {
  const approval = useApproveExtra(request, extra);
  const decline = useDeclineExtra(request, extra);
  const isOffline = useIsOffline();
  const { query, methods, selected } = usePaymentMethods();
  const isDisabled = isOffline || approval.isBusy || decline.isPending;
  // When the extra above is answered, this one moves to where the thumb just was.
  const guardKey = `${index}/${selected?.id}`;
  const isLeading = index === 0 && getLeadingCard(request, "trucker") === "extra";
  const variant = isLeading ? "primary" : "secondary";

  // The company answers for its own card, so the trucker's comes out only on request.
  const [usesOwnCard, setUsesOwnCard] = useState(Boolean(findBankCheck(request, extra.id)));

  function changeCard() {
    approval.forget();
    router.push("/payment-methods");
  }

  const declineButton = (
    <Button
      {...SECONDARY}
      label="Decline"
      guardKey={guardKey}
      busy={decline.isPending}
      disabled={isDisabled}
      onPress={() => decline.mutate()}
    />
  );

  if (request.payer && !usesOwnCard) {
    return (
      <Panel>
        <Summary
          icon="building-2"
          iconTone="amber"
          title={`Waiting for ${request.payer.company}`}
          caption="We've asked them to approve this extra work."
        />
        <ExtraLine extra={extra} />
        <ErrorNotice error={decline.error} />
        <Row wrap>
          {declineButton}
          <Button {...SECONDARY} label="Use my own card" onPress={() => setUsesOwnCard(true)} />
        </Row>
      </Panel>
    );
  }

  return (
    <Panel leading={isLeading} tone="amber">
      <Summary
        icon="receipt-text"
        iconTone="amber"
        title="Extra work needs your OK"
        caption={`Brings the total to ${formatMoney(request.total_cents + extra.amount_cents)}`}
      />
      <ExtraLine extra={extra} />
      {!request.work_authorized_at && (
        <Text variant="caption">
          Approving also starts the work, so you can&apos;t call off the job.
        </Text>
      )}
      <ChargeNotice charge={approval} />
      <ErrorNotice error={decline.error} />
      {!methods && <QueryFallback query={query} rows={1} />}
      {methods?.length === 0 && <AddCardButton variant={variant} />}
      {methods?.length > 0 && (
        <Button
          label="Approve"
          variant={variant}
          {...getCardProps(selected)}
          guardKey={guardKey}
          busy={approval.isBusy}
          disabled={isDisabled || !selected}
          onPress={() => approval.start(selected)}
        />
      )}
      <Row wrap>
        {declineButton}
        {methods?.length > 0 && (
          <Button {...SECONDARY} label="Change card" disabled={isDisabled} onPress={changeCard} />
        )}
      </Row>
    </Panel>
  );
}
