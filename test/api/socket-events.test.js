import assert from "node:assert/strict";
import { test } from "node:test";

import { serverEvent } from "@fourways/domain/events";

import { worldForFile } from "#test/support/api-world";
import { paidJob } from "#test/support/earnings";
import { openSocket } from "#test/support/socket";

const world = await worldForFile();

test("every event of a whole job fits its schema", async () => {
  const provider = await world.provider();
  const socket = await openSocket(world, provider);
  const { request } = await paidJob(world, { provider, extras: [{}] });
  await socket.say(request, "Safe travels");
  await socket.say(request, "");
  await socket.settled();

  const types = new Set(socket.all(Boolean).map((event) => serverEvent.parse(event).type));

  const expected = ["error", "lead", "message", "notification", "pong", "quote", "status"];
  assert.deepEqual([...types].sort(), expected);
});
