import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, MINUTE } from "@fourways/domain/time";

import { worldForFile } from "#test/support/api-world";
import { operator as runCommand } from "#test/support/books";

// This directory holds no build.
const world = await worldForFile({ webDirectory: import.meta.dirname });
const nobody = world.client();

const SIGN_IN = "/console/api/sign-in";

async function requestCode(email, path = SIGN_IN) {
  await nobody.post(path, { email });
  return world.outbox.lastCodeFor(email);
}

const getQueueStatus = async (client) => (await client.send("GET", "/console/api/queue")).status;

test("an operator added by a typed phone number signs in with the texted code", async () => {
  await runCommand(world, "operators add (563)555-0199", { name: "Kim Diaz" });
  await nobody.post(SIGN_IN, { phone: "563.555.0199" });
  const code = world.outbox.lastCodeFor("+15635550199");

  const { token, name } = await nobody.post(SIGN_IN, { phone: "5635550199", code });

  assert.equal(name, "Kim Diaz");
  assert.equal(await getQueueStatus(world.client(token)), 200);
});

test("any other address gets the same response, and no code", async () => {
  const { status, body } = await nobody.send("POST", SIGN_IN, { email: "stranger@example.com" });
  assert.deepEqual([status, body], [202, { sent_to: "stranger@example.com" }]);
  assert.equal(world.outbox.lastCodeFor("stranger@example.com"), undefined);
});

test("a wrong code gets the same refusal for an operator and a stranger", async () => {
  async function guessWrong(email) {
    const code = (await requestCode(email)) === "000000" ? "111111" : "000000";
    return (await nobody.send("POST", SIGN_IN, { email, code })).body;
  }
  const { address } = await world.operator();
  assert.deepEqual(await guessWrong("other@example.com"), await guessWrong(address));
});

test("the app's code for the same address does not open the console", async () => {
  const { address: email } = await world.operator();
  const code = await requestCode(email, "/auth/sign-in");
  await assert.rejects(nobody.post(SIGN_IN, { email, code }), { status: 422 });
});

test("a console code does not open the app", async () => {
  const { address: email } = await world.operator();
  const code = await requestCode(email);
  await assert.rejects(nobody.post("/auth/sign-in", { email, code }), { status: 422 });
});

test("the sixth code in a row is refused", async () => {
  const { address } = await world.operator();
  for (let count = 0; count < 5; count++) await requestCode(address);
  await assert.rejects(requestCode(address), { status: 429 });
});

test("a sign-in lasts 12 hours, and use does not extend it", async () => {
  const operator = await world.operator();
  world.clock.advance(12 * HOUR - MINUTE);
  assert.equal(await getQueueStatus(operator), 200);
  world.clock.advance(MINUTE);
  assert.equal(await getQueueStatus(operator), 401);
});

test("signing out ends the token", async () => {
  const operator = await world.operator();
  await operator.post("/console/api/sign-out");
  assert.equal(await getQueueStatus(operator), 401);
});

test("a removed operator is out at once, and adding it again restores no token", async () => {
  const operator = await world.operator();
  await runCommand(world, `operators remove ${operator.address.toUpperCase()}`);
  assert.equal(await getQueueStatus(operator), 401);
  await runCommand(world, `operators add ${operator.address}`);
  assert.equal(await getQueueStatus(operator), 401);
});

test("a code sent before the removal no longer works", async () => {
  const { address: email } = await world.operator();
  const code = await requestCode(email);
  await runCommand(world, `operators remove ${email}`);
  await assert.rejects(nobody.post(SIGN_IN, { email, code }), { status: 422 });
});

test("`operators list` leaves out those removed", async () => {
  const [kept, removed] = [await world.operator(), await world.operator()];
  await runCommand(world, `operators remove ${removed.address}`);
  const { output } = await runCommand(world, "operators list");
  assert.deepEqual(
    [output.includes(kept.address), output.includes(removed.address)],
    [true, false],
  );
});

test("a server without the web build says how to make it", async () => {
  await assert.rejects(nobody.get("/console"), { status: 503, message: /npm run build/ });
});
