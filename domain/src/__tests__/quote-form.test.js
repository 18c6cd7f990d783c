import assert from "node:assert/strict";
import { test } from "node:test";

import { hasStraightLineMiles, offerLines, quoteFormSchema, startingQuote } from "../quote-form.js";

const presets = [
  { key: "hookup", label: "Hookup" },
  { key: "miles", label: "Towed miles", unit: "mi", quantity_from: "destination" },
];
const lastQuote = {
  eta_minutes: 35,
  line_items: [{ preset: "callout" }, { preset: "hookup" }, { preset: "miles", quantity: 40 }],
};

function nextQuote(callout_fee_cents) {
  const rates = { hookup: 30_000, miles: 850 };
  const answers = { destination: { miles: 12.5 } };
  const offeredLines = offerLines({ presets, answers, rates, callout_fee_cents });
  return startingQuote({ lastQuote, offeredLines });
}

const problemsOf = (typed) =>
  quoteFormSchema.safeParse(typed).error.issues.map(({ path }) => path.join("."));

test("a new quote repeats the last one's lines, with this job's miles and today's callout fee", () => {
  assert.equal(quoteFormSchema.parse(nextQuote(12_500)).price_cents, 12_500 + 30_000 + 10_625);
  assert.equal(quoteFormSchema.parse(nextQuote(null)).price_cents, 30_000 + 10_625);
});

test("a repeated tow quote cannot be sent without miles when the request has no destination", () => {
  const offeredLines = offerLines({ presets, answers: {}, rates: { hookup: 30_000, miles: 850 } });

  const typed = startingQuote({ lastQuote, offeredLines });

  assert.deepEqual(problemsOf(typed), ["line_items.1.quantity"]);
});

test("only the unedited miles of a destination count as straight-line miles", () => {
  const [hookup, miles] = nextQuote(null).line_items;
  const source = { presets, answers: { destination: { miles: 12.5 } } };

  assert.equal(hasStraightLineMiles(miles, source), true);
  assert.equal(hasStraightLineMiles({ ...miles, quantity: "16" }, source), false);
  assert.equal(hasStraightLineMiles(hookup, source), false);
});

test("one price and an arrival are read as typed", () => {
  assert.deepEqual(
    quoteFormSchema.parse({
      price_cents: "$1,250.5",
      line_items: [],
      eta_minutes: "45 min",
      note: " ",
    }),
    {
      price_cents: 125_050,
      line_items: [],
      eta_minutes: 45,
      note: null,
    },
  );
});

test("an unfinished line is never left out of the price in silence", () => {
  const typed = nextQuote(null);
  typed.line_items[1].quantity = "12,5";
  assert.deepEqual(problemsOf(typed), ["line_items.1.quantity"]);
});
