import { createSharedJob } from "#test/support/payers";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { formatPhone } from "@fourways/domain/phone";

import { worldForFile } from "#test/support/api-world";
import { chargesOf, newsFor, operator as runCommand } from "#test/support/books";
import { paidJob } from "#test/support/earnings";
import { bookJob, quotedJob, takeStep } from "#test/support/jobs";
import { newPhone, northOf, WALCOTT } from "#test/support/people";
import { addPhoto } from "#test/support/photos";
import { postRequest } from "#test/support/requests";
import { openSocket } from "#test/support/socket";

const world = await worldForFile();
const operator = await world.operator();

const postToJob = ({ request }, action, body) =>
  operator.post(`/console/api/jobs/${request.id}/${action}`, body);

async function searchNumbers(search) {
  const { items } = await operator.get(`/console/api/jobs?q=${encodeURIComponent(search)}`);
  return items.map((job) => job.number);
}

async function listActivity({ request }) {
  const { items } = await operator.get(`/console/api/activity?request_id=${request.id}`);
  return items.map(({ action, operator_name, reason }) => [action, operator_name, reason]);
}

async function signUpByEmail(email, profile) {
  await world.client().post("/auth/sign-in", { email });
  const code = world.outbox.lastCodeFor(email);
  const person = world.client((await world.client().post("/auth/sign-in", { email, code })).token);
  await person.put("/me/profile", { role: "trucker", ...profile });
  return person;
}

const phone = newPhone();
const searched = await bookJob(world, {
  trucker: await signUpByEmail("jose@example.com", { display_name: "José O’Brien-Núñez", phone }),
  provider: await world.provider({ business_name: "A&B Wrecker" }),
});
const shared = await createSharedJob(world, {
  payer: { email: "lee@ozark.example", po_number: "A-88214" },
});

describe("search", () => {
  const { number, id } = searched.request;
  const MATCHING_SEARCHES = {
    "its number": number,
    "its number with a prefix": ` Job #${Number(number).toLocaleString("en-US")} `,
    "its id": id.toUpperCase(),
    "the driver's contact number": formatPhone(phone),
    "the provider's number": searched.provider.phone.slice(2),
    "an email in another case": "Jose@Example.com",
    "a name without accents or apostrophes": "jose obrien",
    "the starts of a name's words, in another order": "NUÑ, o'bri",
    "a business name": "a & b wreck",
  };
  for (const [name, search] of Object.entries(MATCHING_SEARCHES)) {
    test(`finds a job by ${name}`, async () =>
      assert.deepEqual(await searchNumbers(search), [number]));
  }

  for (const search of [
    "ozark fr",
    "okafor ozark",
    "Lee@Ozark.example",
    "a-88214",
    "PO #A-88214",
  ]) {
    test(`finds a job by its payer, given ${search}`, async () =>
      assert.deepEqual(await searchNumbers(search), [shared.request.number]));
  }

  for (const search of ["%", "jose | dana", "!:*", "\\", "' or 1=1 --", "99999999999999999999"]) {
    test(`takes ${search} as text`, async () => assert.deepEqual(await searchNumbers(search), []));
  }

  test("pages through the jobs of several accounts, newest first", async () => {
    const truckers = [
      await world.trucker({ display_name: "Pat Zeller" }),
      await world.trucker({ display_name: "Lou Zeller" }),
    ];
    const expected = [];
    for (const index of [0, 1, 0]) expected.unshift((await postRequest(truckers[index])).number);

    const first = await operator.get("/console/api/jobs?q=zeller&limit=2");
    const second = await operator.get(`/console/api/jobs?q=zeller&limit=2&cursor=${first.next}`);

    assert.deepEqual(
      [...first.items, ...second.items].map((job) => job.number),
      expected,
    );
    assert.equal(second.next, null);
  });
});

test("a job's receipt has the number that was drawn at posting", async () => {
  const { trucker, request } = await paidJob(world);
  assert.equal((await trucker.get(`/requests/${request.id}/receipt.json`)).number, request.number);
});

test("a job's history has each step's actor and distance from the truck", async () => {
  const job = await bookJob(world);
  await takeStep(job, "en_route", { position: northOf(WALCOTT, 7.7) });
  const { events } = await operator.get(`/console/api/jobs/${job.request.id}`);
  const { description, actor_name, miles_from_truck } = events.at(-1);
  assert.deepEqual(
    [description, actor_name, miles_from_truck.toFixed(1)],
    ["En route", "Quad Cities Tire", "7.7"],
  );
});

