import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { DAY, MINUTE } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { numbered, readThread, textsOf } from "#test/support/chat";
import { accept, advanceTo, bookJob, quotedJob } from "#test/support/jobs";
import { addPhoto } from "#test/support/photos";
import { reread } from "#test/support/requests";
import { openSocket } from "#test/support/socket";

const world = await worldForFile();

async function openChat() {
  const job = await bookJob(world);
  const [cab, shop] = [await openSocket(world, job.trucker), await openSocket(world, job.provider)];
  await shop.join(job.request);
  return { ...job, cab, shop, path: `/requests/${job.request.id}/messages` };
}

test("a message reaches both parties, is kept, and notifies the other one", async () => {
  const { trucker, provider, request, cab, shop } = await openChat();

  const { type, ...message } = await cab.say(request, "  I'm past the overpass.  ");

  assert.deepEqual(
    [message.text, message.sender_id, message.image_key],
    ["I'm past the overpass.", trucker.id, null],
  );
  assert.deepEqual(await shop.next("message"), { type, ...message });
  assert.deepEqual(await readThread(provider, request), [message]);
  const { notification } = await shop.next("notification");
  assert.deepEqual(
    [notification.type, notification.title, notification.body],
    ["message", "Dana Reyes", message.text],
  );
  assert.deepEqual(cab.all("notification"), []);
});

test("a socket that has not joined gets the notification but not the message", async () => {
  const { request, cab, shop } = await openChat();

  await shop.say(request, "On my way");

  await cab.next("notification");
  await cab.settled();
  assert.deepEqual(cab.all("message"), []);
});

test("nobody else can join, write or read", async () => {
  const { request, cab, path } = await openChat();

  for (const outsider of [await world.provider(), await world.trucker()]) {
    const socket = await openSocket(world, outsider);
    await socket.join(request);
    assert.equal((await socket.next("error")).error.code, "not_found");
    assert.equal((await socket.say(request, "Hello?")).error.code, "not_found");
    await assert.rejects(outsider.get(path), { status: 404 });
    await assert.rejects(outsider.post(`${path}/read`, { seq: 1 }), { status: 404 });

    await cab.say(request, "For the shop only");
    await socket.settled();
    assert.deepEqual(socket.all("message"), []);
  }
});

test("chat opens on assignment, and is read-only from a day after the job ends", async () => {
  const job = await quotedJob(world);
  const { trucker, request } = job;
  const cab = await openSocket(world, trucker);
  assert.equal((await cab.say(request, "Anyone?")).error.code, "chat_unopened");

  await accept(job);
  await advanceTo(job, "completed");
  world.clock.advance(DAY - MINUTE);
  await cab.say(request, "Thanks again");
  world.clock.advance(MINUTE);

  assert.equal((await cab.say(request, "One more thing")).error.code, "chat_closed");
  assert.deepEqual(textsOf(await readThread(trucker, request)), ["Thanks again"]);
});

test("a message that is sent again is echoed again, but arrives once", async () => {
  const { request, cab, shop } = await openChat();
  const message = { id: randomUUID(), text: "Hazards are on" };

  const first = await cab.say(request, message);
  assert.deepEqual(await cab.say(request, message), first);

  const changed = await cab.say(request, { ...message, text: "Something else" });
  assert.deepEqual([changed.id, changed.error.code], [message.id, "already_saved"]);
  assert.equal((await shop.say(request, message)).error.code, "not_found");
  assert.deepEqual(shop.all("message"), [first]);
  assert.equal(shop.all("notification").length, 1);
});

test("text that cannot be kept is refused, and any other is kept as written", async () => {
  const { request, cab } = await openChat();
  const refused = [
    {},
    { text: " " },
    { text: 7 },
    { text: "a\0b" },
    { text: "\ud83d" },
    { text: "x".repeat(2001) },
    { image_key: "\0" },
    { text: "Both", image_key: "key" },
    { id: "\0", text: "Hi" },
  ];

  for (const content of refused)
    assert.equal((await cab.say(request, content)).error.code, "invalid");
  for (const text of ["🚚".repeat(2000), "'); drop table messages; --", "<b>two\nlines</b>"]) {
    assert.equal((await cab.say(request, text)).text, text);
  }
});

