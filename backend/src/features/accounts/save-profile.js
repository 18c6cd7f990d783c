import { withdrawUnmatchedQuotes } from "#src/features/quotes/withdraw-quote";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";

import { findAccount, updateUser, upsertProviderProfile } from "./account-sql.js";

export const saveProfile = (context, user, profile) =>
  transact(context, async (tx) => {
    const isSaved = await updateUser(tx.db, user.id, profile);
    if (!isSaved) throw conflict("role_fixed", "An account's role cannot be changed.");
    if (profile.role === "provider") {
      await upsertProviderProfile(tx.db, user.id, profile);
      await withdrawUnmatchedQuotes(tx, user.id);
    }
    return findAccount(tx.db, user.id);
  });
