import { followPayouts } from "@fourways/backend/features/earnings/run-payouts";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { DAY, MINUTE } from "@fourways/domain/time";

import { assertCleanAudit, sweepAfter } from "#test/support/books";
import { getPaidOutCents } from "#test/support/earnings";
import { omitMethods, recordFindings } from "#test/support/processor";

import { startUpgradedWorld } from "./fixture.js";

/** A 1.0 dump that is migrated after its provider's payout came due. */
async function restoreDump(t) {
  const world = await startUpgradedWorld({
    laterStatements: "update public.provider_profiles set payout_due_at = 'epoch';",
  });
  t.after(world.close);
  await followPayouts(world.context);
  return world;
}

const getSentCents = (world) => getPaidOutCents(world, world.accounts.provider);

/** Pays the balance as 1.0 did after the dump, under a random ref. Resolves to its cents. */
async function sendLegacyPayout({ db, processor, accounts: { provider } }) {
  const { balance_cents: amountCents } = await provider.get("/payouts");
  const { payout_account_ref: accountRef } = await db.first(
    sql`select payout_account_ref from provider_profiles where user_id = ${provider.id}`,
  );
  await processor.payOut({ ref: randomUUID(), accountRef, amountCents });
  return amountCents;
}

test("a payout that 1.0 sent after the dump is not repeated before listChanges is read", async (t) => {
  const world = await restoreDump(t);
  await sendLegacyPayout(world);
  const expected = await getSentCents(world);

  await world.sweep();
  await sweepAfter(world, MINUTE);

  assert.equal(await getSentCents(world), expected);
});

test("without listChanges, the operator records that payout, and it is not repeated", async (t) => {
  const world = await restoreDump(t);
  omitMethods(t, world, ["listChanges"]);
  const amountCents = await sendLegacyPayout(world);
  const expected = await getSentCents(world);
  await sweepAfter(world, 16 * MINUTE);

  await recordFindings(world, { amount: String(amountCents / 100) });
  await sweepAfter(world, DAY);

  assert.equal(await getSentCents(world), expected);
  await assertCleanAudit(world);
});

test("without listChanges, payouts resume once the operator says that none was sent", async (t) => {
  const world = await restoreDump(t);
  omitMethods(t, world, ["listChanges"]);
  const { balance_cents } = await world.accounts.provider.get("/payouts");
  const expected = (await getSentCents(world)) + balance_cents;
  await world.sweep();

  await recordFindings(world, { amount: "0" });
  await world.sweep();

  assert.equal(await getSentCents(world), expected);
});
