import assert from "node:assert/strict";
import { test } from "node:test";

import * as fc from "fast-check";

import { nextPayoutAfter, splitRefund, sumOf } from "../earnings.js";
import { platformFee } from "../money.js";

const captureOf = (gross_cents, payment_id) => ({
  payment_id,
  gross_cents,
  fee_cents: platformFee(gross_cents),
});

test("a refund empties the newest capture before it touches the next", () => {
  const captures = [captureOf(0, "spent"), captureOf(4800, "extra"), captureOf(61_200, "job")];

  assert.deepEqual(splitRefund(5000, captures), [
    { payment_id: "extra", amount_cents: 4800, fee_cents: 480 },
    { payment_id: "job", amount_cents: 200, fee_cents: 20 },
  ]);
});

test("refunds that add up to the whole return the whole fee, whichever fail on the way", () => {
  const steps = fc.array(fc.oneof(fc.integer({ min: 1, max: 60 }), fc.constant("oldest fails")), {
    size: "medium",
  });
  const charges = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(charges, steps, (amounts, steps) => {
      const captures = amounts.map(captureOf);
      const given = [];
      function enter(sign, { payment_id, amount_cents, fee_cents }) {
        assert.ok(fee_cents >= 0 && fee_cents <= amount_cents);
        captures[payment_id].gross_cents += sign * amount_cents;
        captures[payment_id].fee_cents += sign * fee_cents;
      }

      for (const step of [...steps, Infinity]) {
        if (step === "oldest fails") {
          if (given.length > 0) enter(1, given.shift());
          continue;
        }
        const parts = splitRefund(Math.min(step, sumOf(captures, "gross_cents")), captures);
        for (const part of parts) enter(-1, part);
        given.push(...parts);
      }

      assert.deepEqual(
        captures,
        amounts.map((_, index) => captureOf(0, index)),
      );
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test("payouts fall due once a day, at 10:00 UTC", () => {
  const after = (time) => nextPayoutAfter(time).toISOString();

  assert.equal(after("2027-01-07T09:59:59.999Z"), "2027-01-07T10:00:00.000Z");
  assert.equal(after("2027-01-07T10:00:00.000Z"), "2027-01-08T10:00:00.000Z");
});
