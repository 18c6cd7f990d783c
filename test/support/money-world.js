import { after, afterEach } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";
import { MINUTE } from "@fourways/domain/time";

import { assertCleanAudit, operator, sweepAfter } from "./books.js";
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

/** Their holds would lapse in the days that later tests skip. */
async function cancelRunningJobs(world) {
  const jobs = await world.db.all(
    sql`select id from service_requests where status = any (${RUNNING_STATUSES})`,
  );
  for (const { id } of jobs) await operator(world, `requests cancel ${id}`);
}

/** For tests that let days pass. The clock never goes back, and the audit runs once, at the end. */
export async function startMultiDayWorld(options) {
  const world = await startWorld({ config: { rateLimitFactor: 100 }, ...options });
  async function endJobs() {
    await cancelRunningJobs(world);
    const now = world.clock.now();
    await world.clearMarket();
    world.clock.set(now);
  }
  afterEach(endJobs);
  after(async () => {
    await sweepAfter(world, 2 * MINUTE);
    await assertCleanAudit(world).finally(world.close);
  });
  return { ...world, endJobs };
}