test("an image can be sent only by its uploader, and then the other party can see it", async () => {
  const { trucker, provider, request, cab, shop } = await openChat();
  const { storage_key: image_key } = await addPhoto(trucker, request, { kind: "chat" });

  assert.ok((await shop.say(request, { image_key })).error.fields.image_key);
  await cab.say(request, { image_key });

  assert.equal((await shop.next("message")).image_key, image_key);
  assert.equal((await provider.send("GET", `/photos/${image_key}`)).status, 200);
});

test("pages run forward from the start or a message, and backward from the end or a message", async () => {
  const { trucker, request, cab, path } = await openChat();
  assert.deepEqual(await trucker.get(path), { items: [], next: null });
  const sent = [];
  for (const text of "abcde") sent.push(await cab.say(request, text));

  async function pages(query) {
    const { items, next } = await trucker.get(`${path}?limit=2&${query}`);
    return [textsOf(items).join(""), ...(next ? await pages(`cursor=${next}`) : [])];
  }
  assert.deepEqual(await pages(""), ["ab", "cd", "e"]);
  assert.deepEqual(await pages(`after=${sent[1].id}`), ["cd", "e"]);
  assert.deepEqual(await pages("before=end"), ["de", "bc", "a"]);
  assert.deepEqual(await pages(`before=${sent[3].id}`), ["bc", "a"]);
  for (const query of [
    `after=${randomUUID()}`,
    "after=%00",
    "before=1",
    "cursor=x",
    `after=${sent[0].id}&before=end`,
  ]) {
    await assert.rejects(pages(query), { status: 422 });
  }
});

test("?after= never skips a message while both parties send at once", async () => {
  const { trucker, request, cab, shop } = await openChat();
  for (const text of numbered("cab", 50))
    cab.send({ type: "message", request_id: request.id, text });
  for (const text of numbered("shop", 50))
    shop.send({ type: "message", request_id: request.id, text });

  const polled = [];
  while (polled.at(-1)?.seq !== 100)
    polled.push(...(await readThread(trucker, request, polled.at(-1))));

  assert.equal(polled.length, 100);
  await shop.next(({ seq }) => seq === 100);
  assert.deepEqual(textsOf(shop.all("message")), textsOf(polled));
});

test("unread counts follow each party's mark, and a thread keeps one notification", async () => {
  const { trucker, provider, request, cab, shop, path } = await openChat();
  const unreadBy = async (person) => (await reread(person, request)).unread_messages;
  const chatNotices = async () =>
    (await provider.get("/notifications")).items
      .filter(({ type }) => type === "message")
      .map(({ body, read }) => [body, read]);
  await shop.say(request, "Which side?");
  for (const text of ["Right", "Rear axle", "Outer"]) await cab.say(request, text);
  assert.deepEqual([await unreadBy(trucker), await unreadBy(provider)], [1, 3]);

  await provider.post(`${path}/read`, { seq: 3 });
  await provider.post(`${path}/read`, { seq: 1 });
  assert.equal(await unreadBy(provider), 1);
  assert.deepEqual(await chatNotices(), [["Outer", false]]);

  await provider.post(`${path}/read`, { seq: 99 });
  assert.deepEqual(await chatNotices(), [["Outer", true]]);
  await cab.say(request, "Thanks");
  assert.equal(await unreadBy(provider), 1);
});

test("deleting an account removes its words, name and place from what others keep", async () => {
  const bystander = await world.provider();
  const job = await openChat();
  await job.shop.say(job.request, "On my way");
  await job.cab.say(job.request, "Gate code 4471");
  await advanceTo(job, "completed");

  await job.trucker.delete("/me");

  assert.deepEqual(textsOf(await readThread(job.provider, job.request)), ["On my way", null]);
  for (const provider of [job.provider, bystander]) {
    const kept = JSON.stringify((await provider.get("/notifications")).items);
    for (const trace of ["Gate code", "Dana", job.request.address])
      assert.ok(!kept.includes(trace), trace);
  }
});

test("a deleted provider's name goes from a trucker's history, whether or not it won", async () => {
  const job = await openChat();
  const loser = await world.provider({ business_name: "Quad Cities Towing" });
  await quotedJob(world, { trucker: job.trucker, provider: loser });
  await job.shop.say(job.request, "On my way");
  await advanceTo(job, "completed");
  const history = async () => JSON.stringify((await job.trucker.get("/notifications")).items);

  await job.provider.delete("/me");
  assert.deepEqual((await history()).match(/Quad Cities \w+/g), ["Quad Cities Towing"]);
  await loser.delete("/me");
  assert.doesNotMatch(await history(), /Quad Cities/);
});
