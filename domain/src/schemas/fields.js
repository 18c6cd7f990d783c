import * as z from "zod";

import { formatMoney, parseMoney } from "../money.js";

// PostgreSQL can store neither U+0000 nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
// Zero-width characters, fillers and the blank Braille cell all draw nothing.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Length as PostgreSQL counts it: an emoji is one character, not two. */
export const characterCount = (value) => [...value].length;

export function text({ min = 0, max }, whenEmpty = "Fill this in.") {
  const whenShort = min > 1 ? `Write at least ${min} characters.` : whenEmpty;
  return z
    .string(whenEmpty)
    .trim()
    .refine((value) => !UNSTORABLE.test(value), "Remove the unreadable character.")
    .overwrite((value) => (VISIBLE.test(value) ? value : ""))
    .refine((value) => characterCount(value) >= min, whenShort)
    .refine((value) => characterCount(value) <= max, `Keep it to ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** Absent, null and blank all become null. */
export const optionalText = ({ max }) =>
  text({ max }, "Use text here.")
    .nullish()
    .transform((value) => value || null);

/** In a query string, bytes that are not UTF-8 decode to U+FFFD. */
export const textInQuery = (length, whenEmpty) =>
  text(length, whenEmpty).refine(
    (value) => !value.includes("\ufffd"),
    "Remove the unreadable character.",
  );

export const wholeNumber = ({ min, max }, message) =>
  z.int(message).min(min, message).max(max, message);

export const cents = (range) =>
  wholeNumber(
    range,
    `Enter an amount from ${formatMoney(range.min)} to ${formatMoney(range.max)}.`,
  );

/** A form field that takes typed dollars and yields cents. */
export const typedMoney = (range) =>
  z
    .string()
    .transform((typed, context) => {
      const { cents: amount, problem } = parseMoney(typed);
      if (problem) context.addIssue(problem);
      return amount;
    })
    .pipe(cents(range));

export const id = z.guid("Use a UUID.").toLowerCase();

export const code = (message) => z.string(message).regex(/^[a-z][a-z0-9_-]{0,39}$/, message);

// PostgreSQL fails where arithmetic underflows, as it does on a number like 1e-200.
const unlessTiny = (value) => (Math.abs(value) < 1e-9 ? 0 : value);
const degrees = (limit, message) =>
  z.number(message).min(-limit, message).max(limit, message).overwrite(unlessTiny);
export const latitude = degrees(90, "Latitude runs from -90 to 90.");
export const longitude = degrees(180, "Longitude runs from -180 to 180.");

const INSTANT_EXAMPLE = "Use a date and time with its zone, like 2027-01-08T14:00:00Z.";
export const instant = z.iso
  .datetime({ offset: true, error: INSTANT_EXAMPLE })
  // PostgreSQL has no year 0.
  .refine((time) => new Date(time).getUTCFullYear() > 0, INSTANT_EXAMPLE);
