import assert from "node:assert/strict";
import { after, test } from "node:test";

import { reread } from "#test/support/requests";
import { startWorld } from "#test/support/world";

import { endpointOf, ENDPOINTS, perform } from "./endpoints.js";
import { castEveryone, stageJob } from "./scene.js";
import { ROWS } from "./table.js";
import { validInput } from "./valid-calls.js";

const world = await startWorld({ config: { rateLimitFactor: 1000 } });
after(world.close);

test("every route and socket event has a row in the table", () => {
  assert.deepEqual(new Set(ROWS.map(({ call }) => endpointOf(call))), new Set(ENDPOINTS.keys()));
});

const standingOf = ({ trucker, request }) =>
  request &&
  Promise.all([
    reread(trucker, request),
    trucker.get(`/requests/${request.id}/messages`),
    trucker.get("/payment-methods"),
  ]);

for (const { call, stage, statuses } of ROWS) {
  test(stage ? `${call}, when ${stage}` : call, async () => {
    await world.clearMarket();
    const cast = await castEveryone(world);
    const job = await stageJob(cast, stage);
    const answered = {};
    async function callAs(isWanted) {
      for (const name of Object.keys(statuses).filter((name) => isWanted(statuses[name]))) {
        answered[name] = (await perform(world, cast[name], call, validInput(call, job))).status;
      }
    }

    const before = await standingOf(job);
    await callAs((status) => status >= 400);
    const afterRefusals = await standingOf(job);
    await callAs((status) => status < 400);

    assert.deepEqual(answered, statuses);
    assert.deepEqual(afterRefusals, before);
  });
}
