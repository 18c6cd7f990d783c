import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as turn } from "node:timers/promises";

import { askAboutCharge, UNKNOWN } from "../processor.js";

const ask = (lookup, payment = { id: "ref" }) =>
  askAboutCharge({ processor: { lookup }, log: { warn() {} } }, "lookup", payment);

test("ten seconds of silence is unknown", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const answer = ask(() => new Promise(() => {}));

  t.mock.timers.tick(9999);
  assert.equal(await Promise.race([answer, turn("waiting")]), "waiting");
  t.mock.timers.tick(1);
  assert.equal(await answer, UNKNOWN);
});

test("a throw or an empty answer is unknown, and never a decline", async () => {
  assert.equal(await ask(() => Promise.reject(new Error("Card declined"))), UNKNOWN);
  assert.equal(await ask(() => assert.fail("thrown before any promise")), UNKNOWN);
  assert.equal(await ask(async () => null), UNKNOWN);
});

test("the processor's own id is passed once it is known", async (t) => {
  const lookup = t.mock.fn();
  await ask(lookup, { id: "a", processor_txn_id: null });
  await ask(lookup, { id: "a", processor_txn_id: "b" });

  const received = lookup.mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(received, [{ ref: "a" }, { ref: "a", txnId: "b" }]);
});

const MALFORMED_CHARGES = {
  "an unknown state": { state: "succeeded", txnId: "a" },
  "a hold without txnId": { state: "authorized" },
  "an expiry in epoch seconds": { state: "authorized", txnId: "a", expiresAt: 1_800_000_000 },
  "a capture without its amount": { state: "captured", txnId: "a" },
  "a capture in dollars": { state: "captured", txnId: "a", capturedCents: 12.5 },
  "a script as actionUrl": { state: "requires_action", actionUrl: "javascript:void 0" },
  "text that PostgreSQL cannot store": { state: "authorized", txnId: "a\0" },
};

for (const [name, charge] of Object.entries(MALFORMED_CHARGES)) {
  test(`${name} is unknown`, async () => {
    assert.equal(await ask(async () => charge), UNKNOWN);
  });
}

test("null optional fields and a vendor's own fields are accepted", async () => {
  const charge = { state: "declined", txnId: null, declineCode: null, vendorCode: 51 };
  assert.equal((await ask(async () => charge)).state, "declined");
});
