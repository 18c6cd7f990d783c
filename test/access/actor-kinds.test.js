import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";

import { routes, socketActors, socketEvents } from "@fourways/backend/features/index";
import { createHttpApp } from "@fourways/backend/platform/http";
import { createHttpServer } from "@fourways/backend/platform/http-server";
import { attachSocket } from "@fourways/backend/platform/socket";
import { createClient } from "@fourways/dev/client";

import { bookJob } from "#test/support/jobs";
import { openSocket } from "#test/support/socket";
import { startWorld } from "#test/support/world";

const NEW_KIND = "auditor";

const world = await startWorld();
after(world.close);

/** Serves the API with every token authenticated as an actor of `NEW_KIND`, with a party's id. */
async function serveNewKind(t, overrides) {
  const { trucker, request } = await bookJob(world);
  const authenticate = async () => ({ kind: NEW_KIND, id: trucker.id });
  const parts = { routes, socketActors, socketEvents, authenticate, ...overrides };
  const server = createHttpServer(createHttpApp(world.context, parts));
  const socket = attachSocket(server, world.context, parts);
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(async () => {
    await socket.close();
    server.close().closeAllConnections();
  });

  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  return { apiUrl, request, client: createClient(apiUrl, "token") };
}

test("every route is either public or lists its actors", () => {
  const unclear = routes.filter((route) => Boolean(route.isPublic) === route.actors?.length > 0);
  assert.deepEqual(unclear, []);
});

test("a new kind of actor gets 403 from every route that needs a token", async (t) => {
  const { client, request } = await serveNewKind(t);

  for (const { method, path } of routes.filter((route) => !route.isPublic)) {
    const { status } = await client.send(method.toUpperCase(), path.replace(/:\w+/g, request.id));
    assert.equal(status, 403, `${method} ${path}`);
  }
});

test("a new kind of actor cannot open a socket", async (t) => {
  const server = await serveNewKind(t);
  await assert.rejects(openSocket(server, server.client), /403/);
});

test("a kind that can open a socket cannot send an event that does not list it", async (t) => {
  const server = await serveNewKind(t, { socketActors: [NEW_KIND] });
  const socket = await openSocket(server, server.client);

  assert.equal((await socket.say(server.request, "Hello")).error.code, "wrong_role");
});

const admitNewKind = (path) =>
  routes.map((route) => (route.path === path ? { ...route, actors: [NEW_KIND] } : route));

test("a route that lists a new kind of actor admits it", async (t) => {
  const { client } = await serveNewKind(t, { routes: admitNewKind("/geocode") });
  assert.equal((await client.send("POST", "/geocode", { query: "Walcott IA" })).status, 200);
});

test("an admitted kind still needs a permission on the request", async (t) => {
  const { client, request } = await serveNewKind(t, { routes: admitNewKind("/requests/:id") });
  assert.equal((await client.send("GET", `/requests/${request.id}`)).status, 404);
});
