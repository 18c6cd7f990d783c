import { MAX_LINE_ITEMS, NOTE_LENGTH } from "@fourways/domain/limits";
import { calloutWithin, formatMoney } from "@fourways/domain/money";
import { getInitialLines, getTypedTotal, quoteFormSchema } from "@fourways/domain/quote-form";
import { BLANK_LINE, getInsertionIndex, isCallout } from "@fourways/domain/quote-lines";
import { useState } from "react";
import { useFieldArray, useFormState, useWatch } from "react-hook-form";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { SectionTitle } from "#src/components/header";
import { Column, Divider } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { FieldError, FormField, MoneyField } from "#src/components/text-field";
import { space } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";

import { ArrivalField } from "./arrival-field.js";
import { formatArrival } from "./format-arrival.js";
import { GradeField } from "./grade-field.js";
import { LineEditor } from "./line-editor.js";
import { calloutTerms, netTerms, PriceRow } from "./quote-terms.js";

/** One price, or lines that add up to it; then the arrival and a note. */
export function QuoteBuilder({ request, grades, form, offeredLines, getCaveat, scrollRef }) {
  const { control, getValues, setValue } = form;
  const { fields: lines, insert, remove, replace } = useFieldArray({ control, name: "line_items" });
  const [isAdding, setAdding] = useState(false);
  const { errors } = useFormState({ control });
  // Renders on each edit. Its result is not used, as that trails `lines` by one render.
  useWatch({ control });
  const typed = getValues();
  const total = getTypedTotal(typed);
  const callout_fee_cents = calloutWithin(total, useUser().provider.callout_fee_cents);
  const unused = offeredLines.filter(({ preset }) => !lines.some((line) => line.preset === preset));

  function addLine(line) {
    setAdding(false);
    if (lines.length > 0)
      return insert(getInsertionIndex(lines, line), line, { shouldFocus: false });

    const initialLines = getInitialLines(typed.price_cents, offeredLines);
    replace([...initialLines.filter(({ preset }) => preset !== line.preset), line]);
    setValue("price_cents", "");
  }

  return (
    <>
      <Panel leading style={{ gap: space.xs, paddingTop: 0 }}>
        <SectionTitle title="Your quote">
          {lines.length < MAX_LINE_ITEMS && (
            <Button
              label="Add line"
              icon="plus"
              variant="link"
              aria-expanded={isAdding}
              onPress={() => setAdding(!isAdding)}
            />
          )}
        </SectionTitle>
        {isAdding && (
          <ChipGroup label="Lines to add">
            {unused.map((line) => (
              <Chip
                key={line.preset}
                role="button"
                label={line.label}
                onPress={() => addLine(line)}
              />
            ))}
            <Chip role="button" label="Something else" onPress={() => addLine(BLANK_LINE)} />
          </ChipGroup>
        )}
        {lines.length === 0 ? (
          <MoneyField
            control={control}
            name="price_cents"
            label="Price"
            hint={total ? netTerms(total) : "One firm price, tax included. Or add lines."}
          />
        ) : (
          <>
            <Column gap="none">
              {lines.map((line, index) => (
                <LineEditor
                  key={line.id}
                  control={control}
                  typedLines={typed.line_items}
                  index={index}
                  getCaveat={getCaveat}
                  onRemove={() => remove(index)}
                />
              ))}
            </Column>
            <Divider />
            <PriceRow cents={total} caption={total > 0 && netTerms(total)} />
            <FieldError message={errors.price_cents?.message ?? errors.line_items?.message} />
          </>
        )}
        {callout_fee_cents > 0 && !lines.some(isCallout) && (
          <Text variant="caption">{calloutTerms({ callout_fee_cents })}</Text>
        )}
      </Panel>
      {grades && <GradeField control={control} grades={grades} />}
      <ArrivalField control={control} request={request} scrollRef={scrollRef} />
      <FormField
        control={control}
        name="note"
        label="Note to the driver"
        placeholder="What you'll bring or do (optional)"
        limit={NOTE_LENGTH.max}
        multiline
      />
    </>
  );
}

/** Sits by the Send button, since a filled-in price or arrival can be scrolled out of sight. */
export function QuoteRecap({ request, grades, control, getCaveat }) {
  const values = useWatch({ control });
  const { data: quote } = quoteFormSchema.safeParse(values);
  if (!quote) return null;
  const grade = grades?.options.find(({ value }) => value === quote.grade);
  const caveat = values.line_items.map(getCaveat).find(Boolean);
  return (
    <Text variant="label" tone="soft" align="center">
      {formatMoney(quote.price_cents)} firm, arriving {formatArrival(request, quote)}
      {grade && ` · ${grade.label}`}
      {caveat && (
        <Text variant="label" tone="amber">
          {`\nPriced on ${caveat === "approximate" ? "approximate" : "straight-line"} miles`}
        </Text>
      )}
    </Text>
  );
}
