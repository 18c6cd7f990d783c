import { hash, randomBytes } from "node:crypto";

import { after, DAY } from "@fourways/domain/time";

import { closeSockets } from "#src/platform/socket";

import { deleteSession, extendSession, findSession, insertSession } from "./session-sql.js";

const SESSION_LIFE = 90 * DAY;
// Keeps a write off nearly every call.
const RENEW_AFTER = DAY;

export const hashToken = (token) => hash("sha256", token, "buffer");

export async function startSession(
  { db, clock },
  userId,
  token = randomBytes(32).toString("base64url"),
) {
  await insertSession(db, userId, hashToken(token), after(clock.now(), SESSION_LIFE));
  return token;
}

/** The actor of a valid `token`, with its `session_id`. Each use extends the session. */
export async function authenticate({ db, clock }, token) {
  const now = clock.now();
  const session = await findSession(db, hashToken(token), now);
  if (!session) return null;

  const { expires_at, ...actor } = session;
  const renewed = after(now, SESSION_LIFE);
  if (renewed - expires_at >= RENEW_AFTER) await extendSession(db, actor.session_id, renewed);
  return actor;
}

export async function signOut(context, actor) {
  await deleteSession(context.db, actor.session_id);
  closeSockets(context, { userId: actor.id, sessionId: actor.session_id });
}
