import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";

import { auditEarnings } from "@fourways/backend/features/audit/audit-earnings";
import { runPayouts } from "@fourways/backend/features/earnings/run-payouts";
import { nextPayoutAfter, sumOf } from "@fourways/domain/earnings";
import { after, DAY, HOUR, MINUTE } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { sweepAfter } from "#test/support/books";
import { createPayableJob, giveRefund, setUpPayouts } from "#test/support/earnings";

const world = await worldForFile();
const { books, faults } = world.processor;
beforeEach(() => world.clock.set(after(nextPayoutAfter(Date.now()), HOUR)));

async function createJobWithPayoutAccount() {
  const job = await createPayableJob(world);
  await setUpPayouts(job.provider);
  return job;
}

const pass = (time) => sweepAfter(world, time);

const ours = async (provider) =>
  (await provider.get("/payouts")).items
    .map(({ amount_cents, status }) => `${amount_cents} ${status}`)
    .sort();

const sentTo = async (provider) =>
  (await books.payouts()).filter(({ account_ref }) => account_ref.includes(provider.id));

async function assertPayouts(provider, expected) {
  const theirs = (await sentTo(provider)).map(
    ({ amount_cents, state }) => `${amount_cents} ${state}`,
  );
  assert.deepEqual([await ours(provider), theirs.sort()], [expected, expected]);
}

const statusOfJobs = async (provider) =>
  (await provider.get("/earnings")).items.map((job) => job.payout_status);
const auditOf = async (id) =>
  (await auditEarnings(world.context)).filter((line) => line.includes(id)).join();

test("earnings wait until the payout account is ready", async () => {
  const { provider } = await createPayableJob(world);
  const setup = async () => (await provider.get("/payouts")).setup;
  assert.equal(await setup(), "not_started");

  faults.add("startPayoutSetup", "fail");
  await assert.rejects(provider.post("/payouts/setup"), { status: 504 });
  await provider.post("/payouts/setup");
  await pass(DAY);
  assert.equal(await setup(), "unfinished");
  await assertPayouts(provider, []);

  await setUpPayouts(provider);
  assert.equal(await setup(), "ready");
  await pass(DAY);
  await assertPayouts(provider, ["22500 in_transit"]);
});

test("one payout a day sends the whole balance, and is paid only when the processor says so", async () => {
  const { provider } = await createJobWithPayoutAccount();
  await createPayableJob(world, { provider, quote: { price_cents: 10_005 } });
  await pass(22 * HOUR);
  await assertPayouts(provider, []);

  await pass(2 * HOUR);
  await createPayableJob(world, { provider });
  await world.sweep();
  assert.deepEqual(await statusOfJobs(provider), ["pending", "in_transit", "in_transit"]);

  await pass(HOUR);
  await assertPayouts(provider, ["31504 paid"]);
  assert.deepEqual(await statusOfJobs(provider), ["pending", "paid", "paid"]);

  await pass(DAY);
  await assertPayouts(provider, ["22500 in_transit", "31504 paid"]);
});

test("several servers and the operator at once send one payout", async () => {
  const { provider } = await createJobWithPayoutAccount();
  world.clock.advance(DAY);

  await Promise.all([
    world.sweep(),
    world.sweep(),
    runPayouts(world.context),
    runPayouts(world.context),
  ]);

  await assertPayouts(provider, ["22500 in_transit"]);
});

for (const fault of ["fail", "lose_response"]) {
  test(`a payout that meets "${fault}" keeps its entries, and is sent again under its ref`, async () => {
    const job = await createJobWithPayoutAccount();
    faults.add("payOut", fault);

    const [{ id }] = await runPayouts(world.context);
    assert.deepEqual(
      [await ours(job.provider), await statusOfJobs(job.provider)],
      [["22500 pending"], ["pending"]],
    );
    assert.match(await auditOf(id), /is pending here/);
    await assert.rejects(giveRefund(job, 100), { code: "balance_too_low" });

    await world.sweep();
    await assertPayouts(job.provider, ["22500 in_transit"]);
    assert.equal(await auditOf(id), "");
  });
}

test("a payout that the processor took and then cannot find is sent again", async () => {
  const { provider } = await createJobWithPayoutAccount();
  faults.add("payOut", async () => ({ state: "in_transit" }));
  const [{ id }] = await runPayouts(world.context);
  assert.match(await auditOf(id), /in_transit here and not_found at the processor/);

  await world.sweep();

  assert.deepEqual(
    (await sentTo(provider)).map(({ ref }) => ref),
    [id],
  );
});

test("a failed payout's entries join the next day's", async () => {
  const { provider } = await createJobWithPayoutAccount();
  faults.add("payOut", "decline");
  await pass(DAY);
  await createPayableJob(world, { provider });
  await pass(HOUR);
  assert.deepEqual(await statusOfJobs(provider), ["pending", "failed"]);

  await pass(DAY);

  await assertPayouts(provider, ["22500 failed", "45000 in_transit"]);
});

