import { formatMoney } from "@fourways/domain/money";
import { describePartialPayment } from "@fourways/domain/schemas/payments";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { announceMessage } from "#src/components/announce";
import { Button } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Header, SectionTitle } from "#src/components/header";
import { Column, Divider, Row } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { Footnote } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Screen } from "#src/components/screen";
import { Text } from "#src/components/text";
import { useBackOverride } from "#src/hooks/use-back-override";
import { useCharge } from "#src/hooks/use-charge";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePaymentMethods } from "#src/hooks/use-payment-methods";
import { usePorts } from "#src/hooks/use-ports";

import { AddCardButton } from "./add-card-button.js";
import { CardList } from "./card-list.js";
import { getCardProps } from "./card-text.js";
import { ChargeNotice } from "./charge-notice.js";
import { HostedEntryButton } from "./hosted-entry-button.js";
import { LeavePayment } from "./leave-payment.js";
import { PaymentLinkRow } from "./payment-link-row.js";

const NO_CARD = (
  <ListRow
    icon="credit-card"
    iconTone="muted"
    title="No card saved yet"
    caption="Add one below. We keep it for next time."
  />
);

const Total = ({ bill }) => (
  <Panel leading>
    <Column gap="none">
      <Text variant="caption">{bill.title}</Text>
      <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(bill.amountCents)}
      </Text>
      {bill.caveat && <Text variant="caption">{bill.caveat}</Text>}
    </Column>
    <Divider />
    {bill.lines.map((line, position) => (
      <Fact key={position} {...line} />
    ))}
  </Panel>
);

/** A balance is paid one charge at a time, so a failure can follow charges that went through. */
function useBillCharge(request, bill) {
  const ports = usePorts();
  const charge = useCharge(request, (choice) => bill.pay(ports, choice));
  const [initialDueCents] = useState(request.due_cents);
  const chargedCents = initialDueCents - request.due_cents;
  if (!charge.error || chargedCents <= 0) return charge;

  const { code } = charge.error;
  const message = describePartialPayment({ chargedCents, dueCents: request.due_cents, code });
  return { ...charge, error: { message } };
}

/** Shows a bill from bills.js, and takes a card or the wallet for it. */
export function Checkout({ request, bill }) {
  const { methods, selected, entryModes } = usePaymentMethods();
  const charge = useBillCharge(request, bill);
  const isOffline = useIsOffline();
  const needsCard = methods?.length === 0;

  // Leaving mid-request would hide a decline. `isChecking` has no timeout, so it allows Back.
  const isSubmitting = charge.isBusy && !charge.isChecking;
  useBackOverride(isSubmitting, () => announceMessage("Wait for your payment to finish."));

  if (charge.isSuccess) return <LeavePayment />;

  const entryProps = {
    variant: "secondary",
    style: styles.entry,
    disabled: charge.isBusy,
    onAdded: charge.forget,
  };
  return (
    <Screen
      header={<Header title="Payment" subtitle={`${bill.summary} · ${bill.payee}`} />}
      footer={
        <>
          <ChargeNotice charge={charge} />
          {needsCard ? (
            <AddCardButton />
          ) : (
            <Button
              label={`${bill.verb} ${formatMoney(bill.amountCents)}`}
              {...getCardProps(selected)}
              guardKey={`${bill.amountCents}/${selected?.id}`}
              icon="lock"
              busy={charge.isBusy}
              offline={isOffline && !charge.isBusy}
              disabled={!selected}
              onPress={() => charge.start(selected)}
            />
          )}
        </>
      }
    >
      <Total bill={bill} />
      <SectionTitle title="Pay with" />
      <CardList empty={NO_CARD} disabled={charge.isBusy} onSelect={charge.forget} />
      <Row wrap>
        {!needsCard && <AddCardButton {...entryProps} />}
        {entryModes?.includes("hosted") && (
          <HostedEntryButton label="Wallet" icon="wallet" {...entryProps} />
        )}
      </Row>
      <PaymentLinkRow request={request} hasDivider />
      <Footnote icon="shield-check" tone="success">
        {bill.terms}
      </Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { flexGrow: 1 } });
