import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { isRunning } from "@fourways/domain/lifecycle";
import fc from "fast-check";

import { auditedWorld } from "#test/support/money-world";
import { reread } from "#test/support/requests";

import { openTable, play } from "./moves.js";
import { plans } from "./plans.js";
import { endState, newModel, RULES } from "./rules.js";

const world = await auditedWorld();

const SEARCH = {
  seed: Number(process.env.SEED ?? 3),
  numRuns: Number(process.env.RUNS ?? 20),
  unbiased: true,
};
const OUTLAST_BANK_CHECKS = { name: "wait", minutes: 16 };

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
function chargeable({ status, ending, quotes, extras }) {
  const quote = quotes.find((one) => one.status === "accepted");
  if (ending === "call_off") return quote.callout_fee_cents;
  if (!["completed", "paid"].includes(status)) return 0;
  const approved = extras.filter((extra) => extra.status === "approved");
  return approved.reduce((sum, extra) => sum + extra.amount_cents, quote.price_cents);
}

async function assertSafeNow({ trucker, request: { id } }) {
  const request = await reread(trucker, { id });
  const books = await booksOf(request);
  assert.ok(books.captured_cents <= chargeable(request), "charged more than was approved");
  if (request.status === "paid") assert.equal(books.captured_cents, chargeable(request));
  if (isRunning(request.status)) assert.ok(books.held_cents >= request.total_cents, "no live hold");
}

/** Lets every late call land and every sweep run. Both sets of books must then agree. */
async function comeToRest(table) {
  await play(table, OUTLAST_BANK_CHECKS);
  await Promise.allSettled(table.lateCalls.map((land) => land()));
  await play(table, OUTLAST_BANK_CHECKS);

  const request = await reread(table.trucker, table.request);
  const { status, held_cents, captured_cents, due_cents, refunded_cents } = request;
  const earned_cents = captured_cents - refunded_cents;
  assert.deepEqual(await booksOf(request), {
    held_cents,
    captured_cents,
    refunded_cents,
    earned_cents,
  });
  assert.equal(captured_cents + due_cents, chargeable(request));
  assert.equal(held_cents > 0, isRunning(status));
  assert.equal(request.payment_pending, false);
  return { status, held_cents, captured_cents, due_cents, refunded_cents };
}

const forAnyPlan = (check) =>
  fc.assert(fc.asyncProperty(plans, check).afterEach(world.clearMarket), SEARCH);

test("any run of actions, waits and processor faults ends as the model says", () =>
  forAnyPlan(async ({ quotes, groups }) => {
    const [table, model] = [await openTable(world, quotes), newModel(quotes)];
    for (const action of groups.flat()) {
      const expected = RULES[action.name](model, action);
      assert.equal(
        await play(table, action),
        expected,
        `${expected} for ${JSON.stringify(action)}`,
      );
      await assertSafeNow(table);
    }
    RULES.wait(model, { minutes: 2 * OUTLAST_BANK_CHECKS.minutes });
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
