import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { TEST_CARDS } from "@fourways/dev/test-cards";
import { DAY } from "@fourways/domain/time";

import { runAdmin } from "#test/support/admin";
import { worldForFile } from "#test/support/api-world";
import { chargesOf, newsFor, operator } from "#test/support/books";
import { giveRefund, paidJob } from "#test/support/earnings";
import { addExtra, advanceTo, bookJob, quotedJob } from "#test/support/jobs";
import { reread } from "#test/support/requests";

const world = await worldForFile();
const { db, processor } = world;

const finishedRequest = async (given) => advanceTo(await bookJob(world, given), "completed");

test("the audit passes books that agree, and lists what truckers owe", async () => {
  await finishedRequest();
  const unpaid = await finishedRequest({ card: TEST_CARDS.captureFails });

  const { exitCode, stdout } = await runAdmin(world, "payments", "audit");
  assert.equal(exitCode, 0);
  assert.equal(
    stdout,
    `The trucker owes $250.00 on request ${unpaid.id}.\nPayments checked: 2. Problems: 0.\n`,
  );
});

test("--days leaves out what was settled earlier, but never a live hold", async () => {
  await bookJob(world);
  world.clock.advance(3 * DAY);
  const { output } = await operator(world, "payments audit", { days: "2" });
  assert.match(output, /Payments checked: 1\./);
  await assert.rejects(operator(world, "payments audit", { days: "soon" }), /--days/);
});

test("the operator cancels a running job at no charge, and both parties are told", async () => {
  const job = await bookJob(world, { provider: await world.provider({ callout_fee_cents: 7500 }) });
  const { id } = await advanceTo(job, "on_site");
  await addExtra(job);

  const { exitCode, stdout } = await runAdmin(
    world,
    "requests",
    "cancel",
    id,
    "--note",
    "Duplicate",
  );
  assert.equal(exitCode, 0);
  assert.match(stdout, /is cancelled\.\n(Payment .* is voided\.\n){2}$/);
  assert.equal((await reread(job.trucker, job.request)).ending_note, "Duplicate");
  assert.deepEqual(await chargesOf(world, job.request), ["voided 25000", "voided 4500"]);
  for (const party of [job.trucker, job.provider]) {
    assert.equal((await newsFor(party, job.request)).at(-1), "Support cancelled the job");
  }
});

test("the operator completes a job from any running status", async () => {
  const { request } = await bookJob(world);
  const { output } = await operator(world, `requests complete ${request.id}`);
  assert.match(output, /is paid\.\nPayment .* of \$250\.00 is captured\.$/);
  assert.deepEqual(await chargesOf(world, request), ["captured 25000"]);
});

test("the operator cannot complete an open request, or cancel a paid job", async () => {
  const { request: open } = await quotedJob(world);
  const paid = await finishedRequest();
  await assert.rejects(operator(world, `requests complete ${open.id}`), /is open/);
  await assert.rejects(operator(world, `requests cancel ${paid.id}`), /is paid/);
  await assert.rejects(operator(world, `requests cancel ${randomUUID()}`), /not found/);
  await assert.rejects(operator(world, "requests cancel 42"), /not found/);
});

test("the audit names each thing that is stuck or differs, and fails", async () => {
  const released = (await bookJob(world)).request;
  await processor.void({ ref: released.payment.id });

  const short = await finishedRequest();
  await db.run(
    sql`update processor.charges set captured_cents = 100 where ref = ${short.payment.id}`,
  );

  const unpaid = (await bookJob(world)).request;
  await db.run(sql`update service_requests set status = 'paid' where id = ${unpaid.id}`);

  const miscredited = await finishedRequest();
  await db.run(
    sql`update payments set platform_fee_cents = 1 where request_id = ${miscredited.id}`,
  );

  processor.faults.add("capture", "fail", Infinity);
  const stuck = await finishedRequest();

  const { exitCode, output } = await operator(world, "payments audit");
  assert.equal(exitCode, 1);
  for (const finding of [
    `${released.id} is authorized here, but voided at the processor.`,
    `${short.id} is for $250.00, but the processor captured $1.00.`,
    `${unpaid.id} is paid with $250.00 approved, but $250.00 held, $0.00 charged`,
    `${miscredited.id} differs in its fee from its earnings entry.`,
    `${stuck.id} has been stuck capturing since`,
    "Problems: 5.",
  ]) {
    assert.ok(output.includes(finding), `"${finding}" is missing from:\n${output}`);
  }
});

for (const [cause, refundedCents, amount] of [
  ["reversed", 0, "$0.00"],
  ["duplicated", 10_000, "$100.00"],
]) {
  test(`the audit reports a settled refund that the processor ${cause}`, async () => {
    const job = await paidJob(world);
    await giveRefund(job, 5000);
    await db.run(sql`
      update processor.charges set refunded_cents = ${refundedCents}
      where ref = ${job.request.payment.id}`);

    const { output } = await operator(world, "payments audit");

    const expected = `${job.request.id} has $50.00 refunded here, but ${amount} at the processor.`;
    assert.ok(output.includes(expected), output);
  });
}

test("--days includes an older payment that has a recent refund", async () => {
  const job = await paidJob(world);
  world.clock.advance(3 * DAY);
  await giveRefund(job, 5000);
  await db.run(sql`
    update processor.charges set refunded_cents = 0 where ref = ${job.request.payment.id}`);

  const { output } = await operator(world, "payments audit", { days: "2" });

  assert.ok(output.includes(`${job.request.id} has $50.00 refunded here`), output);
});

test("the audit does not pass what the processor would not confirm", async () => {
  processor.faults.clear();
  const { id } = await finishedRequest();
  processor.faults.add("lookup", "fail", Infinity);
  const { output } = await operator(world, "payments audit");
  assert.ok(output.includes(`${id} could not be checked`));
});
