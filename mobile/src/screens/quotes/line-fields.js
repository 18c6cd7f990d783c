import { isPercentLine } from "@fourways/domain/money";
import { isCallout } from "@fourways/domain/quote-lines";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { IconButton } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { Row } from "#src/components/layout";
import { Text } from "#src/components/text";
import { Field, FormField, MoneyField } from "#src/components/text-field";

/** The inputs of the open line `name`, whose values are `typed`. */
export function LineFields({ precedingLines, onRemove, ...line }) {
  const { control, name, title, typed } = line;
  return (
    <>
      {!typed.preset && (
        <Row gap="xs" align="flex-start">
          <FormField
            control={control}
            name={`${name}.label`}
            label={`${title} name`}
            hideLabel
            placeholder="What it's for"
            style={styles.wide}
          />
          <CreditChip {...line} />
        </Row>
      )}
      <Row gap="xs" align="flex-start">
        <Figures {...line} />
        <IconButton
          icon="trash-2"
          label={`Remove ${title}`}
          tone="danger"
          onPress={onRemove}
          style={styles.besideInput}
        />
      </Row>
      {isPercentLine(typed) && <PercentBase {...line} precedingLines={precedingLines} />}
    </>
  );
}

function Figures({ control, name, title, typed }) {
  if (isCallout(typed)) {
    return (
      <Text variant="caption" grow>
        Your callout fee is set in your profile.
      </Text>
    );
  }

  const quantity = { control, name: `${name}.quantity`, hideLabel: true, inputMode: "decimal" };
  if (isPercentLine(typed)) {
    return (
      <FormField
        {...quantity}
        label={`${title} percent`}
        placeholder="Like 8.25"
        trailing={<Text tone="muted">%</Text>}
        style={styles.wide}
      />
    );
  }

  const rateName = typed.is_credit ? "Amount off" : "Rate";
  return (
    <>
      <FormField {...quantity} label={`${title} quantity`} hint="Quantity" style={styles.narrow} />
      <MoneyField
        control={control}
        name={`${name}.rate_cents`}
        label={`${title} rate`}
        hideLabel
        hint={typed.unit ? `${rateName} per ${typed.unit}` : rateName}
        style={styles.wide}
      />
    </>
  );
}

function CreditChip({ control, name, title }) {
  const { field } = useController({ control, name: `${name}.is_credit` });
  return (
    <Chip
      role="checkbox"
      label="Credit"
      spokenLabel={`${title} is a credit`}
      grow={false}
      selected={Boolean(field.value)}
      onPress={() => field.onChange(!field.value)}
      style={styles.besideInput}
    />
  );
}

/** Which of the `precedingLines` a percent applies to. Tax, for one, often leaves out labor. */
function PercentBase({ control, name, title, precedingLines }) {
  const { field } = useController({ control, name: `${name}.exempt` });
  const exempt = field.value ?? [];
  const labelsByPreset = new Map(
    precedingLines.map(({ preset, label }) => [preset, preset ? label : "Other lines"]),
  );
  if (labelsByPreset.size < 2 && exempt.length === 0) return null;

  const togglePreset = (preset) =>
    field.onChange(
      exempt.includes(preset) ? exempt.filter((other) => other !== preset) : [...exempt, preset],
    );
  return (
    <Field label="Applies to">
      <ChipGroup label={`${title} applies to`}>
        {[...labelsByPreset].map(([preset, label]) => (
          <Chip
            key={preset ?? ""}
            role="checkbox"
            label={label}
            spokenLabel={`${title} on ${label}`}
            selected={!exempt.includes(preset)}
            onPress={() => togglePreset(preset)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  narrow: { flex: 2 },
  wide: { flex: 3 },
  // Centers a control on the taller inputs.
  besideInput: { marginTop: 3 },
});
