import assert from "node:assert/strict";
import { test } from "node:test";

import { allocateFinalAmount, getFinalNet, parseFinalAmount } from "../final-amount.js";

test("a lower final amount comes off the newest hold first", () => {
  assert.deepEqual(allocateFinalAmount([61_200, 4800, 2000], 64_000), [61_200, 2800, 0]);
});

test("the provider's share rounds the fee on each hold", () => {
  assert.equal(getFinalNet([{ cents: 105 }, { cents: 105 }], 210), 188);
});

for (const [typed, expected] of [
  ["$1,250", { cents: 125_000 }],
  ["1", { cents: 100 }],
  ["0.99", { problem: "Charge at least $1.00." }],
  ["1250.01", { problem: "You can go lower, but not over $1,250.00." }],
  ["640,50", { problem: "Use a period for cents, like 12.50." }],
]) {
  test(`a final amount of "${typed}" gives ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseFinalAmount(typed, 125_000), expected);
  });
}
