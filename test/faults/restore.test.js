import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, test } from "node:test";

import { DAY } from "@fourways/domain/time";

import { assertCleanAudit, operator } from "#test/support/books";
import { createPayableJob, setUpPayouts } from "#test/support/earnings";
import { listFindings, recordFindings } from "#test/support/processor";
import { until } from "#test/support/until";

import { startRig } from "./rig.js";

const rig = await startRig();
after(() => rig.close());
const { books } = rig.processor;

// The stand-in's ledger shares the database, but is no part of a backup.
const dumpDatabase = () =>
  execFileSync("pg_dump", ["--format=custom", "--exclude-schema=processor", rig.databaseUrl], {
    maxBuffer: Infinity,
  });

const restoreDatabase = (dump) =>
  execFileSync("pg_restore", ["--clean", "--single-transaction", `--dbname=${rig.databaseUrl}`], {
    input: dump,
  });

test(
  "a payout made after the dump is sent once, and the audit names it",
  { timeout: 120_000 },
  async () => {
    const { provider } = await createPayableJob(rig, { quote: { price_cents: 100_000 } });
    await setUpPayouts(provider);
    await rig.kill();
    const dump = dumpDatabase();
    rig.clock.advance(DAY);
    await rig.start();
    await until(async () => (await books.payouts()).length > 0);
    await rig.kill();
    const [{ ref }] = await books.payouts();

    restoreDatabase(dump);
    const auditBeforeStart = await operator(rig, "payments audit");
    await rig.start();
    await until(async () => (await listFindings(rig)).length > 0);
    const auditAfterStart = await operator(rig, "payments audit");
    await recordFindings(rig);
    await operator(rig, "payouts run");

    for (const { exitCode, output } of [auditBeforeStart, auditAfterStart]) {
      assert.deepEqual([exitCode, output.includes(ref)], [1, true]);
    }
    assert.deepEqual(
      (await books.payouts()).map(({ amount_cents }) => amount_cents),
      [90_000],
    );
    await assertCleanAudit(rig);
  },
);
