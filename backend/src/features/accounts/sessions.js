import { hash, randomBytes } from "node:crypto";

import { after, DAY } from "@fourways/domain/time";

import { findSession, insertSession } from "./account-sql.js";

const SESSION_LIFE = 90 * DAY;

const hashToken = (token) => hash("sha256", token, "buffer");

export async function startSession(
  { db, clock },
  userId,
  token = randomBytes(32).toString("base64url"),
) {
  await insertSession(db, userId, hashToken(token), after(clock.now(), SESSION_LIFE));
  return token;
}

/** The `{ id, role, session_id }` behind a token, if it is still good. */
export const authenticate = ({ db, clock }, token) =>
  findSession(db, hashToken(token), clock.now());
