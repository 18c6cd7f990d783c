import { formatMoney } from "@fourways/domain/money";
import { StyleSheet } from "react-native";

import { announceMessage } from "#src/components/announce";
import { Button } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Header, SectionTitle } from "#src/components/header";
import { Column, Divider, Row } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Screen } from "#src/components/screen";
import { Text } from "#src/components/text";
import { useBackOverride } from "#src/hooks/use-back-override";
import { useCharge } from "#src/hooks/use-charge";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePaymentMethods, useSaveWalletCard } from "#src/hooks/use-payment-methods";
import { usePorts } from "#src/hooks/use-ports";

import { AddCardButton } from "./add-card-button.js";
import { BackToRequest } from "./back-to-request.js";
import { CardList } from "./card-list.js";
import { ChargeNotice } from "./charge-notice.js";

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

/** Shows a bill from bills.js, and takes a card or the wallet for it. */
export function Checkout({ request, bill }) {
  const { paymentGateway, wallet } = usePorts();
  const { methods, selected } = usePaymentMethods();
  const charge = useCharge(request, () => bill.pay(paymentGateway));
  const walletCard = useSaveWalletCard();
  const isOffline = useIsOffline();
  const needsCard = methods?.length === 0;

  // Leaving mid-request would hide a decline. `isChecking` has no timeout, so it allows Back.
  const isSubmitting = charge.isBusy && !charge.isChecking;
  useBackOverride(isSubmitting, () => announceMessage("Wait for your payment to finish."));

  if (charge.isSuccess) return <BackToRequest id={request.id} />;

  // The wallet's own sheet shows the amount and asks, so its yes is the confirmation.
  const payByWallet = () =>
    walletCard.mutate(
      { amountCents: bill.amountCents, payee: bill.payee },
      { onSuccess: (method) => method && charge.start() },
    );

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
              icon="lock"
              busy={charge.isBusy}
              offline={isOffline && !charge.isBusy}
              disabled={!selected}
              onPress={charge.start}
            />
          )}
        </>
      }
    >
      <Total bill={bill} />
      <SectionTitle title="Pay with" />
      <CardList empty={NO_CARD} disabled={charge.isBusy} onSelect={charge.forget} />
      <Row wrap>
        {!needsCard && (
          <AddCardButton
            variant="secondary"
            style={styles.way}
            disabled={charge.isBusy}
            onAdded={charge.forget}
          />
        )}
        {wallet && (
          <Button
            label="Wallet"
            icon="wallet"
            variant="secondary"
            style={styles.way}
            busy={walletCard.isPending}
            disabled={charge.isBusy || isOffline}
            onPress={payByWallet}
          />
        )}
      </Row>
      <ErrorNotice error={walletCard.error} />
      <Footnote icon="shield-check" tone="success">
        {bill.terms}
      </Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
