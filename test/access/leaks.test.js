import assert from "node:assert/strict";
import { test } from "node:test";

import { formatMoney } from "@fourways/domain/money";

import { worldForFile } from "#test/support/api-world";
import { giveRefund } from "#test/support/earnings";
import { openSocket } from "#test/support/socket";

import { perform } from "./endpoints.js";
import { castEveryone, STAGES } from "./scene.js";
import { ROWS } from "./table.js";
import { validInput } from "./valid-calls.js";

const world = await worldForFile();

// One job is played from its posting to its rating. At each stage every account reads all that it
// can and tries to join the chat, and all that reaches it, by response or by socket, is kept.

const CHAT_TEXT = "The gate code is 5512";
const {
  nobody: _nobody,
  deleted: _deleted,
  operator: _operator,
  ...cast
} = await castEveryone(world);
const { owner, winner, loser } = cast;
const job = {};

const witnesses = await Promise.all(
  Object.entries(cast).map(async ([name, person]) => {
    return { name, person, socket: await openSocket(world, person), responses: [], knewAt: {} };
  }),
);

async function lookAround({ person, socket, responses, knewAt }, stage) {
  const stagesSoFar = [null, ...Object.keys(knewAt), stage];
  const reads = ROWS.filter((row) => row.call.startsWith("GET") && stagesSoFar.includes(row.stage));
  for (const call of new Set(reads.map((row) => row.call))) {
    const { body } = await perform(world, person, call, validInput(call, job));
    responses.push(Buffer.isBuffer(body) ? String(body) : body);
  }
  await socket.join(job.request);
  knewAt[stage] = JSON.stringify([responses, socket.all(Boolean)]);
}

async function afterward() {
  await (await openSocket(world, owner)).say(job.request, CHAT_TEXT);
  job.refund = await giveRefund(job, 500);
  await owner.post(`/requests/${job.request.id}/rating`, { stars: 5, comment: "Quick and kind" });
}

for (const [stage, play] of Object.entries({ ...STAGES, afterward })) {
  await play(job, cast);
  await Promise.all(witnesses.map((witness) => lookAround(witness, stage)));
}

const namesOf = (isOne) => witnesses.filter(isOne).map(({ name }) => name);

function assertKnown(stage, secrets, names) {
  for (const secret of secrets) {
    const knownTo = namesOf(({ knewAt }) => knewAt[stage].includes(secret));
    assert.deepEqual({ stage, secret, knownTo }, { stage, secret, knownTo: names });
  }
}

test("the trucker's name, number, truck and references reach only the provider who is assigned", () => {
  const { display_name, phone, truck_unit } = owner.profile;
  const { trailer_number, po_number } = job.request.answers;
  const secrets = [display_name, phone, truck_unit, trailer_number, po_number];

  assertKnown("quoted", secrets, ["owner"]);
  assertKnown("afterward", secrets, ["owner", "winner"]);
});

test("a provider's number reaches the trucker only with the job", () => {
  assertKnown("quoted", [winner.profile.phone], ["winner"]);
  assertKnown("afterward", [winner.profile.phone], ["owner", "winner"]);
  assertKnown("afterward", [loser.profile.phone], ["loser"]);
});

test("the number that a person signs in with reaches nobody else", () => {
  assertKnown("afterward", [owner.phone], ["owner"]);
  assertKnown("afterward", [winner.phone], ["winner"]);
});

test("nothing of a quote reaches a rival", () => {
  const partsOf = ({ id, note, price_cents }) => [id, note, `_cents":${price_cents}`];

  assertKnown("afterward", partsOf(job.quote), ["owner", "winner"]);
  assertKnown("afterward", partsOf(job.rivalQuote), ["owner", "loser"]);
  assertKnown("afterward", [formatMoney(job.quote.price_cents)], ["owner", "winner"]);
  assertKnown("afterward", [formatMoney(job.rivalQuote.price_cents)], ["owner"]);
  assertKnown("afterward", [winner.id, winner.profile.business_name], ["owner", "winner"]);
  assertKnown("afterward", [loser.id, loser.profile.business_name], ["owner", "loser"]);
});

test("payments, extra work and refunds stay between the two parties", () => {
  const { id, processor_txn_id, card } = job.request.payment;
  const payment = [id, processor_txn_id, `"last4":"${card.last4}"`];
  const changes = [job.extra.id, job.extra.description, job.refund.id, job.refund.reason];

  assertKnown("afterward", [...payment, ...changes], ["owner", "winner"]);
  assertKnown("afterward", [job.card.id], ["owner"]);
});

test("chat stays between the two parties", () => {
  assertKnown("afterward", [CHAT_TEXT], ["owner", "winner"]);
});

test("no token is ever sent back", () => {
  const tokens = witnesses.map(({ person }) => person.token);
  assertKnown("afterward", tokens, []);
});

test("each kind of event goes to those whom it concerns", () => {
  const types = witnesses.flatMap(({ socket }) => socket.all(Boolean)).map(({ type }) => type);
  const hearersOf = (type) => namesOf(({ socket }) => socket.all(type).length > 0);

  assert.deepEqual(Object.fromEntries(types.map((type) => [type, hearersOf(type)])), {
    account: ["owner"],
    posted: ["owner"],
    lead: ["winner", "loser"],
    quote: ["owner", "winner", "loser"],
    notification: ["owner", "winner", "loser"],
    status: ["owner", "winner"],
    message: ["owner", "winner"],
    error: ["newcomer", "other", "winner", "loser", "far"],
    pong: ["newcomer", "owner", "other", "winner", "loser", "far"],
  });
});
