import assert from "node:assert/strict";
import { test } from "node:test";

import { sql } from "@fourways/backend/platform/database";
import { createLogger } from "@fourways/backend/platform/logging";
import { createClient } from "@fourways/dev/client";
import { startStack } from "@fourways/dev/stack";
import { DAY, HOUR, MINUTE, SECOND } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { newPhone } from "#test/support/people";
import { findStored } from "#test/support/stored-text";

const logLines = [];
const world = await worldForFile({
  log: createLogger("error", { write: (line) => logLines.push(line) }),
});
const stranger = world.client();

async function codeFor(contact, client = stranger) {
  const { sent_to } = await client.post("/auth/sign-in", contact);
  return world.outbox.lastCodeFor(sent_to);
}
const redeem = (contact, code, client = stranger) =>
  client.post("/auth/sign-in", { ...contact, code });
const signIn = async (contact) => redeem(contact, await codeFor(contact));

async function guessWrong(times, contact, code, client) {
  const wrong = code === "000000" ? "000001" : "000000";
  for (let tries = 0; tries < times; tries++) {
    await assert.rejects(redeem(contact, wrong, client), { status: 422 });
  }
}

test("a number or an email reaches the same account however it is typed", async () => {
  for (const [field, address, spellings] of [
    ["phone", "+15635550142", ["(563) 555-0142", "563.555.0142", "+1 563 555 0142"]],
    ["email", "dana@example.com", [" Dana@Example.COM ", "dana@example.com"]],
  ]) {
    const ids = new Set();
    for (const typed of spellings) {
      const { token, user } = await signIn({ [field]: typed });
      assert.deepEqual(await world.client(token).get("/me"), user);
      assert.deepEqual([user.role, user.identity], [null, { channel: field, address }]);
      ids.add(user.id);
    }
    assert.equal(ids.size, 1);
  }
});

test("an address that cannot take a code is refused by name, and nothing is sent", async () => {
  const sent = world.outbox.messages.length;
  for (const [body, field, message] of [
    [{}, "phone", /either a phone number or an email/],
    [{ phone: newPhone(), email: "dana@example.com" }, "phone", /either/],
    [{ phone: "555-0142" }, "phone", /area code/],
    [{ phone: "+1 876 555 0142" }, "phone", /US and Canadian/],
    [{ phone: "+44 7700 900123" }, "phone", /US and Canadian/],
    [{ email: "dana@example.com\r\nBcc: lee@example.com" }, "email", /email address/],
    [{ email: "dana\0@example.com" }, "email", /email address/],
    [{ phone: newPhone(), code: "" }, "code", /six digits/],
  ]) {
    const response = await stranger.send("POST", "/auth/sign-in", body);
    assert.equal(response.status, 422);
    assert.match(response.body.error.fields[field], message);
  }
  assert.equal(world.outbox.messages.length, sent);
});

test("responses are the same whether or not the address has an account", async () => {
  async function responsesTo(phone) {
    const responses = [];
    for (const body of [{ phone, code: "123456" }, { phone }]) {
      const { status, body: response } = await stranger.send("POST", "/auth/sign-in", body);
      responses.push([status, JSON.stringify(response).replace(phone, "")]);
    }
    return responses;
  }
  const toMember = await responsesTo((await world.trucker()).phone);
  assert.deepEqual(toMember, await responsesTo(newPhone()));
  assert.equal(toMember[1][0], 202);
});

test("a code works once, even when it is sent ten times at once", async () => {
  const contact = { phone: newPhone() };
  const code = await codeFor(contact);
  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;

  const responses = await Promise.all(
    Array.from({ length: 10 }, () =>
      stranger.send("POST", "/auth/sign-in", { ...contact, code: spaced }),
    ),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, ...Array(9).fill(422)]);
});

test("a code is good for ten minutes, and only for its own address", async () => {
  const [early, late] = [{ phone: newPhone() }, { phone: newPhone() }];
  const [earlyCode, lateCode] = [await codeFor(early), await codeFor(late)];
  await assert.rejects(redeem({ phone: newPhone() }, earlyCode), { status: 422 });

  world.clock.advance(9 * MINUTE);
  await redeem(early, earlyCode);
  world.clock.advance(MINUTE + SECOND);
  await assert.rejects(redeem(late, lateCode), { status: 422, message: /Send a new one/ });
});

