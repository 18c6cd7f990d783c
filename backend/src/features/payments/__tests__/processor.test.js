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

test("the processor's own id is passed once it is known", async () => {
  const echo = async (args) => args;
  assert.deepEqual(await ask(echo, { id: "a", processor_txn_id: null }), { ref: "a" });
  assert.deepEqual(await ask(echo, { id: "a", processor_txn_id: "b" }), { ref: "a", txnId: "b" });
});
