import assert from "node:assert/strict";
import { after, test } from "node:test";

import * as fc from "fast-check";

import { startWorld } from "#test/support/world";

import { endpointOf, ENDPOINTS, perform } from "./endpoints.js";
import { oddValueFor, UNSTORABLE } from "./odd-values.js";
import { createScenes } from "./scene.js";
import { ROWS } from "./table.js";
import { validInput } from "./valid-calls.js";

const SEED = Number(process.env.SEED ?? 284);
const RUNS_FOR_EACH_FIELD = Number(process.env.RUNS ?? 1);

const world = await startWorld({ config: { rateLimitFactor: 1000 } });
after(world.close);
const scenes = createScenes(world);

const isBranch = (value) => Array.isArray(value) || value?.constructor === Object;

const pathsIn = (branch) =>
  Object.entries(branch).flatMap(([key, value]) => [
    [key],
    ...(isBranch(value) ? pathsIn(value).map((path) => [key, ...path]) : []),
  ]);

const valueAt = (branch, path) => path.reduce((value, key) => value[key], branch);

const replaced = (branch, [key, ...rest], value) =>
  Object.assign(Array.isArray(branch) ? [] : {}, branch, {
    [key]: rest.length > 0 ? replaced(branch[key], rest, value) : value,
  });

/** A valid input that also names, as undefined, each optional field of the endpoint's schemas. */
function fullInput(call, job) {
  const input = validInput(call, job);
  for (const part of ["query", "body", "multipart"]) {
    const declared = ENDPOINTS.get(endpointOf(call))[part];
    if (!declared) continue;
    const schema = declared.options?.find((one) => one.safeParse(input[part]).success) ?? declared;
    const absent = Object.keys(schema.shape).map((field) => [field, undefined]);
    input[part] = { ...Object.fromEntries(absent), ...input[part] };
  }
  return input;
}

const callerOf = ({ statuses }) =>
  ["owner", "winner", "operator"].find((name) => statuses[name] < 400);

/** Makes a row's valid call, with the one thing at `path` changed. */
async function send(row, path, value) {
  const { cast, job } = await scenes.setFor(row);
  const input = replaced(fullInput(row.call, job), path, value);
  const response = await perform(world, cast[callerOf(row)], row.call, input);
  // A job can be rated, cancelled or quoted only once, and the next call must get as far.
  if (response.status < 400) scenes.dropJob(row);
  return response;
}

async function assertUnstorableRefused(row, path, validValue) {
  const namesARecord = path[0] === "params" || (validValue && path.includes("copy_of"));
  for (const character of UNSTORABLE) {
    const { status } = await send(row, path, `${validValue ?? "Some words here"}${character}`);
    assert.deepEqual({ path, status }, { path, status: namesARecord ? 404 : 422 });
  }
}

function assertAnswered({ status, body }) {
  assert.ok(status < 500, `The server answered ${status}.`);
  if (status >= 400) assert.match(body.error.message, /^[A-Z].*\.$/);
  if (status === 422) assert.notDeepEqual(body.error.fields ?? {}, {});
}

function takesInput({ call }) {
  const { query, body } = ENDPOINTS.get(endpointOf(call));
  return query || body || call.includes("/:");
}

const rowsByCall = new Map(ROWS.filter(callerOf).map((row) => [row.call, row]));

for (const row of [...rowsByCall.values()].filter(takesInput)) {
  test(`${row.call} takes or plainly refuses any odd value`, async (t) => {
    t.after(() => scenes.dropCast(row));
    const input = fullInput(row.call, (await scenes.setFor(row)).job);
    const paths = pathsIn(input).filter((path) => path.length > 1 || path[0] === "body");

    for (const [index, path] of paths.entries()) {
      const validValue = valueAt(input, path);
      const mayBeText = !isBranch(validValue) && !path.includes("photo");
      if (mayBeText) await assertUnstorableRefused(row, path, validValue);

      const seed = SEED + 100 * ROWS.indexOf(row) + index;
      const change = fc.tuple(fc.constant(path), oddValueFor(path.at(-1), validValue));
      await fc.assert(
        fc.asyncProperty(change, async (odd) => assertAnswered(await send(row, ...odd))),
        { seed, numRuns: RUNS_FOR_EACH_FIELD, unbiased: true },
      );
    }
  });
}
