import { NEW_PROVIDER } from "@fourways/domain/schemas/accounts";

import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { assertServicesOffered } from "#src/features/service-types/offered-services";
import { transact } from "#src/platform/context";
import { conflict, unauthenticated } from "#src/platform/errors";

import { findAccount, lockUser, updateUser, upsertProviderProfile } from "./account-sql.js";

/** Lays `changes` over the profile as it stands, so a field that is left out keeps its value. */
export const saveProfile = (context, user, changes) =>
  transact(context, async (tx) => {
    if (!(await lockUser(tx.db, user.id))) throw unauthenticated();
    const account = await findAccount(tx.db, user.id);
    const profile = { ...account, ...account.provider, ...changes };
    if (account.role && account.role !== profile.role) {
      throw conflict("role_fixed", "An account's role cannot be changed.");
    }

    await updateUser(tx.db, user.id, profile);
    if (profile.role === "provider") await saveBusiness(tx, account, profile);
    return findAccount(tx.db, user.id);
  });

async function saveBusiness(tx, account, profile) {
  await assertServicesOffered(tx.db, profile.service_types, account.provider?.service_types);
  await upsertProviderProfile(tx.db, account.id, { ...NEW_PROVIDER, ...profile });

  const withdrawn = await withdrawUnmatchedQuotes(tx, account.id);
  if (profile.keep_quotes && withdrawn.length > 0) {
    throw conflict("quotes_at_stake", "This change would withdraw quotes that are still pending.", {
      quotes: withdrawn.length,
    });
  }
}
