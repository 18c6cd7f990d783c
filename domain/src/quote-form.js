import * as z from "zod";

import { PRICE_CENTS } from "./limits.js";
import { linesTotal, parseMoney } from "./money.js";
import { typedMoney } from "./schemas/fields.js";
import { lineItemSchema, newQuoteSchema, RATE_CENTS } from "./schemas/quotes.js";
import { CALLOUT_PRESET, getPresetQuantity } from "./service-types/presets.js";

// A quote as a provider types it: the API's fields, with every number still a string.

export const isCallout = (line) => line.preset === CALLOUT_PRESET.key;
export const BLANK_LINE = { preset: null, label: "", quantity: "1", unit: null, rate_cents: "" };

// A quantity is written as dollars are, with a period and two decimals at most.
const readQuantity = (typed) => parseMoney(typed).cents / 100;
const readMinutes = (typed) => readQuantity(typed.replace(/\s*m(in(ute)?s?)?\.?\s*$/i, ""));
export const typedMinutes = z.preprocess(readMinutes, newQuoteSchema.shape.eta_minutes);

const typedLine = lineItemSchema.extend({
  quantity: z.preprocess(readQuantity, lineItemSchema.shape.quantity),
  rate_cents: typedMoney(RATE_CENTS),
});

/** The line in the API's terms, or nothing while it is unfinished. */
export const readLine = (typed) => typedLine.safeParse(typed).data;

/** The price so far, in cents. */
export const typedTotal = ({ line_items, price_cents }) =>
  line_items.length > 0
    ? linesTotal(line_items.map(readLine).filter(Boolean))
    : (parseMoney(price_cents).cents ?? 0);

const asTyped = (cents) => (cents == null ? "" : (cents / 100).toFixed(2));

export const quoteFormSchema = z.preprocess(
  (typed) =>
    typed.line_items.length > 0 ? { ...typed, price_cents: asTyped(typedTotal(typed)) } : typed,
  z.object({
    price_cents: typedMoney(PRICE_CENTS),
    line_items: z.array(typedLine),
    eta_minutes: typedMinutes,
    note: newQuoteSchema.shape.note,
  }),
);

const lineAsTyped = ({ preset = null, label, unit = null, quantity, rate_cents }) => ({
  preset,
  label,
  unit,
  quantity: String(quantity ?? ""),
  rate_cents: asTyped(rate_cents),
});

/** The lines that one tap adds: quantities from the trucker's answers, at the last-used rates. */
export function offerLines({ presets, answers, rates = {}, callout_fee_cents }) {
  const { key, label } = CALLOUT_PRESET;
  const callout = { preset: key, label, quantity: 1, rate_cents: callout_fee_cents };
  const lines = presets.map((preset) => ({
    ...preset,
    preset: preset.key,
    quantity: getPresetQuantity(preset, answers),
    rate_cents: rates[preset.key],
  }));
  return (callout_fee_cents ? [callout, ...lines] : lines).map(lineAsTyped);
}

/** Whether the typed `line` still has the straight-line miles of a place in `answers`. */
export function hasStraightLineMiles(line, { presets, answers }) {
  const preset = presets.find(({ key }) => key === line.preset);
  return answers[preset?.quantity_from]?.miles === readQuantity(line.quantity);
}

/** Where the form starts: from the quote withdrawn on this request, or else the last of its type. */
export function startingQuote({ withdrawn, lastQuote, offeredLines }) {
  const earlier = withdrawn ?? lastQuote ?? { line_items: [], eta_minutes: "" };
  const asOfferedNow = (line) =>
    offeredLines.find(({ preset }) => preset === line.preset) ??
    (line.preset ? [] : lineAsTyped(line));
  return {
    price_cents: earlier.line_items.length > 0 ? "" : asTyped(earlier.price_cents),
    line_items: earlier.line_items.flatMap(withdrawn ? lineAsTyped : asOfferedNow),
    eta_minutes: String(earlier.eta_minutes),
    note: earlier.note ?? "",
  };
}
