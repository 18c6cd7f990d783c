import { brandOf, shapeExpiry, spaceCardNumber } from "@fourways/domain/card";
import { useWatch } from "react-hook-form";

import { Pill } from "#shared/components/pill.jsx";
import { TextField } from "#shared/components/text-field.jsx";

export function CardFields({ form, getFieldProps }) {
  const { niceType } = brandOf(useWatch({ control: form.control, name: "number" }));

  // Setting the value moves the caret to the end, so an edit in the middle is left as typed.
  function getFormattedFieldProps(name, format) {
    const props = getFieldProps(name);
    function onChange(event) {
      const input = event.target;
      if (input.selectionStart === input.value.length) input.value = format(input.value);
      return props.onChange(event);
    }
    return { ...props, onChange, inputMode: "numeric" };
  }

  return (
    <>
      <TextField
        label="Card number"
        autoComplete="cc-number"
        trailing={niceType && <Pill>{niceType}</Pill>}
        {...getFormattedFieldProps("number", spaceCardNumber)}
      />
      <div className="columns">
        <TextField
          label="Expiration"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          {...getFormattedFieldProps("expiry", shapeExpiry)}
        />
        <TextField
          label="Security code"
          inputMode="numeric"
          autoComplete="cc-csc"
          {...getFieldProps("cvc")}
        />
        <TextField
          label="Billing ZIP"
          autoComplete="postal-code"
          {...getFieldProps("postal_code")}
        />
      </div>
    </>
  );
}
