import { after, afterEach } from "node:test";

import { MINUTE } from "@fourways/domain/time";

import { assertCleanAudit, sweepAfter } from "./books.js";
import { startWorld } from "./world.js";

/** One world for a file of money tests. Two minutes after each test, the audit must be clean. */
export async function auditedWorld() {
  const world = await startWorld({ config: { rateLimitFactor: 100 } });
  afterEach(async () => {
    world.processor.faults.clear();
    await sweepAfter(world, 2 * MINUTE);
    await assertCleanAudit(world).finally(world.clearMarket);
  });
  after(() => world.close());
  return world;
}

/** For tests that let days pass. The clock never goes back, and the audit runs once, at the end. */
export async function startMultiDayWorld() {
  const world = await startWorld({ config: { rateLimitFactor: 100 } });
  afterEach(async () => {
    const now = world.clock.now();
    await world.clearMarket();
    world.clock.set(now);
  });
  after(async () => {
    await sweepAfter(world, 2 * MINUTE);
    await assertCleanAudit(world).finally(world.close);
  });
  return world;
}