test("the fifth try is the last, until a new code is sent", async () => {
  const contact = { phone: newPhone() };
  const first = await codeFor(contact);
  await guessWrong(4, contact, first);
  await redeem(contact, first);

  const second = await codeFor(contact);
  await guessWrong(5, contact, second);
  await assert.rejects(redeem(contact, second), { status: 422, message: /Send a new one/ });
  await signIn(contact);
});

test("limits on sends and guesses hold across servers, and no setting loosens guesses", async (t) => {
  const { databaseUrl, photoDir, outbox } = world;
  const other = await startStack({
    databaseUrl,
    photoDir,
    outbox,
    config: { rateLimitFactor: 100 },
  });
  t.after(other.close);
  const viaOther = createClient(other.apiUrl);
  const contact = { phone: newPhone() };

  for (const client of [stranger, viaOther, stranger]) {
    await guessWrong(5, contact, await codeFor(contact, viaOther), client);
  }
  await codeFor(contact);
  const code = await codeFor(contact);
  await assert.rejects(redeem(contact, code, viaOther), { status: 429, message: /wrong codes/ });

  const sixthSend = await stranger.send("POST", "/auth/sign-in", contact);
  assert.equal(sixthSend.status, 429);
  assert.match(sixthSend.body.error.message, /Try again in 1\d min/);
  assert.ok(Number(sixthSend.headers.get("retry-after")) > 0);

  world.clock.advance(HOUR + SECOND);
  await signIn(contact);
});

test("a text that cannot be sent says so, and the log keeps neither number nor code", async (t) => {
  t.mock.method(world.outbox, "send", async ({ to, text }) => {
    throw new Error(`No route to ${to}, (563) 555-0177 or dana@example.com: ${text}`);
  });

  await assert.rejects(codeFor({ phone: "563-555-0177" }), { status: 503, code: "not_sent" });

  const { err } = JSON.parse(logLines.findLast((line) => line.includes("code not sent")));
  assert.match(err.message, /^No route to/);
  assert.doesNotMatch(err.message + err.stack, /0177|dana@|\d{6}/);
});

test("the database holds no token, no code, and no address that was only typed", async () => {
  const { token } = await signIn({ phone: newPhone() });
  assert.equal(Buffer.from(token, "base64url").length, 32);
  const code = await codeFor({ phone: "563-555-0188" });

  const hex = (text) => Buffer.from(text).toString("hex");
  const secrets = [token, hex(token), hex(code), "5635550188"];
  assert.deepEqual(await findStored(world.databaseUrl, secrets), []);
});

test("a token lasts 90 days from its last use, and the sweep clears what has lapsed", async () => {
  const [regular, absent] = [await world.trucker(), await world.trucker()];
  await codeFor({ phone: newPhone() });

  world.clock.advance(89 * DAY);
  await regular.get("/me");
  world.clock.advance(89 * DAY);
  await regular.get("/me");
  await assert.rejects(absent.get("/me"), { status: 401 });

  await world.sweep();
  assert.deepEqual(await world.db.all(sql`select user_id from sessions`), [
    { user_id: regular.id },
  ]);
  assert.equal(await world.db.run(sql`select from sign_in_codes`), 0);
  assert.equal(await world.db.run(sql`select from sign_in_quotas`), 0);
});

test("signing out ends one phone's token and push token, and leaves the others", async () => {
  const contact = { phone: newPhone() };
  const phone = async () => world.client((await signIn(contact)).token);
  const [office, truck, spare] = [await phone(), await phone(), await phone()];
  await truck.put("/me/push-token", { push_token: "the truck's" });

  await spare.post("/auth/sign-out");
  assert.equal((await office.get("/me")).push_token, "the truck's");

  assert.equal((await truck.send("POST", "/auth/sign-out")).status, 204);
  await assert.rejects(truck.get("/me"), { status: 401 });
  assert.equal((await office.get("/me")).push_token, null);
});
