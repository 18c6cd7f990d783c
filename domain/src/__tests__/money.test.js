import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { formatMoney, lineAmount, netOf, parseMoney, parseRate, platformFee } from "../money.js";

test("the fee is 10%, rounded half up", () => {
  assert.deepEqual([25_000, 10_005, 10_004].map(platformFee), [2500, 1001, 1000]);
  assert.equal(netOf(61_200), 55_080);
});

test("a line's amount is exact where floating point is not", () => {
  assert.equal(lineAmount({ quantity: 1.15, rate_cents: 10 }), 12);
  assert.equal(lineAmount({ quantity: 2.5, rate_cents: 14_500 }), 36_250);
});

test("a line's amount equals that of integer arithmetic, for any quantity and rate", () => {
  const tenThousandths = fc.bigInt({ min: 1n, max: 10n ** 10n });
  const property = fc.property(tenThousandths, tenThousandths, (quantity, rate) => {
    const expected = Number((quantity * rate + 50_000_000n) / 100_000_000n);
    const line = { quantity: Number(quantity) / 10_000, rate_cents: Number(rate) / 10_000 };
    assert.equal(lineAmount(line), expected);
    assert.equal(lineAmount({ ...line, rate_cents: -line.rate_cents }), 0 - expected);
  });
  fc.assert(property, { seed: 80 });
});

test("a rate that could be dollars or cents is refused with its reason", () => {
  assert.match(parseRate(".04¢").problem, /0\.04 for four cents/);
});

test("dollars are read as people type them", () => {
  const typed = {
    250: 25_000,
    "$1,250.5": 125_050,
    "1250.50": 125_050,
    " $ 19.99 ": 1999,
    ".5": 50,
    "250.": 25_000,
    "80 USD": 8000,
  };
  for (const [text, cents] of Object.entries(typed)) assert.deepEqual(parseMoney(text), { cents });
});

test("an amount that could be misread is refused with its reason", () => {
  assert.match(parseMoney("12,50").problem, /period for cents/);
  assert.match(parseMoney("1.250,50").problem, /period for cents/);
  assert.match(parseMoney("1.250").problem, /two digits/);
  for (const text of ["", "$", ".", "-5", "1e3", "12 50", "1,2500"]) {
    assert.match(parseMoney(text).problem, /dollars and cents/);
  }
});

test("any amount that we print reads back the same", () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), (cents) => parseMoney(formatMoney(cents)).cents === cents),
    { seed: 80 },
  );
});
