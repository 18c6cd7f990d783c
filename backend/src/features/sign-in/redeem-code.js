import { after, DAY } from "@fourways/domain/time";

import { findAccount, findOrCreateUser, isIdleSince } from "#src/features/accounts/account-sql";
import { startSession } from "#src/features/accounts/sessions";
import { consumeCode } from "#src/features/accounts/sign-in";
import { markMethodsRemoved } from "#src/features/payments/method-sql";
import { transact } from "#src/platform/context";
import { invalid } from "#src/platform/errors";

// A US carrier can give a disconnected number to a new holder after this long.
const NUMBER_REUSE_PERIOD = 45 * DAY;

/** Trades a code for a token. The first sign-in with an address creates its account. */
export async function redeemCode(context, identity, { code, device_name }, ip) {
  // A wrong code is returned and not thrown, so that the count of its try is committed.
  const { problem, ...signedIn } = await transact(context, async (tx) => {
    const problem = await consumeCode(tx, identity.address, code, ip);
    if (problem) return { problem };

    const { id } = await findOrCreateUser(tx.db, identity, tx.clock.now());
    if (identity.channel === "phone") await removeCardsIfIdle(tx, id);
    return { token: await startSession(tx, id, device_name), user: await findAccount(tx.db, id) };
  });
  if (problem) throw invalid({ code: problem });
  return signedIn;
}

async function removeCardsIfIdle({ db, clock }, userId) {
  const now = clock.now();
  if (await isIdleSince(db, userId, after(now, -NUMBER_REUSE_PERIOD))) {
    await markMethodsRemoved(db, userId, now);
  }
}
