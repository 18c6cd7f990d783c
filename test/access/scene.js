import { reportProblem } from "#test/support/disputes";
import { accept, addCard, advanceTo, proposeExtra } from "#test/support/jobs";
import { newPhone, northOf, WALCOTT } from "#test/support/people";
import { addPhoto } from "#test/support/photos";
import { postRequest, sendInquiry, sendQuote } from "#test/support/requests";

import { CONSOLE_STAGES } from "./console-calls.js";

/** Every kind of caller, by its column in the table. */
export async function castEveryone(world) {
  const [newcomer, owner, other, winner, loser, far, deleted] = await Promise.all([
    world.newcomer(),
    world.trucker({ phone: newPhone() }),
    world.trucker({ display_name: "Lee Okafor", truck_unit: null }),
    world.provider({ phone: newPhone(), callout_fee_cents: 7500 }),
    world.provider({ business_name: "Hawkeye Heavy Duty" }),
    world.provider({ business_name: "Driftless Diesel", base: northOf(WALCOTT, 80) }),
    world.provider(),
  ]);
  await deleted.delete("/me");
  const operator = await world.operator();
  return { nobody: world.client(), operator, newcomer, owner, other, winner, loser, far, deleted };
}

/** The life of one request. Each stage adds its records to `job`. */
export const STAGES = {
  async open(job, { owner, winner }) {
    const answers = { problem: "wont_move", trailer_number: "TRL-53820", po_number: "PO-77104" };
    const request = await postRequest(owner, { answers, address: "I-80 near Walcott, IA" });
    const [card, photo] = await Promise.all([addCard(owner), addPhoto(owner, request)]);
    Object.assign(job, { trucker: owner, provider: winner, request, card, photo });
  },
  async quoted(job, { winner, loser }) {
    job.inquiry = await sendInquiry(winner, job.request, { text: "Air ride or springs?" });
    [job.quote, job.rivalQuote] = await Promise.all([
      sendQuote(winner, job.request, { price_cents: 61_237, note: "Rotator is ready" }),
      sendQuote(loser, job.request, { price_cents: 74_419, note: "Two trucks free" }),
    ]);
  },
  async assigned(job) {
    job.request = await accept(job);
  },
  async en_route(job, { owner }) {
    await advanceTo(job, "en_route");
    job.chatImage = await addPhoto(owner, job.request, { kind: "chat" });
  },
  async on_site(job) {
    await advanceTo(job, "on_site");
    job.extra = await proposeExtra(job);
  },
  paid: (job) => advanceTo(job, "paid"),
  async disputed(job) {
    job.dispute = await reportProblem(job);
  },
};

export async function stageJob(cast, stage) {
  if (CONSOLE_STAGES[stage]) {
    const job = await stageJob(cast, CONSOLE_STAGES[stage].from);
    await CONSOLE_STAGES[stage].play(job, cast);
    return job;
  }

  const job = {};
  const stages = Object.keys(STAGES);
  for (const each of stages.slice(0, stages.indexOf(stage) + 1)) await STAGES[each](job, cast);
  return job;
}

const CHANGES_AN_ACCOUNT = /sign-out|waive|\/me\/(profile|availability)|DELETE \/me$/;

/** Gives each row its `{ cast, job }`, which serve again until a call has changed them. */
export function createScenes(world) {
  let cast;
  const jobs = new Map();

  function resetCast() {
    cast = null;
    jobs.clear();
  }

  return {
    async setFor({ stage }) {
      cast ??= await castEveryone(world);
      if (!jobs.has(stage)) jobs.set(stage, await stageJob(cast, stage));
      return { cast, job: jobs.get(stage) };
    },
    dropJob({ call, stage }) {
      if (!call.startsWith("GET")) jobs.delete(stage);
      // A blocked pair cannot stage another job.
      if (call.startsWith("POST /blocks")) resetCast();
    },
    dropCast({ call }) {
      if (CHANGES_AN_ACCOUNT.test(call)) resetCast();
    },
  };
}
