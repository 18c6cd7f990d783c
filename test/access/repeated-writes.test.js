import assert from "node:assert/strict";
import { after, test } from "node:test";

import { countRows } from "#test/support/row-counts";
import { startWorld } from "#test/support/world";

import { endpointOf, perform } from "./endpoints.js";
import { castEveryone, stageJob } from "./scene.js";
import { ROWS } from "./table.js";
import { validInput } from "./valid-calls.js";

const world = await startWorld({ config: { rateLimitFactor: 1000 } });
after(world.close);

const findAllowedCaller = ({ statuses }) =>
  Object.keys(statuses).find((name) => statuses[name] < 400);

// A repeat of these is meant to issue another single-use code or page.
const isIdempotent = ({ call }) =>
  /^(POST|PUT|PATCH|DELETE) /.test(call) && !/\/(sign-in|hosted-entry)/.test(call);
const rowsByEndpoint = new Map(
  ROWS.filter((row) => isIdempotent(row) && findAllowedCaller(row)).map((row) => [
    endpointOf(row.call),
    row,
  ]),
);

// The activity log records each of an operator's calls, and a replaced file is queued for deletion.
const BOOKKEEPING_TABLES = ["operator_actions", "loose_photo_files"];
const countStateRows = async () =>
  (await countRows(world.db)).filter(({ relname }) => !BOOKKEEPING_TABLES.includes(relname));

for (const row of rowsByEndpoint.values()) {
  test(`${row.call} adds nothing when it is repeated after a lost response`, async () => {
    await world.clearMarket();
    const cast = await castEveryone(world);
    const input = validInput(row.call, await stageJob(cast, row.stage));
    const sendCall = () => perform(world, cast[findAllowedCaller(row)], row.call, input);
    await sendCall();
    const expectedCounts = await countStateRows();

    const { status } = await sendCall();

    assert.ok(status < 500, `The repeat's status is ${status}.`);
    assert.deepEqual(await countStateRows(), expectedCounts);
  });
}
