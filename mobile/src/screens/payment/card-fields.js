import { brandOf, shapeExpiry, spaceCardNumber } from "@fourways/domain/card";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { Pill } from "#src/components/pill";
import { FormField } from "#src/components/text-field";

// The full name would cover the number on a small phone.
const SHORT_NAMES = { "American Express": "Amex" };

const Brand = ({ name }) =>
  name ? <Pill label={SHORT_NAMES[name] ?? name} /> : <Icon name="credit-card" tone="muted" />;

export function CardFields({ form }) {
  const { control } = form;
  const brand = brandOf(useWatch({ control, name: "number" }));

  const digitField = (name, next) => ({
    control,
    name,
    inputMode: "numeric",
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(next),
  });
  const reshape = (name, shape) => (typed) =>
    form.setValue(name, shape(typed), { shouldValidate: form.getFieldState(name).invalid });

  return (
    <>
      <FormField
        {...digitField("number", "expiry")}
        label="Card number"
        autoComplete="cc-number"
        trailing={<Brand name={brand.niceType} />}
        onChangeText={reshape("number", spaceCardNumber)}
      />
      <Row align="flex-start">
        <FormField
          {...digitField("expiry", "cvc")}
          label="Expiration"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          onChangeText={reshape("expiry", shapeExpiry)}
          style={styles.half}
        />
        <FormField
          {...digitField("cvc", "postal_code")}
          label="Security code"
          placeholder={`${brand.code.size} digits`}
          autoComplete="cc-csc"
          style={styles.half}
        />
      </Row>
      <FormField
        control={control}
        name="postal_code"
        label="Billing ZIP"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
