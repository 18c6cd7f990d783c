import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, SECOND } from "@fourways/domain/time";

import { createPayableJob, setUpPayouts } from "#test/support/earnings";
import { until } from "#test/support/until";

import { startRig } from "./rig.js";

const PROVIDER_COUNT = 24;

test("SIGTERM with payouts due and a silent processor exits within 25 seconds", async (t) => {
  const rig = await startRig();
  t.after(() => rig.close());
  for (let index = 0; index < PROVIDER_COUNT; index++) {
    await setUpPayouts((await createPayableJob(rig)).provider);
  }
  await rig.kill();
  const { mock } = t.mock.method(rig.processor, "lookupPayout", () => new Promise(() => {}));
  rig.clock.advance(DAY);
  await rig.start();
  await until(() => mock.callCount() > 0);

  const startTime = performance.now();
  const exitCode = await rig.kill("SIGTERM");

  const elapsedMs = performance.now() - startTime;
  t.diagnostic(`Exited after ${Math.round(elapsedMs)} ms.`);
  assert.equal(exitCode, 0);
  assert.ok(elapsedMs < 25 * SECOND);
});
