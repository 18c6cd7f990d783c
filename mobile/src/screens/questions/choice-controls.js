import { StyleSheet } from "react-native";

import { Chip, ChipGroup } from "#src/components/chip";
import { Text } from "#src/components/text";
import { Field } from "#src/components/text-field";
import { touch } from "#src/design/tokens";

export const YES_AND_NO = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Every question is optional, so a second tap takes the answer back. */
export const OptionChips = ({ options, state: { answer, onChange }, ...chip }) =>
  options.map(({ value, label }) => (
    <Chip
      key={label}
      label={label}
      selected={value === answer}
      onPress={() => onChange(value === answer ? undefined : value)}
      {...chip}
    />
  ));

export const ChoiceControl = ({ state, hideTitle }) => (
  <Field label={hideTitle ? undefined : state.title} error={state.error}>
    <ChipGroup label={state.title}>
      <OptionChips state={state} options={state.question.options} />
    </ChipGroup>
  </Field>
);

export const YesNoControl = ({ state }) => (
  <Field error={state.error}>
    <ChipGroup label={state.title}>
      <Text variant="label" tone="soft" grow>
        {state.title}
      </Text>
      <OptionChips state={state} options={YES_AND_NO} grow={false} style={styles.yesOrNo} />
    </ChipGroup>
  </Field>
);

export const ChoicesControl = ({ state: { question, title, answer = [], error, onChange } }) => (
  <Field label={title} error={error}>
    <ChipGroup label={title}>
      {question.options.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          selected={answer.includes(value)}
          onPress={() => onChange(toggled(answer, value))}
        />
      ))}
    </ChipGroup>
  </Field>
);

const styles = StyleSheet.create({
  yesOrNo: { minWidth: touch.hero },
});
