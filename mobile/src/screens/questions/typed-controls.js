import { formatFigure } from "@fourways/domain/service-types/kinds/number";
import { readBack } from "@fourways/domain/service-types/read-back";
import { useState } from "react";

import { Chip, ChipGroup } from "#src/components/chip";
import { Text } from "#src/components/text";
import { Field, TextField } from "#src/components/text-field";

import { OptionChips } from "./choice-controls.js";

const SIZES_UP_FRONT = 2;

/** Keeps what was typed as it was typed, and holds back its complaint until the typing is over. */
function TypedField({ question, title, given, answer, error, onChange, spell, ...input }) {
  const [isTyping, setTyping] = useState(false);
  const spelled = answer === undefined ? "" : (spell?.(answer) ?? readBack(question, answer).value);
  const typed = typeof given === "string" ? given : spelled;

  return (
    <TextField
      label={title}
      value={typed}
      onChangeText={(text) => {
        setTyping(true);
        onChange(text);
      }}
      onBlur={() => setTyping(false)}
      error={isTyping ? undefined : error}
      hint={spelled && spelled !== typed.trim() && `Read as ${readBack(question, answer).value}`}
      autoCorrect={false}
      enterKeyHint="done"
      {...input}
    />
  );
}

export const TextControl = (props) => (
  <TypedField placeholder={props.question.example} autoCapitalize="none" {...props} />
);

export const FaultCodesControl = (props) => (
  <TypedField
    icon="gauge"
    placeholder="SPN 3364 FMI 9, or 3364-9"
    autoCapitalize="characters"
    {...props}
  />
);

export function NumberField(props) {
  const { question } = props;
  const spell = (number) => formatFigure(number, question);
  return (
    <TypedField
      spell={spell}
      placeholder={spell(question.example)}
      // The number pad has no slash.
      inputMode={question.fractions ? "text" : "decimal"}
      trailing={question.unit && <Text tone="muted">{question.unit}</Text>}
      {...props}
    />
  );
}

const TireSizeField = (props) => (
  <TypedField placeholder="Or type it from the sidewall" autoCapitalize="characters" {...props} />
);

/** The usual answers are one tap each. `otherLabel` opens those past `upFront`, and a field. */
function Suggested({ TypedAnswer, otherLabel, upFront, ...props }) {
  const { question, title, given, answer, error, onChange } = props;
  const [isAskedFor, setAskedFor] = useState(false);
  if (!question.suggestions) return <TypedAnswer {...props} />;

  const usual = question.suggestions.slice(0, upFront);
  const isOpen = isAskedFor || (given != null && !usual.includes(given));
  const options = (isOpen ? question.suggestions : usual).map((value) => ({
    value,
    label: readBack(question, value).value,
  }));

  const change = (value, staysOpen) => {
    setAskedFor(staysOpen);
    onChange(value);
  };

  return (
    <Field label={title} error={isOpen ? undefined : error}>
      <ChipGroup label={title}>
        <OptionChips options={options} answer={answer} onChange={(value) => change(value, false)} />
        {!isOpen && (
          <Chip
            role="button"
            label={otherLabel}
            spokenLabel={`Other ${question.label.toLowerCase()}`}
            onPress={() => change(undefined, true)}
          />
        )}
      </ChipGroup>
      {isOpen && (
        <TypedAnswer
          {...props}
          hideLabel
          autoFocus={isAskedFor && !upFront}
          onChange={(typed) => change(typed, true)}
        />
      )}
    </Field>
  );
}

export const NumberControl = (props) => (
  <Suggested TypedAnswer={NumberField} otherLabel="Other" {...props} />
);

export const TireSizeControl = (props) => (
  <Suggested
    TypedAnswer={TireSizeField}
    otherLabel="Other size"
    upFront={SIZES_UP_FRONT}
    {...props}
  />
);
