import { hash, randomBytes } from "node:crypto";

import { after, DAY } from "@fourways/domain/time";

import { closeSockets } from "#src/platform/socket";

import { deleteSession, extendSession, findSession, insertSession } from "./session-sql.js";

const SESSION_LIFE = 90 * DAY;
// Keeps a write off nearly every call.
const RENEW_AFTER = DAY;

const hashToken = (token) => hash("sha256", token, "buffer");

export async function startSession(
  { db, clock },
  userId,
  token = randomBytes(32).toString("base64url"),
) {
  await insertSession(db, userId, hashToken(token), after(clock.now(), SESSION_LIFE));
  return token;
}

/** The `{ id, role, session_id }` behind a token, if it is still good. Use keeps it good. */
export async function authenticate({ db, clock }, token) {
  const now = clock.now();
  const session = await findSession(db, hashToken(token), now);
  if (!session) return null;

  const { expires_at, ...user } = session;
  const renewed = after(now, SESSION_LIFE);
  if (renewed - expires_at >= RENEW_AFTER) await extendSession(db, user.session_id, renewed);
  return user;
}

export async function signOut(context, user) {
  await deleteSession(context.db, user.session_id);
  closeSockets(context, { userId: user.id, sessionId: user.session_id });
}
