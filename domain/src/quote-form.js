import * as z from "zod";

import { LOCATION_FACT } from "./inquiries.js";
import { isPercentLine, linesTotal, parseDecimal, parseMoney } from "./money.js";
import {
  BLANK_LINE,
  formatTypedDollars,
  isCallout,
  parseQuantity,
  readLines,
  toTypedLine,
} from "./quote-lines.js";
import { newQuoteSchema } from "./schemas/quotes.js";
import {
  ADJUSTMENT_PRESETS,
  BASE_PRICE_PRESET,
  CALLOUT_PRESET,
  getPresetQuantity,
} from "./service-types/presets.js";

// A quote as a provider types it: the API's fields, with every number still a string.

const parseMinutes = (typed) => parseDecimal(typed.replace(/\s*m(in(ute)?s?)?\.?\s*$/i, ""));
export const typedMinutes = z.preprocess(parseMinutes, newQuoteSchema.shape.eta_minutes);

const listFinishedLines = (results) => results.flatMap(({ line }) => line ?? []);

/** The price so far, in cents. */
export const getTypedTotal = ({ line_items, price_cents }) =>
  line_items.length > 0
    ? linesTotal(listFinishedLines(readLines(line_items)))
    : (parseMoney(price_cents).cents ?? 0);

const { price_cents, note, grade } = newQuoteSchema.shape;
const termsSchema = z.object({ price_cents, eta_minutes: typedMinutes, note, grade });

export const quoteFormSchema = z.looseObject({}).transform((typed, context) => {
  const results = readLines(typed.line_items);
  for (const [index, { issues }] of results.entries()) {
    for (const { path, message } of issues) {
      context.addIssue({ path: ["line_items", index, ...path], message });
    }
  }

  const { problem: priceProblem } = results.length > 0 ? {} : parseMoney(typed.price_cents);
  if (priceProblem) context.addIssue({ path: ["price_cents"], message: priceProblem });
  const isPriceKnown = !priceProblem && results.every(({ line }) => line);

  const { data, error } = termsSchema.safeParse({ ...typed, price_cents: getTypedTotal(typed) });
  for (const { path, message } of error?.issues ?? []) {
    if (isPriceKnown || path[0] !== "price_cents") context.addIssue({ path, message });
  }

  const isCharged = (line) => !isCallout(line) || line.rate_cents > 0;
  return { ...data, line_items: listFinishedLines(results).filter(isCharged) };
});

function offerLine(preset, answers, rates) {
  const line = { ...preset, preset: preset.key };
  // The last-used rate of a percent line is its percentage.
  if (isPercentLine(preset)) return toTypedLine({ ...line, quantity: rates[preset.key] });

  const quantity = getPresetQuantity(preset, answers);
  const typed = toTypedLine({ ...line, quantity, rate_cents: rates[preset.key] });
  return preset.quantity_from ? { ...typed, filled_quantity: typed.quantity } : typed;
}

/** The lines that one tap adds: quantities from the trucker's answers, at the last-used rates. */
export function offerLines({ presets, answers, rates = {}, callout_fee_cents }) {
  const adjustments = ADJUSTMENT_PRESETS.filter(
    ({ key }) => !presets.some((preset) => preset.key === key),
  );
  const lines = [...presets, ...adjustments].map((preset) => offerLine(preset, answers, rates));
  if (!callout_fee_cents) return lines;

  const callout = offerLine(CALLOUT_PRESET, answers, { [CALLOUT_PRESET.key]: callout_fee_cents });
  return [callout, ...lines.filter((line) => !isCallout(line))];
}

/** The lines that replace a plain price. That price already includes the callout fee. */
export function getInitialLines(typedPrice, offeredLines) {
  if (!typedPrice.trim()) return offeredLines.filter(isCallout);
  const { key: preset, label } = BASE_PRICE_PRESET;
  return [{ ...BLANK_LINE, preset, label, rate_cents: typedPrice }];
}

/** The fields of a typed `line` that were filled in from a callout fee or an answer since changed. */
export function getLineUpdates(line, offeredLines) {
  const offered = offeredLines.find(({ preset }) => preset === line.preset);
  if (isCallout(line)) {
    const rate_cents = offered?.rate_cents ?? formatTypedDollars(0);
    return line.rate_cents === rate_cents ? {} : { rate_cents };
  }

  const isUnedited = line.quantity === line.filled_quantity;
  if (!offered || !isUnedited || line.quantity === offered.quantity) return {};
  return { quantity: offered.quantity, filled_quantity: offered.quantity };
}

/**
 * Why the miles that filled the typed `line` need a check: "approximate" if either end of the trip
 * is, or else "straight_line". Null for any other line, and once the miles are edited.
 */
export function getMilesCaveat(line, { presets, answers, location_approximate }) {
  const place = answers[presets.find(({ key }) => key === line.preset)?.quantity_from];
  if (place?.miles !== parseQuantity(line)) return null;
  return location_approximate || place.location_approximate ? "approximate" : "straight_line";
}

/** A withdrawn quote's lines, with the present quantity wherever the driver has since edited it. */
function restoreLines({ line_items, later_facts }, { presets, offeredLines }) {
  const editedKeys = later_facts.map(({ key }) => key);
  return line_items.map(toTypedLine).map((line) => {
    const source = presets.find(({ key }) => key === line.preset)?.quantity_from;
    if (!source) return line;

    const { quantity } = offeredLines.find(({ preset }) => preset === line.preset);
    const isOutdated = editedKeys.includes(source) || editedKeys.includes(LOCATION_FACT.key);
    return { ...line, filled_quantity: quantity, ...(isOutdated && { quantity }) };
  });
}

/** The lines of another customer's quote that suit any job: its presets, but not its credits. */
function repeatLines({ line_items }, { offeredLines }) {
  const lines = line_items.flatMap((line) => {
    if (line.preset === BASE_PRICE_PRESET.key) return toTypedLine(line);
    const offered = offeredLines.find(({ preset }) => preset === line.preset);
    if (!offered || offered.is_credit) return [];
    return { ...offered, ...(line.exempt && { exempt: line.exempt }) };
  });
  // The rest of a quote whose work was all in custom lines would be ready to send, and far too low.
  const isWork = (line) => !isCallout(line) && !isPercentLine(line);
  return line_items.some(isWork) && !lines.some(isWork) ? [] : lines;
}

/** Where the form starts: from the quote withdrawn on `request`, or else the last of its `type`. */
export function getStartingQuote({ type, request, lastQuote, offeredLines }) {
  const withdrawn = request.quotes.at(-1);
  const earlier = withdrawn ?? lastQuote ?? { line_items: [], eta_minutes: "" };
  const getLines = withdrawn ? restoreLines : repeatLines;
  const isGrade = (value) => type.grades?.options.some((option) => option.value === value);

  return {
    price_cents: earlier.line_items.length > 0 ? "" : formatTypedDollars(earlier.price_cents),
    line_items: getLines(earlier, { presets: type.presets, offeredLines }),
    eta_minutes: String(earlier.eta_minutes),
    note: earlier.note ?? "",
    // The earlier grade comes first, since the earlier price was for that grade.
    grade: [earlier.grade, request.answers[type.grades?.default_from]].find(isGrade) ?? null,
  };
}
