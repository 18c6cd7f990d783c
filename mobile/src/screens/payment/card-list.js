import { hasExpired, shapeExpiry } from "@fourways/domain/card";
import { ActivityIndicator } from "react-native";

import { Icon } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { QueryFallback } from "#src/components/states";
import { colors } from "#src/design/tokens";
import { useNow } from "#src/hooks/use-now";
import { usePaymentMethods, useSelectMethod } from "#src/hooks/use-payment-methods";

import { cardName, spokenCardName } from "./card-text.js";

function CardOption({ method, isBusy, ...row }) {
  const isExpired = hasExpired(method, useNow());
  const expiry = shapeExpiry(`${method.exp_month}/${method.exp_year}`);
  const caption = `${isExpired ? "Expired" : "Expires"} ${expiry}`;
  const tone = method.selected ? "accent" : "muted";

  return (
    <ListRow
      role="radio"
      aria-checked={method.selected}
      label={`${spokenCardName(method)}, ${caption}`}
      selected={method.selected}
      icon="credit-card"
      iconTone={isExpired ? "danger" : tone}
      title={cardName(method)}
      caption={caption}
      {...row}
    >
      {isBusy ? (
        <ActivityIndicator aria-label="Working" color={colors.accent} />
      ) : (
        <Icon name={method.selected ? "circle-check" : "circle"} tone={tone} size={24} />
      )}
    </ListRow>
  );
}

/** The saved cards, of which a tap selects one. `beside(method)` draws an action next to each. */
export function CardList({ empty = null, disabled, beside, onSelect }) {
  const { query, methods, isChanging } = usePaymentMethods();
  const select = useSelectMethod();

  if (!methods) return <QueryFallback query={query} rows={1} />;
  if (methods.length === 0) return empty;

  function choose(method) {
    if (method.selected || isChanging) return;
    select.mutate(method.id, { onSuccess: () => onSelect?.() });
  }

  return (
    <Column role="radiogroup" aria-label="Saved cards" gap="xs">
      {methods.map((method) => (
        <Row key={method.id} gap="xs">
          <Column grow>
            <CardOption
              method={method}
              isBusy={select.isPending && select.variables === method.id}
              disabled={disabled}
              onPress={() => choose(method)}
            />
          </Column>
          {beside?.(method)}
        </Row>
      ))}
      <ErrorNotice error={select.error} />
    </Column>
  );
}
