import { router } from "expo-router";

import { ListRow } from "#src/components/list-row";
import { usePaymentMethods } from "#src/hooks/use-payment-methods";

import { cardName } from "./card-text.js";

function describeMethods(methods) {
  if (!methods) return "Your saved cards";
  if (methods.length === 0) return "Add a card before you need one";
  const name = cardName(methods.find((method) => method.selected));
  return methods.length === 1 ? name : `${name} and ${methods.length - 1} more`;
}

export function PaymentMethodsRow() {
  const { methods } = usePaymentMethods();
  return (
    <ListRow
      icon="credit-card"
      label="Payment methods"
      title="Payment methods"
      caption={describeMethods(methods)}
      onPress={() => router.navigate("/payment-methods")}
    />
  );
}