async function createPaidPayout() {
  const { provider } = await createJobWithPayoutAccount();
  await pass(DAY);
  await pass(HOUR);
  const [{ ref }] = await sentTo(provider);
  await assertPayouts(provider, ["22500 paid"]);
  return { provider, ref };
}

for (const dayCount of [0, 25]) {
  test(`a payout returned ${dayCount} days after it was paid is paid out again`, async () => {
    const { provider, ref } = await createPaidPayout();
    await pass(dayCount * DAY);
    await books.returnPayout(ref);

    await pass(5 * DAY);

    await assertPayouts(provider, ["22500 failed", "22500 in_transit"]);
  });
}

const listPayoutNotifications = async (provider) =>
  (await provider.get("/notifications")).items
    .filter(({ topic }) => topic === "payouts")
    .map(({ title }) => title);

test("a failed payout is texted to the provider", async () => {
  const { provider } = await createJobWithPayoutAccount();
  faults.add("payOut", "decline", Infinity);
  await pass(DAY);

  await pass(MINUTE);

  const texts = world.outbox.messages.filter(({ to }) => to === provider.phone);
  assert.ok(texts.some(({ text }) => text.includes("Your $225.00 payout failed")));
});

test("a returned payout notifies the provider once, however many servers find it", async () => {
  const { provider, ref } = await createPaidPayout();
  await books.returnPayout(ref);

  await Promise.all([pass(DAY), world.sweep()]);

  assert.deepEqual(await listPayoutNotifications(provider), ["Your $225.00 payout failed"]);
});

test("the operator's payout run finds a returned payout before its scheduled check", async () => {
  const { provider, ref } = await createPaidPayout();
  await books.returnPayout(ref);

  await runPayouts(world.context);

  await assertPayouts(provider, ["22500 failed", "22500 in_transit"]);
});

test("the last check of a paid payout is retried if the processor does not respond", async () => {
  const { provider, ref } = await createPaidPayout();
  await books.returnPayout(ref);
  faults.add("lookupPayout", "fail", Infinity);
  await pass(31 * DAY);
  faults.clear();

  await world.sweep();

  await assertPayouts(provider, ["22500 failed", "22500 in_transit"]);
});

test("a paid payout that the processor no longer finds is not sent again", async (t) => {
  const { provider, ref } = await createPaidPayout();
  const payOut = t.mock.method(world.processor, "payOut");
  faults.add("lookupPayout", async () => ({ state: "not_found" }), Infinity);

  await pass(5 * DAY);

  assert.ok(payOut.mock.calls.every((call) => call.arguments[0].ref !== ref));
  await assertPayouts(provider, ["22500 paid"]);
});

test("an outage at payout time costs a minute, not a day", async () => {
  const { provider } = await createJobWithPayoutAccount();
  faults.add("lookupPayoutAccount", "fail");
  await pass(DAY);
  await assertPayouts(provider, []);

  await world.sweep();

  await assertPayouts(provider, ["22500 in_transit"]);
});

test("a payout leaves out a refund that is still on its way", async () => {
  const job = await createJobWithPayoutAccount();
  const call = faults.pause("refund");
  const refunding = giveRefund(job, 5000);
  await call.reached;

  await runPayouts(world.context);
  call.release();
  await refunding;

  await assertPayouts(job.provider, ["18000 in_transit"]);
});

test("refunds that race a payout never send the same cent both ways", async () => {
  const job = await createJobWithPayoutAccount();

  const refunds = Array.from({ length: 5 }, () => giveRefund(job, 5000));
  const [tries] = await Promise.all([Promise.allSettled(refunds), runPayouts(world.context)]);

  const refunded = 4500 * tries.filter(({ value }) => value).length;
  assert.equal(refunded + sumOf(await sentTo(job.provider), "amount_cents"), 22_500);
  assert.equal((await job.provider.get("/payouts")).balance_cents, 0);
});

test("a deleted account is still paid if it can be, and listed by the audit if not", async () => {
  const { provider: ready } = await createJobWithPayoutAccount();
  const { provider: unready } = await createPayableJob(world);
  await ready.delete("/me");
  await unready.delete("/me");

  faults.add("payOut", "decline");
  await pass(DAY);
  assert.match(await auditOf(ready.id), /balance of \$225\.00/);

  await pass(DAY);

  assert.deepEqual((await sentTo(ready)).map(({ state }) => state).sort(), [
    "failed",
    "in_transit",
  ]);
  assert.equal(await auditOf(ready.id), "");
  assert.match(await auditOf(unready.id), /balance of \$225\.00 that no payout can settle/);
});
