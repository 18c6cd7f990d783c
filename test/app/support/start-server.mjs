import { subscribe } from "node:diagnostics_channel";

import { startSession } from "@fourways/backend/features/accounts/sessions";
import { sql } from "@fourways/backend/platform/database";
import { inRepo } from "@fourways/dev/expo";
import { createFixedAuth } from "@fourways/dev/stand-ins/auth";
import { getConfig } from "expo/config/index.js";

import { addCard } from "#test/support/jobs";
import { startWorld } from "#test/support/world";

/** Gives the server the account behind the sign-in stand-in's fixed user and token. */
async function enrol(world, role) {
  const { token, user } = await createFixedAuth(role).signIn();
  await world.db.run(
    sql`insert into users (id, created_at) values (${user.id}, ${user.created_at})`,
  );
  await world.db.run(
    sql`insert into identities (address, channel, user_id) values (${user.phone}, 'phone', ${user.id})`,
  );
  const person = world.client(await startSession(world.context, user.id, token));
  await person.put("/me/profile", { ...user, ...user.provider });
  return person;
}

/**
 * With an empty cache, Babel blocks this process for longer than the server's keep-alive timeout.
 * The next request would then reuse a connection that the server is about to close.
 */
function disableKeepAlive() {
  subscribe("http.server.request.start", ({ response }) =>
    response.setHeader("Connection", "close"),
  );
}

export default async function startServer() {
  disableKeepAlive();
  const world = await startWorld();
  await addCard(await enrol(world, "trucker"));
  await enrol(world, "provider");
  process.env.API_URL = world.apiUrl;
  // The config after its plugins have run, as a native build embeds it.
  process.env.APP_CONFIG = JSON.stringify(
    getConfig(inRepo("mobile"), { isPublicConfig: true }).exp,
  );
  globalThis.stopServer = world.close;
}
