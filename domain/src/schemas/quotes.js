import * as z from "zod";

import {
  ETA_MINUTES,
  MAX_LINE_ITEMS,
  MAX_LINE_QUANTITY,
  NAME_LENGTH,
  NOTE_LENGTH,
  PRICE_CENTS,
} from "../limits.js";
import { linesTotal } from "../money.js";
import { cents, code, id, optionalText, text, wholeNumber } from "./fields.js";

export const QUOTE_STATUSES = ["pending", "accepted", "declined", "withdrawn", "expired"];
export const RATE_CENTS = { min: 0, max: PRICE_CENTS.max };

const QUANTITY_EXAMPLE = "Enter a quantity, like 2 or 1.5.";

export const lineItemSchema = z.object({
  preset: code("Use the key of one of the service's presets.").nullish(),
  label: text(NAME_LENGTH, "Name this line."),
  quantity: z
    .number(QUANTITY_EXAMPLE)
    .min(0.01, QUANTITY_EXAMPLE)
    .max(MAX_LINE_QUANTITY, `Keep the quantity to ${MAX_LINE_QUANTITY}.`)
    .multipleOf(0.01, "Use two decimals at most.")
    .default(1),
  unit: optionalText({ max: 12 }),
  rate_cents: cents(RATE_CENTS),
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
  })
  .refine(
    ({ line_items, price_cents }) =>
      line_items.length === 0 || linesTotal(line_items) === price_cents,
    { path: ["line_items"], error: "The lines must add up to the price." },
  );
