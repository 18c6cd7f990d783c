import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { isRunning } from "@fourways/domain/lifecycle";
import fc from "fast-check";

import { getPaidOutCents } from "#test/support/earnings";
import { startMultiDayWorld } from "#test/support/money-world";

import { canPlay, openTable, play, readRequest } from "./moves.js";
import { plans } from "./plans.js";
import { endState, newModel, RULES } from "./rules.js";

const world = await startMultiDayWorld();

const SEARCH = {
  seed: Number(process.env.SEED ?? 3),
  numRuns: Number(process.env.RUNS ?? 5),
  unbiased: true,
};
const OUTLAST_BANK_CHECKS = { name: "wait", minutes: 16 };
const OUTLAST_DISPUTES = { name: "wait", minutes: 15 * 24 * 60 };

async function booksOf(request) {
  const charges = await world.db.first(sql`
    select
      coalesce(sum(c.amount_cents) filter (where c.state = 'authorized'
        and (c.expires_at > ${world.clock.now()} or p.state = 'authorized')), 0) as held_cents,
      coalesce(sum(c.captured_cents), 0) as captured_cents,
      coalesce(sum(c.refunded_cents), 0) as refunded_cents
    from payments p join processor.charges c on c.ref = p.id::text
    where p.request_id = ${request.id}`);
  const earned = await world.db.first(sql`
    select coalesce(sum(fee_cents + net_cents), 0) as earned_cents
    from earning_entries where request_id = ${request.id}`);
  return { ...charges, ...earned };
}

/** What the trucker has agreed to be charged, from the quotes and extras alone. */
function getApprovedCents({ status, ending, quotes, extras }) {
  const quote = quotes.find((one) => one.status === "accepted");
  if (["call_off", "truck_gone", "cannot_repair"].includes(ending)) return quote.callout_fee_cents;
  if (!["completed", "paid"].includes(status)) return 0;
  const approved = extras.filter((extra) => extra.status === "approved");
  return approved.reduce((sum, extra) => sum + extra.amount_cents, quote.price_cents);
}

const getBilledCents = (request) => request.final_amount_cents ?? getApprovedCents(request);

/** Payouts that took a capture's earnings during its hold or a dispute, judged by their times alone. */
const countEarlyPayouts = (request) =>
  world.db.run(sql`
    select from earning_entries e
      join payouts payout on payout.id = e.payout_id
      join payments payment on payment.id = e.payment_id
    where e.request_id = ${request.id} and (
      payout.created_at < payment.captured_at + ${request.work_authorized_at ? "48 h" : "168 h"}::interval
      or exists (
        select from disputes d where d.request_id = e.request_id and d.created_at < payout.created_at
          and payout.created_at < coalesce(d.closed_at, 'infinity')))
    group by payout.id, payment.id having sum(e.net_cents) > 0`);

async function assertSafeNow(table) {
  const request = await readRequest(table);
  const books = await booksOf(request);
  assert.ok(books.captured_cents <= getApprovedCents(request), "charged more than was approved");
  assert.equal(await countEarlyPayouts(request), 0, "paid out held or frozen earnings");
  if (request.status === "paid") assert.equal(books.captured_cents, getBilledCents(request));
  if (isRunning(request.status)) assert.ok(books.held_cents >= request.total_cents, "no live hold");
}

/** Lets every late call land and every timeout pass. Both sets of books must then agree. */
async function comeToRest(table) {
  await play(table, OUTLAST_BANK_CHECKS);
  await play(table, OUTLAST_DISPUTES);
  await assertSafeNow(table);

  const request = await readRequest(table);
  const { status, captured_cents, due_cents, refunded_cents, waived_cents } = request;
  const earned_cents = captured_cents - refunded_cents;
  assert.deepEqual(await booksOf(request), {
    held_cents: 0,
    captured_cents,
    refunded_cents,
    earned_cents,
  });
  assert.equal(captured_cents + due_cents + waived_cents, getBilledCents(request));
  assert.equal(request.payment_pending, false);
  assert.ok(
    request.disputes.every((dispute) => dispute.closed_at),
    "a dispute is still open",
  );

  const paid_out_cents = await getPaidOutCents(world, table.provider);
  return { status, captured_cents, due_cents, refunded_cents, waived_cents, paid_out_cents };
}

const forAnyPlan = (check) =>
  fc.assert(fc.asyncProperty(plans, check).afterEach(world.endJobs), SEARCH);

test("any run of actions, waits and processor faults ends as the model says", () =>
  forAnyPlan(async ({ quotes, groups }) => {
    const [table, model] = [
      await openTable(world, quotes),
      newModel(quotes, world.processor.quirks),
    ];
    for (const action of groups.flat()) {
      if (!canPlay(table, action)) continue;
      const expected = RULES[action.name](model, action);
      assert.equal(
        await play(table, action),
        expected,
        `${expected} for ${JSON.stringify(action)}`,
      );
      await assertSafeNow(table);
    }
    RULES.wait(model, OUTLAST_DISPUTES);
    assert.deepEqual(await comeToRest(table), endState(model));
  }));

test("the same actions racing each other still leave every cent accounted for", () =>
  forAnyPlan(async ({ quotes, groups }) => {
    const table = await openTable(world, quotes);
    for (const group of groups) {
      const statuses = await Promise.all(group.map((action) => play(table, action)));
      assert.ok(!statuses.includes(500));
      await assertSafeNow(table);
    }
    await comeToRest(table);
  }));
