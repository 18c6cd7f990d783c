import { hash, randomBytes } from "node:crypto";

import { PAGE_SIZE } from "@fourways/domain/limits";
import { after, DAY } from "@fourways/domain/time";

import { closeSockets } from "#src/platform/socket";
import { sweepRows } from "#src/platform/sweeps";

import {
  deleteOtherSessions,
  deleteSession,
  extendSession,
  findSession,
  insertSession,
  recordUse,
  selectLapsedSessions,
  selectSessions,
} from "./session-sql.js";

const SESSION_LIFE = 90 * DAY;
// Keeps a write off nearly every call.
const RENEW_AFTER = DAY;

export const hashToken = (token) => hash("sha256", token, "buffer");

export async function startSession({ db, clock }, userId, deviceName) {
  const token = randomBytes(32).toString("base64url");
  const now = clock.now();
  await insertSession(db, {
    user_id: userId,
    token_hash: hashToken(token),
    device_name: deviceName,
    created_at: now,
    expires_at: after(now, SESSION_LIFE),
  });
  return token;
}

/** The actor of a valid `token`, with its `session_id`. Each use extends the session. */
export async function authenticate({ db, clock }, token) {
  const now = clock.now();
  const session = await findSession(db, hashToken(token), now);
  if (!session) return null;

  const { expires_at, ...actor } = session;
  const renewed = after(now, SESSION_LIFE);
  if (renewed - expires_at >= RENEW_AFTER) {
    await recordUse(db, actor.id, now);
    await extendSession(db, actor.session_id, renewed);
  }
  return actor;
}

export async function signOut(context, actor) {
  await deleteSession(context.db, actor.session_id);
  closeSockets(context, { userId: actor.id, sessionId: actor.session_id });
}

export async function signOutOthers(context, actor) {
  for (const { id } of await deleteOtherSessions(context.db, actor)) {
    closeSockets(context, { userId: actor.id, sessionId: id });
  }
}

export async function listSessions({ db, clock }, actor) {
  const sessions = await selectSessions(db, actor, clock.now(), PAGE_SIZE.max);
  const items = sessions.map(({ expires_at, ...session }) => ({
    ...session,
    last_used_at: after(expires_at, -SESSION_LIFE),
  }));
  return { items, next: null };
}

export const clearLapsedSessions = (context) =>
  sweepRows(
    context,
    (page) => selectLapsedSessions(context.db, context.clock.now(), page),
    ({ id }) => deleteSession(context.db, id),
  );
