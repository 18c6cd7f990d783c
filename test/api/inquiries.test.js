import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { MAX_WAITING_TEXT_INQUIRIES } from "@fourways/domain/limits";
import { SECOND } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { bookJob } from "#test/support/jobs";
import { addPhoto } from "#test/support/photos";
import {
  answerInquiry,
  editRequest,
  postRequest,
  reread,
  sendInquiry,
  sendQuote,
} from "#test/support/requests";
import { findStored } from "#test/support/stored-text";
import { suspend } from "#test/support/trust";

const world = await worldForFile();

const LOAD = { question_key: "load" };
const TYPED = { text: "Any cash on you?" };

async function openLead(fields) {
  const [trucker, provider, rival] = [
    await world.trucker(),
    await world.provider(),
    await world.provider(),
  ];
  return { trucker, provider, rival, request: await postRequest(trucker, fields) };
}

const listInquiries = async (person, request) => (await reread(person, request)).inquiries;
const listTitles = async (person) =>
  (await person.get("/notifications")).items.map(({ title }) => title);

async function listTexts(person) {
  world.clock.advance(20 * SECOND);
  await world.sweep();
  return world.outbox.messages.filter(({ to }) => to === person.phone).map(({ text }) => text);
}

test("an answer becomes a fact that every matching provider sees", async () => {
  const { trucker, provider, rival, request } = await openLead();

  await answerInquiry(trucker, await sendInquiry(provider, request, LOAD), "loaded");

  const { summary, inquiries } = await reread(rival, request);
  assert.deepEqual(
    [summary, inquiries[0].status, inquiries[0].answer],
    ["Loaded", "answered", "loaded"],
  );
});

test("the asker is notified of the answer", async () => {
  const { trucker, provider, request } = await openLead();
  await answerInquiry(trucker, await sendInquiry(provider, request, LOAD), "loaded");
  assert.ok((await listTitles(provider)).includes("The driver answered"));
});

for (const [name, first, second] of [
  ["question", LOAD, LOAD],
  ["words", { text: "Is it on its side?" }, { text: "is it  on its side" }],
]) {
  test(`two providers that ask the same ${name} at once make one prompt`, async () => {
    const { trucker, provider, rival, request } = await openLead();

    await Promise.all([sendInquiry(provider, request, first), sendInquiry(rival, request, second)]);

    assert.deepEqual(
      (await listInquiries(trucker, request)).map((each) => each.asker_count),
      [2],
    );
    assert.deepEqual(await listTitles(trucker), ["A provider has a question"]);
  });
}

test("nobody learns who asked", async () => {
  const { trucker, provider, rival, request } = await openLead();
  await sendInquiry(provider, request, LOAD);

  const views = [
    await sendInquiry(rival, request, LOAD),
    await reread(rival, request),
    await reread(trucker, request),
  ];
  assert.ok(!JSON.stringify(views).includes(provider.id));
});

test("a rival sees a provider's own words only once they are answered", async () => {
  const { trucker, provider, rival, request } = await openLead();
  const inquiry = await sendInquiry(provider, request, { text: "Air ride or springs?" });
  assert.deepEqual(await listInquiries(rival, request), []);

  await answerInquiry(trucker, inquiry, "Air ride");
  assert.equal((await listInquiries(rival, request))[0].answer, "Air ride");
});

test("an unverified provider that asks for the destination gets its town", async () => {
  const { trucker, provider, request } = await openLead({
    description: "Truck won't move.",
    answers: { problem: "wont_move" },
  });
  const inquiry = await sendInquiry(provider, request, { question_key: "destination" });

  await answerInquiry(trucker, inquiry, {
    lat: 41.5536,
    lng: -90.6076,
    address: "77 Secret Yard Rd",
  });

  const seen = [
    await reread(provider, request),
    await provider.get("/leads"),
    await provider.get("/notifications"),
  ];
  assert.equal(seen[0].inquiries[0].answer.address, "Davenport, IA");
  assert.doesNotMatch(JSON.stringify(seen), /Secret|41\.5536|90\.6076/);
});

