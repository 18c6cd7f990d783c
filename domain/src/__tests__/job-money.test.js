import assert from "node:assert/strict";
import { test } from "node:test";

import { sumOf } from "../earnings.js";
import { summarizeJobEarnings, summarizeJobMoney } from "../job-money.js";

const PAID_JOB = {
  status: "paid",
  total_cents: 40_000,
  captured_cents: 40_000,
  due_cents: 0,
  refunded_cents: 0,
  chargeback_cents: 0,
  waived_cents: 0,
};
const UNCOLLECTED = { status: "completed", captured_cents: 0 };

const MONEY_CASES = [
  ["an open request", { status: "open", total_cents: null, captured_cents: 0 }, "none", 0],
  ["a running job", { status: "on_site", captured_cents: 0 }, "running", 40_000],
  ["a capture in flight", UNCOLLECTED, "processing", 40_000],
  ["a partly refunded job", { refunded_cents: 6700 }, "paid", 33_300],
  ["a chargeback of the whole job", { chargeback_cents: 40_000 }, "charged_back", 40_000],
  ["a job refunded in full", { refunded_cents: 40_000 }, "refunded", 40_000],
  [
    "a failed extra",
    { status: "completed", total_cents: 43_000, due_cents: 3000 },
    "partly_paid",
    43_000,
  ],
  [
    "an owed callout fee",
    { status: "cancelled", total_cents: 7500, captured_cents: 0, due_cents: 7500 },
    "unpaid",
    7500,
  ],
  ["a waived debt", { ...UNCOLLECTED, total_cents: 0, waived_cents: 40_000 }, "waived", 40_000],
];

for (const [name, fields, expectedState, expectedCents] of MONEY_CASES) {
  test(`${name} is ${expectedState}, at ${expectedCents} cents`, () => {
    const { state, amountCents } = summarizeJobMoney({ ...PAID_JOB, ...fields });
    assert.deepEqual([state, amountCents], [expectedState, expectedCents]);
  });
}

const NOW = "2027-01-09T12:00:00Z";
const createEntry = (kind, net_cents, payout_status) => ({ kind, net_cents, payout_status });
const summarizeEntries = (entries, fields) =>
  summarizeJobEarnings(
    { entries, net_cents: sumOf(entries, "net_cents"), available_at: NOW, ...fields },
    NOW,
  );

test("a job that is refunded after its payout stays paid out, with the refund to come off", () => {
  const entries = [createEntry("job", 88_245, "paid"), createEntry("refund", -1800, "pending")];

  assert.deepEqual(summarizeEntries(entries), {
    state: "paid",
    label: "Paid out",
    sentCents: 88_245,
    deductionCents: 1800,
  });
});

test("unpaid earnings are held until available_at", () => {
  const entries = [createEntry("job", 22_500, "pending")];

  assert.equal(summarizeEntries(entries, { available_at: "2027-01-09T12:01:00Z" }).state, "held");
  assert.equal(summarizeEntries(entries).state, "pending");
});

test("a dispute freezes only earnings that are not yet paid out", () => {
  const getState = (status) =>
    summarizeEntries([createEntry("job", 22_500, status)], { disputed: true }).state;

  assert.deepEqual([getState("pending"), getState("paid")], ["frozen", "paid"]);
});

test("earnings that a failed capture took back are unpaid, not refunded", () => {
  const reversal = { ...createEntry("refund", -22_500, "pending"), cause: "failed_capture" };

  assert.equal(summarizeEntries([createEntry("job", 22_500, "pending"), reversal]).label, "Unpaid");
});
