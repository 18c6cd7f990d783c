import assert from "node:assert/strict";
import { test } from "node:test";

import { describeRate, lineAmount } from "../money.js";
import {
  getInitialLines,
  getLineUpdates,
  getStartingQuote,
  getMilesCaveat,
  offerLines,
  quoteFormSchema,
} from "../quote-form.js";
import { BLANK_LINE, getInsertionIndex } from "../quote-lines.js";
import { newQuoteSchema } from "../schemas/quotes.js";
import { tire } from "../service-types/starting/tire.js";
import { towing } from "../service-types/starting/towing.js";

const ANSWERS = { destination: { miles: 12.5 }, gross_weight: 78_000 };
const RATES = { hookup: 30_000, miles: 850, sales_tax: 8.25, discount: -6000 };
const LAST_LINES = [{ preset: "callout" }, { preset: "hookup" }, { preset: "miles", quantity: 40 }];

const getOfferedLines = ({ type = towing, answers = ANSWERS, calloutCents } = {}) =>
  offerLines({ presets: type.presets, answers, rates: RATES, callout_fee_cents: calloutCents });

function startQuote({ type = towing, answers = ANSWERS, quotes = [], last, calloutCents } = {}) {
  return getStartingQuote({
    type,
    request: { answers, quotes },
    lastQuote: { eta_minutes: 35, line_items: LAST_LINES, ...last },
    offeredLines: getOfferedLines({ type, answers, calloutCents }),
  });
}

const createLine = (preset, fields) => ({
  ...getOfferedLines().find((line) => line.preset === preset),
  ...fields,
});

/** The quote that the form sends for `line_items`, once the API has accepted it. */
const sendLines = (...line_items) =>
  newQuoteSchema.parse(quoteFormSchema.parse({ ...startQuote(), line_items }));

const listAmounts = (quote) => quote.line_items.map(lineAmount);
const listPresets = (quote) => quote.line_items.map(({ preset }) => preset);
const listProblems = (typed) =>
  quoteFormSchema.safeParse(typed).error.issues.map(({ path }) => path.join("."));

test("a new quote repeats the last one's lines, with this job's miles and today's callout fee", () => {
  const parseQuote = (calloutCents) => quoteFormSchema.parse(startQuote({ calloutCents }));
  assert.deepEqual(listAmounts(parseQuote(12_500)), [12_500, 30_000, 10_625]);
  assert.deepEqual(listAmounts(parseQuote(null)), [30_000, 10_625]);
});

const CUSTOM_LINE = { preset: null, label: "Dana's mud flap", quantity: 1, rate_cents: 4800 };

test("one customer's own line or discount is not repeated for the next", () => {
  const line_items = [{ preset: "hookup" }, CUSTOM_LINE, { preset: "discount" }];
  assert.deepEqual(listPresets(startQuote({ last: { line_items } })), ["hookup"]);
});

test("a quote whose work was all in custom lines is not repeated as a bare callout", () => {
  const line_items = [{ preset: "callout" }, CUSTOM_LINE];
  assert.deepEqual(listProblems(startQuote({ last: { line_items }, calloutCents: 7550 })), [
    "price_cents",
  ]);
});

test("a repeated tow quote cannot be sent without miles when the request has no destination", () => {
  assert.deepEqual(listProblems(startQuote({ answers: {} })), ["line_items.1.quantity"]);
});

test("only the unedited miles of a destination count as straight-line miles", () => {
  const [hookup, miles] = startQuote().line_items;
  const source = { presets: towing.presets, answers: ANSWERS };

  assert.equal(getMilesCaveat(miles, source), "straight_line");
  assert.equal(getMilesCaveat({ ...miles, quantity: "16" }, source), null);
  assert.equal(getMilesCaveat(hookup, source), null);
});

test("one price and an arrival are read as typed", () => {
  const typed = { price_cents: "$1,250.5", line_items: [], eta_minutes: "45 min", note: " " };
  const expected = { price_cents: 125_050, line_items: [], eta_minutes: 45, note: null };
  assert.deepEqual(quoteFormSchema.parse(typed), expected);
});

test("an unfinished line is never left out of the price in silence", () => {
  const line_items = [
    createLine("hookup", { rate_cents: "" }),
    createLine("miles", { quantity: "12,5" }),
  ];
  assert.deepEqual(listProblems({ ...startQuote(), line_items }), [
    "line_items.0.rate_cents",
    "line_items.1.quantity",
  ]);
});

test("a typed price becomes a line, and its callout fee is not added again", () => {
  const lines = getInitialLines("600", getOfferedLines({ calloutCents: 12_500 }));
  assert.equal(sendLines(...lines).price_cents, 60_000);
});

