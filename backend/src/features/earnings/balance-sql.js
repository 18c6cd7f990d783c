import { sql } from "#src/platform/database";

// In each fragment, `profile`, `entry` and `request` are the SQL aliases of those rows.

const isDisputed = (requestId) =>
  sql`${requestId} in (select id from service_requests where disputed)`;

/**
 * The captures that no payout can take at `now`, as rows of `provider_id`, `payment_id`,
 * `request_id`, `cents` and `is_frozen`. The refund of a capture that was paid out is a debt, and
 * never withheld.
 */
export const buildAllWithheldCaptures = (now) => sql`
  select provider_id, payment_id, request_id, sum(net_cents) as cents, ${isDisputed(sql`request_id`)} as is_frozen
  from earning_entries
  where payout_id is null and (available_at > ${now} or ${isDisputed(sql`request_id`)})
  group by provider_id, payment_id, request_id having sum(net_cents) >= 0`;

const buildWithheldCaptures = (providerId, now) =>
  sql`select * from (${buildAllWithheldCaptures(now)}) capture where provider_id = ${providerId}`;

/** Whether a payout to `providerId` at `now` takes the entry. */
export const isPayable = (entry, providerId, now) => sql`(
  ${entry}.provider_id = ${providerId} and ${entry}.payout_id is null and ${entry}.payment_id not in (
    select payment_id from (${buildWithheldCaptures(providerId, now)}) withheld))`;

/** The sum of the entries that no payout has taken, held and frozen ones included. */
export const buildBalance = (profile) => sql`(
  select coalesce(sum(net_cents), 0) from earning_entries
  where provider_id = ${profile}.user_id and payout_id is null
)`;

export const buildPayableBalance = (profile, now) => sql`(
  select coalesce(sum(net_cents), 0) from earning_entries payable
  where ${isPayable(sql`payable`, sql`${profile}.user_id`, now)}
)`;

/** Whether a payout is returned, or has failed and no later one has taken its entries. */
export const hasFailedPayout = (profile) => sql`exists (
  select from earning_entries
  where provider_id = ${profile}.user_id and payout_id is null and payout_status = 'failed'
  union all select from payouts where provider_id = ${profile}.user_id and is_returned
)`;

export const isUnpayable = (profile) =>
  sql`(not ${profile}.payouts_ready or ${hasFailedPayout(profile)})`;

/** What a user is owed that no payout can bring them. */
export async function getUnpayableBalance(db, userId) {
  const owed = await db.first(sql`
    select ${buildBalance(sql`p`)} as cents from provider_profiles p
    where p.user_id = ${userId} and ${isUnpayable(sql`p`)}`);
  return Math.max(owed?.cents ?? 0, 0);
}

/** `balance_cents`, and the `held_cents` and `frozen_cents` within it. All are 0 for a trucker. */
export const selectBalance = (db, userId, now) =>
  db.first(sql`
    select ${buildBalance(sql`p`)} as balance_cents, withheld.*
    from (select ${userId}::uuid as user_id) p, (
      select coalesce(sum(cents) filter (where not is_frozen), 0) as held_cents,
        coalesce(sum(cents) filter (where is_frozen), 0) as frozen_cents
      from (${buildWithheldCaptures(userId, now)}) capture
    ) withheld`);

/** What can cover the provider's refund of a job: its own withheld earnings, and any payable. */
export async function getRefundCover(db, request, now) {
  const { cents } = await db.first(sql`
    select greatest(${buildPayableBalance(sql`p`, now)}, 0) + (
      select coalesce(sum(cents), 0) from (${buildWithheldCaptures(sql`p.user_id`, now)}) withheld
      where request_id = ${request.id}
    ) as cents
    from provider_profiles p where p.user_id = ${request.provider_id}`);
  return cents;
}

/** Serializes a provider's refunds, disputes and payouts. */
export const lockBalance = (db, providerId) =>
  db.run(sql`select pg_advisory_xact_lock(hashtextextended(${`balance ${providerId}`}, 0))`);
