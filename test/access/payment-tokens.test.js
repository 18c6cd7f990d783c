import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import {
  acceptAsPayer,
  createCompanyJob,
  createPayer,
  createSharedJob,
  shareLink,
} from "#test/support/payers";
import { startWorld } from "#test/support/world";

import { perform } from "./endpoints.js";
import { castEveryone, STAGES } from "./scene.js";
import { PAYMENT_TOKEN_ROWS } from "./table.js";
import { validInput } from "./valid-calls.js";

const world = await startWorld({ config: { rateLimitFactor: 1000 } });
after(world.close);

const cast = await castEveryone(world);
const otherJobs = [await createSharedJob(world), await createCompanyJob(world)];

const COMPANY_STAGES = {
  ...STAGES,
  async open(job) {
    await STAGES.open(job, cast);
    job.link = await shareLink(world, job);
    job.payer = await createPayer(world, job);
  },
  async assigned(job) {
    job.request = await acceptAsPayer(job);
  },
};

// A job serves again until a call may have changed it.
const jobsByStage = new Map();

async function getJob(stage) {
  if (!jobsByStage.has(stage)) {
    const job = {};
    for (const [name, play] of Object.entries(COMPANY_STAGES)) {
      await play(job, cast);
      if (name === stage) break;
    }
    jobsByStage.set(stage, job);
  }
  return jobsByStage.get(stage);
}

// The kind of token is refused before any id is read.
const CONSOLE_INPUT = { params: { id: randomUUID(), key: "any" } };

for (const { call, stage: rowStage, statuses } of PAYMENT_TOKEN_ROWS) {
  const stage = rowStage in STAGES ? rowStage : "open";
  const isAdmitted = Math.min(statuses.link, statuses.payer) < 400;

  async function getStatus(client, job) {
    const isConsoleCall = call.includes("/console/") && !isAdmitted;
    const input = isConsoleCall ? CONSOLE_INPUT : validInput(call, job);
    return (await perform(world, client, call, input)).status;
  }

  if (isAdmitted && rowStage) {
    test(`${call}, when ${stage}, refuses the tokens of other requests`, async () => {
      const job = await getJob(stage);
      for (const client of otherJobs.flatMap(({ link, payer }) => [link, payer])) {
        assert.match(String(await getStatus(client, job)), /^40[34]$/);
      }
    });
  }

  test(`${call}, when ${stage}, with the link's token and the payer's`, async () => {
    const job = await getJob(stage);
    if (isAdmitted && !call.startsWith("GET")) jobsByStage.delete(stage);
    const actual = { link: await getStatus(job.link, job), payer: await getStatus(job.payer, job) };
    assert.deepEqual(actual, statuses);
  });
}
