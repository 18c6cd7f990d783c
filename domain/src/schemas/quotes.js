import * as z from "zod";

import {
  ETA_MINUTES,
  LINE_DECIMALS,
  MAX_LINE_ITEMS,
  MAX_LINE_QUANTITY,
  NAME_LENGTH,
  NOTE_LENGTH,
  PRICE_CENTS,
} from "../limits.js";
import { formatMoney, linesTotal } from "../money.js";
import { cents, code, id, optionalText, text, wholeNumber } from "./fields.js";

export const QUOTE_STATUSES = ["pending", "accepted", "declined", "withdrawn", "expired"];

const QUANTITY_EXAMPLE = "Enter a quantity, like 2 or 1.5.";
const RATE_RANGE = `Enter a rate of up to ${formatMoney(PRICE_CENTS.max)}.`;

const hasAllowedDecimals = (value) => Number(value.toFixed(LINE_DECIMALS)) === value;
const presetKey = code("Use the key of one of the service's presets.");

export const lineItemSchema = z.object({
  preset: presetKey.nullish(),
  label: text(NAME_LENGTH, "Name this line."),
  quantity: z
    .number(QUANTITY_EXAMPLE)
    .positive(QUANTITY_EXAMPLE)
    .max(MAX_LINE_QUANTITY, `Keep the quantity to ${MAX_LINE_QUANTITY.toLocaleString("en-US")}.`)
    .refine(hasAllowedDecimals, "Use four decimals at most.")
    .default(1),
  unit: optionalText({ max: 12 }),
  rate_cents: z
    .number(RATE_RANGE)
    .min(-PRICE_CENTS.max, RATE_RANGE)
    .max(PRICE_CENTS.max, RATE_RANGE)
    .refine(hasAllowedDecimals, "Use four decimals of a cent at most."),
  exempt: z
    .array(presetKey.nullable(), "Send a list of presets.")
    .max(MAX_LINE_ITEMS, `List ${MAX_LINE_ITEMS} presets at most.`)
    .optional()
    .describe("The presets that a percent line leaves out of its base; null is every other line"),
});

export const etaMinutes = wholeNumber(
  ETA_MINUTES,
  `Enter an arrival from ${ETA_MINUTES.min} to ${ETA_MINUTES.max} minutes.`,
);

export const newQuoteSchema = z
  .object({
    id: id.optional(),
    price_cents: cents(PRICE_CENTS),
    eta_minutes: etaMinutes,
    note: optionalText(NOTE_LENGTH),
    line_items: z
      .array(lineItemSchema, "Send a list of lines.")
      .max(MAX_LINE_ITEMS, `Keep it to ${MAX_LINE_ITEMS} lines.`)
      .default([]),
    grade: code("Use one of the service's grades.").nullish(),
    expected_callout_fee_cents: cents({ min: 0, max: PRICE_CENTS.max })
      .nullish()
      .describe("The profile's callout fee that the provider was shown"),
    request_version: wholeNumber({ min: 1, max: 2 ** 31 - 1 }, "Use the request's version.")
      .nullish()
      .describe(
        "The version that was priced. The quote is refused if the driver has edited it since",
      ),
  })
  .refine(
    ({ line_items, price_cents }) =>
      line_items.length === 0 || linesTotal(line_items) === price_cents,
    { path: ["line_items"], error: "The lines must add up to the price." },
  );
