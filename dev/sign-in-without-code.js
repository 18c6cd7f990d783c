import { findOrCreateUser } from "@fourways/backend/features/accounts/account-sql";
import { startSession } from "@fourways/backend/features/accounts/sessions";
import { addOperator } from "@fourways/backend/features/operators/manage-operators";
import { findOperator } from "@fourways/backend/features/operators/operator-sql";
import { startOperatorSession } from "@fourways/backend/features/operators/sessions";
import { COMMAND_LINE_ACTOR } from "@fourways/backend/platform/actors";

/** A token for the account of `phone`, which is made if there is none. */
export async function signInWithoutCode(context, phone) {
  const identity = { channel: "phone", address: phone };
  const { id } = await findOrCreateUser(context.db, identity, context.clock.now());
  return startSession(context, id);
}

/** Adds `operator`, a `{ channel, address, name }`, if necessary. Resolves to `{ id, name, token }`. */
export async function signInOperator(context, operator) {
  const existing = await findOperator(context.db, operator.address);
  const id = existing?.id ?? (await addOperator(context, COMMAND_LINE_ACTOR, operator));
  return { id, name: operator.name, token: await startOperatorSession(context, id) };
}

/** A script that stores a session where the console reads it. */
export function createConsoleSessionScript({ name, token }) {
  const stored = JSON.stringify({ state: { name, token }, version: 1 });
  return `localStorage.setItem("fourways-console", ${JSON.stringify(stored)});`;
}