test("a typed answer that gives the place reaches verified providers only", async () => {
  const { trucker, provider, rival, request } = await openLead();
  const verified = await world.verifiedProvider();
  const inquiry = await sendInquiry(provider, request, { text: "Which exit?" });

  await answerInquiry(trucker, inquiry, "284");

  const [own] = await listInquiries(provider, request);
  assert.deepEqual([own.status, own.answer], ["answered", null]);
  assert.deepEqual(await listInquiries(rival, request), []);
  assert.equal((await listInquiries(verified, request))[0].answer, "284");
});

test("a provider that types a rival's skipped question learns that it was skipped", async () => {
  const { trucker, provider, rival, request } = await openLead();
  const { id } = await sendInquiry(rival, request, TYPED);
  await trucker.post(`/inquiries/${id}/answer`, { skip: true });
  assert.equal((await sendInquiry(provider, request, TYPED)).status, "skipped");
});

for (const [name, removeProvider] of Object.entries({
  blocked: ({ trucker }, { id }) =>
    trucker.post("/blocks", { subject: "question", subject_id: id }),
  suspended: ({ provider }) => suspend(world, provider),
})) {
  test(`a ${name} provider's typed question is neither shown nor texted`, async () => {
    const lead = await openLead();
    const { trucker, provider, request } = lead;

    await removeProvider(lead, await sendInquiry(provider, request, TYPED));

    assert.equal((await listInquiries(trucker, request))[0].status, "skipped");
    assert.deepEqual(await listTexts(trucker), []);
  });
}

test("a provider that no longer matches is not notified of the photo that it asked for", async () => {
  const { trucker, provider, request } = await openLead();
  await sendInquiry(provider, request, { question_key: "photo" });
  await suspend(world, provider);

  await addPhoto(trucker, request);

  assert.ok(!(await listTitles(provider)).includes("The driver answered"));
});

test("only the type's own unanswered questions can be asked", async () => {
  const { provider, request } = await openLead({ answers: { load: "empty" } });

  for (const question_key of ["mile_marker", "po_number", "gross_weight", "size"]) {
    await assert.rejects(sendInquiry(provider, request, { question_key }), { status: 422 });
  }
  await assert.rejects(sendInquiry(provider, request, LOAD), { code: "already_answered" });
});

test("a provider asks three questions at most, and a repeat is not one of them", async () => {
  const { provider, request } = await openLead();
  for (const question_key of ["load", "load", "unit", "photo"])
    await sendInquiry(provider, request, { question_key });

  await assert.rejects(sendInquiry(provider, request, { text: "Keys?" }), {
    code: "too_many_inquiries",
  });
});

test("many providers cannot bury a driver in questions of their own", async () => {
  const { provider, request } = await openLead();
  for (let index = 0; index < MAX_WAITING_TEXT_INQUIRIES; index++) {
    await sendInquiry(await world.provider(), request, { text: `Question ${index}` });
  }

  await assert.rejects(sendInquiry(provider, request, { text: "Keys?" }), {
    code: "too_many_inquiries",
  });
  assert.equal((await sendInquiry(provider, request, LOAD)).status, "waiting");
});

test("a retried question gets its inquiry as it now stands", async () => {
  const { trucker, provider, request } = await openLead();
  const body = { id: randomUUID(), ...LOAD };
  await answerInquiry(trucker, await sendInquiry(provider, request, body), "empty");

  const { id, answer } = await sendInquiry(provider, request, body);
  assert.deepEqual([id, answer], [body.id, "empty"]);
});

test("an answer can be repeated, but not changed, from a second phone", async () => {
  const { trucker, provider, request } = await openLead();
  const inquiry = await sendInquiry(provider, request, { question_key: "hazmat" });
  const first = await answerInquiry(trucker, inquiry, false);

  assert.deepEqual(await answerInquiry(trucker, inquiry, false), first);
  await assert.rejects(answerInquiry(trucker, inquiry, true), { code: "already_answered" });
});

test("editing the request answers the inquiry that asked", async () => {
  const { trucker, provider, request } = await openLead();
  await sendInquiry(provider, request, LOAD);

  const { inquiries } = await editRequest(trucker, request, { answers: { load: "empty" } });
  assert.equal(inquiries[0].status, "answered");
});

