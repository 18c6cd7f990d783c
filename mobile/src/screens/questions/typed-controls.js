import { formatFigure } from "@fourways/domain/service-types/kinds/number";
import { readBack } from "@fourways/domain/service-types/read-back";
import { useState } from "react";

import { Chip, ChipGroup } from "#src/components/chip";
import { Text } from "#src/components/text";
import { Field, TextField } from "#src/components/text-field";

import { OptionChips } from "./choice-controls.js";
import { useTyping } from "./use-typing.js";

const SIZES_UP_FRONT = 2;

/** Keeps what was typed as it was typed, and says how it reads where that differs. */
function TypedField({ state, spell, ...input }) {
  const { question, title, given, answer } = state;
  const typing = useTyping(state);
  const reading = answer === undefined ? "" : readBack(question, answer).value;
  const spelled = reading && spell ? spell(answer) : reading;
  const typed = typeof given === "string" ? given : spelled;

  return (
    <TextField
      label={title}
      value={typed}
      {...typing}
      hint={spelled && spelled !== typed.trim() && `Read as ${reading}`}
      autoCorrect={false}
      enterKeyHint="done"
      {...input}
    />
  );
}

export function TextControl({ state }) {
  const { example, private: isReference } = state.question;
  return isReference ? (
    <TypedField state={state} placeholder="Goes on your receipt" autoCapitalize="characters" />
  ) : (
    <TypedField state={state} placeholder={example && `Like ${example}`} autoCapitalize="none" />
  );
}

export const FaultCodesControl = ({ state }) => (
  <TypedField
    state={state}
    icon="gauge"
    placeholder="Like SPN 3364 FMI 9 or 3364-9"
    autoCapitalize="characters"
  />
);

export function NumberField(field) {
  const { question } = field.state;
  const spell = (number) => formatFigure(number, question);
  return (
    <TypedField
      spell={spell}
      placeholder={`Like ${spell(question.example)}`}
      // The number pad has no slash.
      inputMode={question.fractions ? "text" : "decimal"}
      trailing={question.unit && <Text tone="muted">{question.unit}</Text>}
      {...field}
    />
  );
}

// No keyboard at first: it would cover the sizes that have just come into view.
const TireSizeField = (field) => (
  <TypedField
    {...field}
    autoFocus={false}
    placeholder="Or type it from the sidewall"
    autoCapitalize="characters"
  />
);

/** The usual answers are one tap each. `otherLabel` opens those past `upFront`, and a field. */
function Suggested({ state, TypedAnswer, otherLabel, upFront = Infinity }) {
  const { question, title, given, answer, error } = state;
  const [isAskedFor, setAskedFor] = useState(false);
  if (!question.suggestions) return <TypedAnswer state={state} />;

  const isOpen = isAskedFor || (Boolean(given) && !question.suggestions.includes(given));
  const options = question.suggestions
    .filter((value, index) => isOpen || index < upFront || value === answer)
    .map((value) => ({ value, label: readBack(question, value).value }));

  const change = (staysOpen) => (value) => {
    setAskedFor(staysOpen);
    state.onChange(value);
  };

  return (
    <Field label={title} error={isOpen ? undefined : error}>
      <ChipGroup label={title}>
        <OptionChips state={{ answer, onChange: change(false) }} options={options} />
        {!isOpen && (
          <Chip
            role="button"
            label={otherLabel}
            spokenLabel={`Other ${question.label.toLowerCase()}`}
            onPress={() => change(true)(undefined)}
          />
        )}
      </ChipGroup>
      {isOpen && (
        <TypedAnswer
          state={{ ...state, onChange: change(true) }}
          hideLabel
          autoFocus={isAskedFor}
        />
      )}
    </Field>
  );
}

export const NumberControl = ({ state }) => (
  <Suggested state={state} TypedAnswer={NumberField} otherLabel="Other" />
);

export const TireSizeControl = ({ state }) => (
  <Suggested
    state={state}
    TypedAnswer={TireSizeField}
    otherLabel="Other size"
    upFront={SIZES_UP_FRONT}
  />
);
