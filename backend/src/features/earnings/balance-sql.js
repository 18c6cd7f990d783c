import { sql } from "#src/platform/database";

/** The sum of the entries that no payout has taken, for the provider aliased `profile`. */
export const buildBalance = (profile) => sql`(
  select coalesce(sum(net_cents), 0) from earning_entries
  where provider_id = ${profile}.user_id and payout_id is null
)`;

/** Whether the payout account is not ready, or its bank rejected the last payout. */
export const isUnpayable = (profile) => sql`(not ${profile}.payouts_ready or exists (
  select from earning_entries
  where provider_id = ${profile}.user_id and payout_id is null and payout_status = 'failed'
))`;

/** What a user is owed that no payout can bring them. */
export async function getUnpayableBalance(db, userId) {
  const owed = await db.first(sql`
    select ${buildBalance(sql`p`)} as cents from provider_profiles p
    where p.user_id = ${userId} and ${isUnpayable(sql`p`)}`);
  return Math.max(owed?.cents ?? 0, 0);
}

/** Makes a provider's refunds and payouts take turns, and resolves to the balance that they share. */
export async function lockBalance(db, providerId) {
  await db.run(sql`select pg_advisory_xact_lock(hashtextextended(${`balance ${providerId}`}, 0))`);
  const { cents } = await db.first(sql`
    select ${buildBalance(sql`p`)} as cents from provider_profiles p where p.user_id = ${providerId}`);
  return cents;
}
