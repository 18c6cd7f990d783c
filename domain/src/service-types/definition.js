import * as z from "zod";

import { MAX_LINE_ITEMS } from "../limits.js";
import { code, text, wholeNumber } from "../schemas/fields.js";
import { urgency } from "../schemas/requests.js";
import { mismatchesIn } from "./definition-mismatches.js";
import { KINDS } from "./kinds.js";

const MAX_QUESTIONS = 20;
const MAX_OPTIONS = 20;

const key = code("Use lower-case letters, digits and underscores, like reefer_repair.").refine(
  (name) => !(name in Object.prototype),
  "That name is reserved.",
);
const words = (max) => text({ min: 1, max }, "Give this as text.");
const flag = z.boolean("Use true or false, without quotes.").optional();
const figure = z.number("Give this as a number, without quotes.");

const listOf = (item, min, max) => {
  const message = `Give a list of ${min} to ${max}.`;
  return z.array(item, message).min(min, message).max(max, message);
};

const pattern = words(120)
  .refine((says) => says.includes("{}"), "Put {} where the answer goes.")
  .optional();

const options = listOf(
  z.strictObject({ value: key, label: words(40), says: words(120).optional() }),
  1,
  MAX_OPTIONS,
);

const condition = z
  .strictObject({ key, is: listOf(z.union([key, z.boolean()]), 1, MAX_OPTIONS) })
  .optional();

const conversion = z.strictObject({
  spellings: listOf(words(20), 1, MAX_OPTIONS),
  factor: figure.positive("Use more than 0."),
});

const FIELDS_OF_KIND = {
  choice: { options },
  choices: { options },
  yes_no: { says_yes: words(120).optional(), says_no: words(120).optional() },
  number: {
    unit: words(12).optional(),
    spellings: listOf(words(20), 0, MAX_OPTIONS).optional(),
    min: figure.nonnegative("Use 0 or more."),
    max: figure,
    decimals: wholeNumber({ min: 0, max: 4 }, "Use 0 to 4.").optional(),
    fractions: flag,
    dash_sizes: flag,
    conversions: listOf(conversion, 0, MAX_OPTIONS).optional(),
    example: figure,
    suggestions: listOf(figure, 1, MAX_OPTIONS).optional(),
  },
  text: { example: words(40).optional() },
  tire_size: { suggestions: listOf(words(20), 1, MAX_OPTIONS).optional() },
  fault_codes: { verbatim_when: condition },
};

const question = z.discriminatedUnion(
  "kind",
  Object.keys(KINDS).map((kind) =>
    z.strictObject({
      key,
      kind: z.literal(kind),
      label: words(40),
      prompt: words(80).optional(),
      when: condition,
      folded: flag,
      sets_price: flag,
      ...FIELDS_OF_KIND[kind],
      says: pattern,
    }),
  ),
  `Use one of these kinds: ${Object.keys(KINDS).join(", ")}.`,
);

const preset = z.strictObject({
  key,
  label: words(40),
  unit: words(12).optional(),
  quantity_from: key.optional(),
  credit: flag,
});

const grades = z.strictObject({
  label: words(40),
  options: listOf(z.strictObject({ value: key, label: words(40) }), 2, MAX_OPTIONS),
  default_from: key.optional(),
});

/** A service type as an operator writes it. Unknown fields are refused, since most are typos. */
export const definitionSchema = z
  .strictObject({
    code: key,
    label: words(40),
    short_label: words(40).optional(),
    icon: code("Use the name of a Lucide icon, like snowflake.").default("wrench"),
    hint: text({ max: 60 }, "Give this as text.").default(""),
    shortcut: wholeNumber({ min: 1, max: 4 }, "Use 1 to 4, or null.").nullable().default(null),
    default_urgency: urgency.default("emergency"),
    questions: listOf(question, 0, MAX_QUESTIONS).default([]),
    presets: listOf(preset, 0, MAX_LINE_ITEMS).default([]),
    grades: grades.nullable().default(null),
  })
  .transform((type, context) => {
    for (const [path, message] of mismatchesIn(type)) context.addIssue({ path, message });
    return { short_label: type.label, ...type };
  });
