import { MAX_LINE_ITEMS, NOTE_LENGTH } from "@fourways/domain/limits";
import { calloutWithin, formatMoney } from "@fourways/domain/money";
import { BLANK_LINE, isCallout, quoteFormSchema, typedTotal } from "@fourways/domain/quote-form";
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
import { LineEditor } from "./line-editor.js";
import { calloutTerms, netTerms, PriceRow } from "./quote-terms.js";

/** One price, or lines that add up to it; then the arrival and a note. */
export function QuoteBuilder({ request, control, offeredLines, isStraightLine, scrollRef }) {
  const { fields: lines, append, remove } = useFieldArray({ control, name: "line_items" });
  const [isAdding, setAdding] = useState(false);
  const { errors } = useFormState({ control });
  const total = typedTotal(useWatch({ control }));
  const callout_fee_cents = calloutWithin(total, useUser().provider.callout_fee_cents);
  const unused = offeredLines.filter(({ preset }) => !lines.some((line) => line.preset === preset));

  function add(line) {
    const startsWithCallout = lines.length === 0 && !isCallout(line);
    append([...(startsWithCallout ? offeredLines.filter(isCallout) : []), line], {
      shouldFocus: false,
    });
    setAdding(false);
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
              <Chip key={line.preset} role="button" label={line.label} onPress={() => add(line)} />
            ))}
            <Chip role="button" label="Something else" onPress={() => add(BLANK_LINE)} />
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
                  index={index}
                  isStraightLine={isStraightLine}
                  onRemove={() => remove(index)}
                />
              ))}
            </Column>
            <Divider />
            <PriceRow cents={total} caption={netTerms(total)} />
            <FieldError message={errors.price_cents?.message} />
          </>
        )}
        {callout_fee_cents > 0 && !lines.some(isCallout) && (
          <Text variant="caption">{calloutTerms({ callout_fee_cents })}</Text>
        )}
      </Panel>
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
export function QuoteRecap({ request, control, isStraightLine }) {
  const values = useWatch({ control });
  const { data: quote } = quoteFormSchema.safeParse(values);
  if (!quote) return null;
  return (
    <Text variant="label" tone="soft" align="center">
      {formatMoney(quote.price_cents)} firm, arriving {formatArrival(request, quote)}
      {values.line_items.some(isStraightLine) && (
        <Text variant="label" tone="amber">
          {"\nPriced on straight-line miles"}
        </Text>
      )}
    </Text>
  );
}
