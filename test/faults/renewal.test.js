import assert from "node:assert/strict";
import { after, test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { DAY } from "@fourways/domain/time";

import { chargesOf } from "#test/support/books";
import { advanceTo, bookJob } from "#test/support/jobs";
import { reread } from "#test/support/requests";
import { until } from "#test/support/until";

import { KILL_POINTS } from "./kill-points.js";
import { startRig } from "./rig.js";

const rig = await startRig();
after(() => rig.close());

// A renewal places the new hold, and then releases the old one.
for (const method of ["authorize", "void"]) {
  for (const [when, kill] of Object.entries(KILL_POINTS)) {
    test(
      `a renewal leaves one hold when its ${method} is killed ${when}`,
      { timeout: 120_000 },
      async () => {
        const job = await bookJob(rig);
        const firstHoldId = job.request.payment.id;
        await rig.kill();
        rig.clock.advance(6 * DAY);

        await kill(rig, {
          table: sql`payments`,
          method,
          begin: () => void rig.start().catch(() => {}),
        });
        await rig.recover();

        await until(
          async () => (await reread(job.trucker, job.request)).payment.id !== firstHoldId,
        );
        await advanceTo(job, "paid");
        const charges = await chargesOf(rig, job.request);
        assert.deepEqual(
          charges.filter((charge) => charge !== "voided 25000"),
          ["captured 25000"],
        );
      },
    );
  }
}
