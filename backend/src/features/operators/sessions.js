import { randomBytes } from "node:crypto";

import { after, HOUR } from "@fourways/domain/time";

import { hashToken } from "#src/features/accounts/sessions";

import {
  deleteExpiredOperatorSessions,
  findOperatorSession,
  insertOperatorSession,
} from "./session-sql.js";

const SESSION_LIFETIME = 12 * HOUR;
// An account's token is base64url, which has no period.
const TOKEN_PREFIX = "operator.";

export const isOperatorToken = (token) => token.startsWith(TOKEN_PREFIX);

export async function startOperatorSession({ db, clock }, operatorId) {
  const token = TOKEN_PREFIX + randomBytes(32).toString("base64url");
  const expiresAt = after(clock.now(), SESSION_LIFETIME);
  await insertOperatorSession(db, operatorId, hashToken(token), expiresAt);
  return token;
}

/** The actor of a valid `token`, with its `token_hash`. Use does not extend the session. */
export const authenticateOperator = ({ db, clock }, token) =>
  findOperatorSession(db, hashToken(token), clock.now());

export const pruneOperatorSessions = ({ db, clock }) =>
  deleteExpiredOperatorSessions(db, clock.now());
