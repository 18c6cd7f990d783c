import { useState } from "react";

import { IconButton } from "#src/components/button";
import { Header } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Footnote } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { ConfirmSheet } from "#src/components/sheet";
import { EmptyState } from "#src/components/states";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePaymentMethods, useRemoveMethod } from "#src/hooks/use-payment-methods";

import { AddCardButton } from "./add-card-button.js";
import { CardList } from "./card-list.js";
import { cardName, spokenCardName } from "./card-text.js";

function RemoveCardButton({ method }) {
  const [isAsking, setAsking] = useState(false);
  const remove = useRemoveMethod();
  const isOffline = useIsOffline();

  return (
    <>
      <IconButton
        icon="trash-2"
        label={`Remove ${spokenCardName(method)}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Remove ${cardName(method)}?`}
          message="A job that is already booked on this card is still charged to it."
          error={remove.error}
          confirm={{
            label: "Remove card",
            variant: "danger",
            busy: remove.isPending,
            offline: isOffline,
            onPress: () => remove.mutate(method.id),
          }}
          dismissLabel="Keep card"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PaymentMethodsScreen() {
  const { query, methods } = usePaymentMethods();

  return (
    <Screen
      header={<Header title="Payment methods" />}
      footer={<AddCardButton />}
      onRefresh={query.refetch}
    >
      <LastUpdated query={query} />
      <CardList
        beside={(method) => <RemoveCardButton method={method} />}
        empty={
          <EmptyState
            icon="credit-card"
            title="No cards yet"
            message="Add one now, and booking help on the shoulder takes two taps."
          />
        }
      />
      {methods?.length > 0 && (
        <Footnote icon="shield-check" tone="success">
          The checked card pays for your next booking and any extra work. Nothing is charged without
          your OK.
        </Footnote>
      )}
    </Screen>
  );
}