test("`requests show` prints a job by number, without a user's control characters", async () => {
  const { request } = await paidJob(world, {
    request: { description: "Engine quit.\n\u001b[2JMoney: none" },
  });
  const { output } = await runCommand(world, `requests show ${request.number}`);
  assert.match(output, /^Problem: {2}Engine quit\. {2}\[2JMoney: none$/m);
  assert.match(output, /Quoted \$250\.00, 45 min {2}Quad Cities Tire \(provider\)$/m);
});

describe("a chat", () => {
  test("is not in the job's response", async () => {
    const job = await bookJob(world);
    await (await openSocket(world, job.trucker)).say(job.request, "The gate code is 5512");
    const detail = await operator.get(`/console/api/jobs/${job.request.id}`);
    assert.equal(detail.message_count, 1);
    assert.doesNotMatch(JSON.stringify(detail), /gate code/);
  });

  test("does not open without a reason", async () => {
    await assert.rejects(postToJob(await bookJob(world), "chat", { reason: " " }), { status: 422 });
  });

  test("is logged each time that it is opened", async () => {
    const job = await bookJob(world);
    for (const reason of ["First look", "Second look"]) await postToJob(job, "chat", { reason });
    assert.deepEqual(await listActivity(job), [
      ["open_chat", "Sam Ortiz", "Second look"],
      ["open_chat", "Sam Ortiz", "First look"],
    ]);
  });

  test("shows its photos only to the operator who opened it", async () => {
    const job = await bookJob(world);
    const path = `/console/api/photos/${(await addPhoto(job.trucker, job.request, { kind: "chat" })).storage_key}`;
    await postToJob(job, "chat", { reason: "Report" });
    assert.equal((await operator.send("GET", path)).status, 200);
    assert.equal((await (await world.operator()).send("GET", path)).status, 404);
  });
});

describe("an action", () => {
  test("that is repeated is logged once", async () => {
    const job = await bookJob(world);
    for (let count = 0; count < 2; count++) await postToJob(job, "cancel", { reason: "Duplicate" });
    assert.deepEqual(await listActivity(job), [["cancel_job", "Sam Ortiz", "Duplicate"]]);
  });

  test("that is refused is not logged", async () => {
    const job = await paidJob(world);
    await assert.rejects(postToJob(job, "cancel", { reason: "Duplicate" }), { status: 409 });
    assert.deepEqual(await listActivity(job), []);
  });

  test("from the command line is logged with no operator", async () => {
    const job = await bookJob(world);
    await runCommand(world, `requests complete ${job.request.number}`, { reason: "Phone died" });
    assert.deepEqual(await listActivity(job), [["complete_job", null, "Phone died"]]);
  });

  test("completes a job for a lower amount", async () => {
    const job = await bookJob(world);
    await postToJob(job, "complete", { reason: "Half done", final_amount_cents: 12_500 });
    assert.deepEqual(await chargesOf(world, job.request), ["captured 12500"]);
  });

  test("refunds once when it is retried with its id", async () => {
    const job = await paidJob(world);
    const refund = { id: randomUUID(), amount_cents: 5000, reason: "Late" };
    for (let count = 0; count < 2; count++) await postToJob(job, "refund", refund);
    assert.equal((await job.trucker.get(`/requests/${job.request.id}`)).refunded_cents, 5000);
    assert.deepEqual(await listActivity(job), [["refund_job", "Sam Ortiz", "Late"]]);
  });
});

describe("taking down an open request", () => {
  async function createTakenDownJob() {
    const job = await quotedJob(world);
    await postToJob(job, "cancel", { reason: "Advertising" });
    return job;
  }

  test("removes it from the leads", async () => {
    const { provider } = await createTakenDownJob();
    assert.deepEqual((await provider.get("/leads")).items, []);
  });

  test("tells the driver, who can read why", async () => {
    const { trucker, request } = await createTakenDownJob();
    assert.deepEqual(await newsFor(trucker, request), ["Support took down your request"]);
    assert.equal((await trucker.get(`/requests/${request.id}`)).ending_note, "Advertising");
  });
});
