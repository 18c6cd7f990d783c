import { sql } from "#src/platform/database";

/** For a query that has a provider `p`: their entries that no payout has taken. */
export const balanceOfProvider = sql`(
  select coalesce(sum(net_cents), 0) from earning_entries
  where provider_id = p.user_id and payout_id is null
)`;

/** What a user is owed with no payout account ready to take it. */
export async function unpayableBalance(db, userId) {
  const owed = await db.first(sql`
    select ${balanceOfProvider} as cents from provider_profiles p
    where p.user_id = ${userId} and not p.payouts_ready`);
  return Math.max(owed?.cents ?? 0, 0);
}