test("a saved callout line follows the profile's fee", () => {
  const [saved] = getOfferedLines({ calloutCents: 7550 });
  const updates = getLineUpdates(saved, getOfferedLines({ calloutCents: 20_000 }));
  assert.deepEqual(listAmounts(sendLines({ ...saved, ...updates })), [20_000]);
});

test("a saved callout line is not sent once the profile has no fee", () => {
  const [saved] = getOfferedLines({ calloutCents: 7550 });
  const callout = { ...saved, ...getLineUpdates(saved, getOfferedLines()) };
  assert.deepEqual(listPresets(sendLines(callout, createLine("hookup"))), ["hookup"]);
});

test("a quantity follows a new answer unless the provider typed it", () => {
  const offeredLines = getOfferedLines({ answers: { destination: { miles: 90 } } });
  assert.equal(getLineUpdates(createLine("miles"), offeredLines).quantity, "90");
  assert.deepEqual(getLineUpdates(createLine("miles", { quantity: "16" }), offeredLines), {});
});

test("a withdrawn quote keeps its miles, unless the driver changed the destination", () => {
  const miles = { preset: "miles", label: "Towed miles", quantity: 16, rate_cents: 850 };
  const getMiles = (later_facts) =>
    startQuote({ quotes: [{ line_items: [miles], later_facts }] }).line_items[0].quantity;

  assert.deepEqual([getMiles([]), getMiles([{ key: "destination" }])], ["16", "12.5"]);
});

test("78,000 lb is priced at 4¢, or at 3.5¢", () => {
  const getPrice = (rate_cents) => sendLines(createLine("recovery", { rate_cents })).price_cents;
  assert.deepEqual(
    ["0.04", "4¢", ".035", "3.5 cents"].map(getPrice),
    [312_000, 312_000, 273_000, 273_000],
  );
});

test("hours take up to four decimals", () => {
  const quote = sendLines(createLine("winching", { quantity: "1.333 hrs", rate_cents: "145" }));
  assert.equal(quote.price_cents, 19_329);
});

test("a credit is subtracted, with or without its minus sign", () => {
  const credits = [
    createLine("discount", { rate_cents: "60" }),
    createLine("discount", { rate_cents: "-60" }),
    { ...BLANK_LINE, label: "Core", rate_cents: "($60.00)" },
  ];
  assert.deepEqual(
    listAmounts(sendLines(createLine("hookup"), ...credits)),
    [30_000, -6000, -6000, -6000],
  );
});

test("credits cannot take the price under $1", () => {
  const line_items = [createLine("hookup"), createLine("discount", { rate_cents: "300" })];
  assert.deepEqual(listProblems({ ...startQuote(), line_items }), ["price_cents"]);
});

test("a percent line applies to the lines above it", () => {
  const { line_items } = sendLines(
    createLine("hookup"),
    createLine("percent_discount", { quantity: "10" }),
    createLine("fuel_surcharge", { quantity: "12%" }),
    createLine("sales_tax"),
  );
  assert.deepEqual(
    line_items.slice(1).map((line) => [describeRate(line), lineAmount(line)]),
    [
      ["10% of $300.00", -3000],
      ["12% of $270.00", 3240],
      ["8.25% of $302.40", 2495],
    ],
  );
});

test("what a tax leaves out is left out of the next quote's tax too", () => {
  const last = sendLines(
    createLine("hookup"),
    createLine("miles"),
    createLine("sales_tax", { exempt: ["miles"] }),
  );
  assert.deepEqual(
    listAmounts(quoteFormSchema.parse(startQuote({ last }))),
    [30_000, 10_625, 2475],
  );
});

test("a line that is added after the tax goes above it", () => {
  const lines = [createLine("hookup"), createLine("sales_tax")];
  assert.equal(getInsertionIndex(lines, createLine("fuel_surcharge")), 1);
});

test("a tire quote starts from the last grade, or else the driver's choice", () => {
  const getGrade = (grade, replacement) =>
    startQuote({ type: tire, answers: { replacement }, last: { grade } }).grade;
  assert.deepEqual(
    [getGrade("used", "new"), getGrade(null, "retread"), getGrade(null, "own_spare")],
    ["used", "retread", null],
  );
});

test("a trip's miles are flagged as approximate if either end is", () => {
  const [, miles] = startQuote().line_items;
  const source = { presets: towing.presets, answers: ANSWERS };
  const destination = { ...ANSWERS.destination, location_approximate: true };

  assert.equal(getMilesCaveat(miles, { ...source, location_approximate: true }), "approximate");
  assert.equal(getMilesCaveat(miles, { ...source, answers: { destination } }), "approximate");
});
