import { findOrCreateUser } from "@fourways/backend/features/accounts/account-sql";
import { startSession } from "@fourways/backend/features/accounts/sessions";

/** A token for the account of `phone`, which is made if there is none. */
export async function signInWithoutCode(context, phone) {
  const identity = { channel: "phone", address: phone };
  const { id } = await findOrCreateUser(context.db, identity, context.clock.now());
  return startSession(context, id);
}
