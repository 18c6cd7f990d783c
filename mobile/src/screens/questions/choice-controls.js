import { Chip, ChipGroup } from "#src/components/chip";
import { Field } from "#src/components/text-field";

const YES_AND_NO = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Every question is optional, so a second tap takes the answer back. */
export const OptionChips = ({ options, answer, onChange }) =>
  options.map(({ value, label }) => (
    <Chip
      key={label}
      label={label}
      selected={value === answer}
      onPress={() => onChange(value === answer ? undefined : value)}
    />
  ));

export const ChoiceControl = ({ question, title, hideTitle, error, ...chips }) => (
  <Field label={hideTitle ? undefined : title} error={error}>
    <ChipGroup label={title}>
      <OptionChips options={question.options} {...chips} />
    </ChipGroup>
  </Field>
);

export const YesNoControl = (props) => <ChoiceControl {...props} options={YES_AND_NO} />;

export const ChoicesControl = ({ question, title, answer = [], error, onChange }) => (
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
