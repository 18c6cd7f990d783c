import { sql } from "#src/platform/database";

/** For a query that has a provider `p`: their entries that no payout has taken. */
export const balanceOfProvider = sql`(
  select coalesce(sum(net_cents), 0) from earning_entries
  where provider_id = p.user_id and payout_id is null
)`;

/** For the same: their payout account is not ready, or their bank refused the last payout. */
export const providerIsUnpayable = sql`(not p.payouts_ready or exists (
  select from earning_entries
  where provider_id = p.user_id and payout_id is null and payout_status = 'failed'
))`;

/** What a user is owed that no payout can bring them. */
export async function unpayableBalance(db, userId) {
  const owed = await db.first(sql`
    select ${balanceOfProvider} as cents from provider_profiles p
    where p.user_id = ${userId} and ${providerIsUnpayable}`);
  return Math.max(owed?.cents ?? 0, 0);
}

/** Makes a provider's refunds and payouts take turns, and resolves to the balance that they share. */
export async function lockBalance(db, providerId) {
  await db.run(sql`select pg_advisory_xact_lock(hashtextextended(${`balance ${providerId}`}, 0))`);
  const { cents } = await db.first(sql`
    select ${balanceOfProvider} as cents from provider_profiles p where p.user_id = ${providerId}`);
  return cents;
}