test("a question that no longer applies stops waiting", async () => {
  const { trucker, provider, request } = await openLead({ answers: { load: "loaded" } });
  await sendInquiry(provider, request, { question_key: "gross_weight" });

  const { inquiries } = await editRequest(trucker, request, { answers: { load: "empty" } });
  assert.equal(inquiries[0].status, "skipped");
});

test("a new photo answers a request for one, and is noted on earlier quotes", async () => {
  const { trucker, provider, request } = await openLead();
  await sendInquiry(provider, request, { question_key: "photo" });
  await sendQuote(provider, request);

  await addPhoto(trucker, request);

  const { inquiries, quotes } = await reread(provider, request);
  assert.deepEqual([inquiries[0].status, quotes[0].later_facts[0].label], ["answered", "Photo"]);
});

test("a question that the driver skipped is not put to them again", async () => {
  const { trucker, provider, rival, request } = await openLead();
  const { id } = await sendInquiry(provider, request, LOAD);

  await trucker.post(`/inquiries/${id}/answer`, { skip: true });

  assert.equal((await sendInquiry(rival, request, LOAD)).status, "skipped");
});

test("a booked request takes no questions", async () => {
  const { provider, request } = await bookJob(world);
  await assert.rejects(sendInquiry(provider, request, LOAD), { code: "wrong_status" });
});

test("an unread question is texted to the driver, without its words", async () => {
  const { trucker, provider, request } = await openLead();
  await sendInquiry(provider, request, { text: "Call evil.example now" });

  const texts = await listTexts(trucker);
  assert.match(texts.join(), /needs an answer from you/);
  assert.doesNotMatch(texts.join(), /evil/);
});

test("an answered question is not texted", async () => {
  const { trucker, provider, request } = await openLead();
  await answerInquiry(trucker, await sendInquiry(provider, request, LOAD), "empty");
  assert.deepEqual(await listTexts(trucker), []);
});

for (const role of ["trucker", "provider"]) {
  test(`deleting the ${role}'s account erases the question and its answer`, async () => {
    const lead = await openLead();
    const texts = [`vv${role}Question`, `vv${role}Answer`];
    await answerInquiry(
      lead.trucker,
      await sendInquiry(lead.provider, lead.request, { text: texts[0] }),
      texts[1],
    );
    await reread(lead.trucker, lead.request);

    await lead[role].delete("/me");

    assert.deepEqual(await findStored(world.databaseUrl, texts), []);
  });
}

const passLead = (provider, request) => provider.post(`/requests/${request.id}/pass`);
const countLeads = async (provider) => (await provider.get("/leads")).total;

test("deleting a trucker's account erases the position that was quoted for", async () => {
  const { trucker, provider, request } = await openLead({ lat: 41.612345 });
  await sendQuote(provider, request);
  await editRequest(trucker, request, { answers: { load: "empty" } });

  await trucker.delete("/me");

  assert.deepEqual(await findStored(world.databaseUrl, ["41.612345"]), []);
});

test("a pass hides the lead from that provider alone", async () => {
  const { provider, rival, request } = await openLead();

  await passLead(provider, request);
  await passLead(provider, request);

  assert.deepEqual([await countLeads(provider), await countLeads(rival)], [0, 1]);
  assert.deepEqual((await provider.get("/notifications")).pending, []);
});

test("a pass stops the lead's alerts", async () => {
  const { provider, rival, request } = await openLead();
  await passLead(provider, request);
  assert.deepEqual([(await listTexts(provider)).length, (await listTexts(rival)).length], [0, 1]);
});

test("a pass is undone by its DELETE, or by quoting", async () => {
  const { provider, rival, request } = await openLead();
  await Promise.all([passLead(provider, request), passLead(rival, request)]);

  await provider.delete(`/requests/${request.id}/pass`);
  await sendQuote(rival, request);

  assert.deepEqual([await countLeads(provider), await countLeads(rival)], [1, 1]);
});

test("a provider that passes cannot still be booked", async () => {
  const { trucker, provider, request } = await openLead();
  await sendQuote(provider, request);
  await passLead(provider, request);
  assert.equal((await reread(trucker, request)).quotes[0].status, "withdrawn");
});
