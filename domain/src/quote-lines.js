import Big from "big.js";
import * as z from "zod";

import { isPercentLine, linesTotal, parseDecimal, parseRate } from "./money.js";
import { lineItemSchema } from "./schemas/quotes.js";
import { CALLOUT_PRESET, TAX_PRESET } from "./service-types/presets.js";

// A typed line has the fields of the API's line, with each number still a string, and also:
//
//   is_credit         its amount is subtracted. A phone's number pad has no minus sign.
//   filled_quantity   the quantity that the request's answers gave it, if they did

export const BLANK_LINE = { preset: null, label: "", quantity: "1", unit: null, rate_cents: "" };

export const isCallout = (line) => line.preset === CALLOUT_PRESET.key;

/** Cents as the dollars of an input field: "8.50", or "0.035". */
export function formatTypedDollars(cents) {
  if (cents == null) return "";
  const dollars = Big(cents).div(100);
  return Number.isInteger(cents) ? dollars.toFixed(2) : dollars.toFixed();
}

export const toTypedLine = ({ preset = null, label, unit = null, credit, exempt, ...figures }) => ({
  preset,
  label,
  unit,
  quantity: String(figures.quantity ?? ""),
  rate_cents: formatTypedDollars(figures.rate_cents).replace("-", ""),
  is_credit: credit ?? figures.rate_cents < 0,
  ...(exempt && { exempt }),
});

/** A typed quantity, which may end in its line's unit: "78,000 lb" or "8.25%". NaN if unreadable. */
export function parseQuantity({ quantity, unit }) {
  const text = quantity.trim().toLowerCase();
  const suffix = unit && [`${unit}s`, unit].find((each) => text.endsWith(each.toLowerCase()));
  return parseDecimal(suffix ? text.slice(0, -suffix.length) : text);
}

/** One percent of the `precedingLines` that a percent line applies to. */
const getPercentRate = ({ exempt = [] }, precedingLines) =>
  linesTotal(precedingLines.filter(({ preset }) => !exempt.includes(preset))) / 100;

const createLineSchema = (precedingLines) =>
  z.preprocess((typed, context) => {
    const { cents, problem } = isPercentLine(typed)
      ? { cents: getPercentRate(typed, precedingLines) }
      : parseRate(typed.rate_cents);
    if (problem) context.addIssue({ path: ["rate_cents"], message: problem });

    const rate_cents = typed.is_credit && cents > 0 ? -cents : cents;
    return { ...typed, quantity: parseQuantity(typed), rate_cents };
  }, lineItemSchema);

/** For each typed line, the API's `line`, or the `issues` of one that is unfinished. */
export function readLines(typedLines) {
  const results = [];
  for (const typed of typedLines) {
    const precedingLines = results.flatMap(({ line }) => line ?? []);
    const { data, error } = createLineSchema(precedingLines).safeParse(typed);
    results.push({ line: data, issues: error?.issues ?? [] });
  }
  return results;
}

// A percent applies to the lines above it, so amounts come first and tax comes last.
function getLineRank(line) {
  if (!isPercentLine(line)) return 0;
  return line.preset === TAX_PRESET.key ? 2 : 1;
}

export const getInsertionIndex = (lines, line) =>
  lines.findLastIndex((other) => getLineRank(other) <= getLineRank(line)) + 1;
