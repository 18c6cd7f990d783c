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
function TypedField({ state, hideTitle, spell, ...input }) {
  const { question, title, given, answer } = state;
  const typing = useTyping(state);
  const reading = answer === undefined ? "" : readBack(question, answer).value;
  const spelled = typeof answer === "number" ? spell(answer) : reading;
  const typed = typeof given === "string" ? given : spelled;

  return (
    <TextField
      label={title}
      hideLabel={hideTitle}
      value={typed}
      {...typing}
      hint={spelled && spelled !== typed.trim() && `Read as ${reading}`}
      autoCorrect={false}
      enterKeyHint="done"
      {...input}
    />
  );
}

export function TextControl(field) {
  const { example, private: isReference } = field.state.question;
  return isReference ? (
    <TypedField {...field} placeholder="Goes on your receipt" autoCapitalize="characters" />
  ) : (
    <TypedField placeholder={example && `Like ${example}`} autoCapitalize="none" {...field} />
  );
}

export const FaultCodesControl = (field) => (
  <TypedField
    {...field}
    icon="gauge"
    placeholder="As the dash shows them"
    autoCapitalize="characters"
  />
);

export function NumberField(field) {
  const { question } = field.state;
  const spell = (number) => formatFigure(number, question);
  // Beside a dash size or text that goes as typed, the unit would say what the answer does not.
  const showsUnit = !question.dash_sizes && typeof field.state.answer !== "string";
  return (
    <TypedField
      spell={spell}
      placeholder={question.dash_sizes ? "Like 5/8 in or -10" : `Like ${spell(question.example)}`}
      // The number pad has no slash.
      inputMode={question.fractions ? "text" : "decimal"}
      trailing={showsUnit && question.unit && <Text tone="muted">{question.unit}</Text>}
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
function Suggested({ state, hideTitle, TypedAnswer, otherLabel, upFront = Infinity }) {
  const { question, title, given, answer, error } = state;
  const [isAskedFor, setAskedFor] = useState(false);
  if (!question.suggestions) return <TypedAnswer state={state} hideLabel={hideTitle} />;

  const isOpen = isAskedFor || (Boolean(given) && !question.suggestions.includes(given));
  const options = question.suggestions
    .filter((value, index) => isOpen || index < upFront || value === answer)
    .map((value) => ({ value, label: readBack(question, value).value }));

  const change = (staysOpen) => (value) => {
    setAskedFor(staysOpen);
    state.onChange(value);
  };

  return (
    <Field label={hideTitle ? undefined : title} error={isOpen ? undefined : error}>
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

export const NumberControl = (control) => (
  <Suggested {...control} TypedAnswer={NumberField} otherLabel="Other" />
);

export const TireSizeControl = (control) => (
  <Suggested
    {...control}
    TypedAnswer={TireSizeField}
    otherLabel="Other size"
    upFront={SIZES_UP_FRONT}
  />
);
