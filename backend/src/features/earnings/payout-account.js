import { nextPayoutAfter } from "@fourways/domain/earnings";

import { publishAccountChange } from "#src/features/accounts/account-events";
import { askProcessor, needProcessor } from "#src/features/payments/processor";
import { getReturnUrl } from "#src/features/payments/return-urls";
import { toPage } from "#src/platform/paging";

import { selectBalance } from "./balance-sql.js";
import {
  selectPayoutAccount,
  selectPayouts,
  updateAccountRef,
  updateReadiness,
} from "./payout-sql.js";

/** Resolves to the processor's page that takes the provider's bank details. */
export async function startPayoutSetup(context, provider, returnTo) {
  const returnUrl = getReturnUrl(context.config, returnTo);
  const { accountRef, url } = await needProcessor(context, "startPayoutSetup", {
    userId: provider.id,
    ...(returnUrl && { returnUrl }),
  });
  await updateAccountRef(context.db, provider.id, accountRef, nextPayoutAfter(context.clock.now()));
  return { url };
}

/** Asks whether an account can be paid, and keeps the answer. Undefined if none came. */
export async function checkReadiness(context, account) {
  const { ready } = await askProcessor(context, "lookupPayoutAccount", {
    accountRef: account.account_ref,
  });
  if (ready === !account.is_ready) {
    await updateReadiness(context.db, account, ready);
    publishAccountChange(context, [account.provider_id]);
  }
  return ready;
}

async function setupOf(context, account) {
  if (!account.account_ref) return "not_started";
  return account.is_ready || (await checkReadiness(context, account)) ? "ready" : "unfinished";
}

export async function listPayouts(context, provider, { cursor, limit }) {
  const now = context.clock.now();
  const next_payout_at = nextPayoutAfter(now);
  const [account, balance, payouts] = await Promise.all([
    selectPayoutAccount(context.db, provider.id, next_payout_at),
    selectBalance(context.db, provider.id, now),
    selectPayouts(context.db, provider.id, { cursor, limit: limit + 1 }),
  ]);
  return {
    ...toPage(payouts, limit, (payout) => [payout.created_at, payout.id]),
    setup: await setupOf(context, account),
    payout_failed: account.payout_failed,
    ...balance,
    next_payout_at,
    next_payout_cents: Math.max(account.payable_cents, 0),
  };
}
