import { buildBalance } from "#src/features/earnings/balance-sql";
import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

// In each fragment, `account` is the SQL alias of a row with a `user_id`.

const a = sql`a`;

const buildDebtQuery = (userId) =>
  sql`select request_id, amount_cents from payments where payer_id = ${userId} and state = 'uncollected'`;

const hasDebt = (account) =>
  sql`(exists (${buildDebtQuery(sql`${account}.user_id`)}) or ${buildBalance(account)} < 0)`;

// An undecided capture and an open dispute count, since either can still become a debt.
const hasLiability = (account) => sql`(
  ${hasDebt(account)}
  or exists (select from users where id = ${account}.user_id and suspended_at is not null)
  or exists (select from payments where payer_id = ${account}.user_id and state = 'capturing')
  or exists (select from service_requests where disputed and provider_id = ${account}.user_id)
)`;

/** The user's sign-in `{ channel, address }`, or nothing if they have no liability. */
export const findLiableIdentity = (db, userId) =>
  db.first(sql`
    select channel, address from identities a where user_id = ${userId} and ${hasLiability(a)}`);

export const insertDeletedAddress = (db, userId, addressHmac, expiresAt) =>
  db.run(sql`
    insert into deleted_addresses (user_id, address_hmac, expires_at)
    values (${userId}, ${addressHmac}, ${expiresAt})`);

/** The deleted accounts that signed in with an address. */
export const lockPredecessors = (db, addressHmac, now) =>
  db.all(sql`
    select u.id, u.role, case when not suspension_inherited then suspension_reason end as suspension_reason
    from deleted_addresses a join users u on u.id = a.user_id
    where address_hmac = ${addressHmac} and expires_at > ${now}
    order by u.deleted_at for update of a`);

/** A suspension passes on once, so that one which the operator has lifted does not return. */
export const markSuspensionInherited = (db, userId) =>
  db.run(sql`update deleted_addresses set suspension_inherited = true where user_id = ${userId}`);

export const updateSuccessor = (db, userId, successorId) =>
  db.run(sql`update deleted_addresses set successor_id = ${successorId} where user_id = ${userId}`);

/** A negative balance moves with its held earnings, which would otherwise be paid out in full. */
export const transferDebts = (db, userId, successorId) =>
  db.run(sql`
    with moved_payments as (
      update payments set payer_id = ${successorId}
      where payer_id = ${userId} and state = 'uncollected' returning request_id
    ), moved_requests as (
      update service_requests set debtor_id = ${successorId}
      where id in (select request_id from moved_payments)
    )
    update earning_entries e set provider_id = ${successorId}
    from provider_profiles a
    where a.user_id = ${userId} and ${buildBalance(a)} < 0
      and e.provider_id = a.user_id and e.payout_id is null`);

const buildUnexplainedDebtQuery = (userId) => sql`
  select r.id, sum(amount_cents) as cents
  from (${buildDebtQuery(userId)}) debt join service_requests r on r.id = debt.request_id
  where r.unpaid_reason is null group by r.id`;

/** The jobs on which the user owes `cents`, and that do not yet say why. */
export const selectUnexplainedDebts = (db, userId) => db.all(buildUnexplainedDebtQuery(userId));

/** Deleted accounts with a debt that arose after the deletion. */
export const selectLateDebtors = (db, page) =>
  selectBatch(
    db,
    sql`
      select a.user_id as id, successor.id as successor_id
      from deleted_addresses a
        left join users successor on successor.id = a.successor_id and successor.deleted_at is null
      where exists (${buildUnexplainedDebtQuery(sql`a.user_id`)})
        or (successor.id is not null and ${hasDebt(a)})`,
    page,
  );

export const deleteObsoleteAddresses = (db, now) =>
  db.run(sql`delete from deleted_addresses a where expires_at <= ${now} or not ${hasLiability(a)}`);

const buildInheritedEntryQuery = (userId) => sql`
  select e.id, e.net_cents, r.provider_id
  from earning_entries e join service_requests r on r.id = e.request_id
  where e.provider_id = ${userId} and e.payout_id is null and r.provider_id <> ${userId}`;

/** The part of a provider's balance that came from deleted accounts. */
export async function getInheritedBalance(db, userId) {
  const { cents } = await db.first(sql`
    select coalesce(sum(net_cents), 0) as cents from (${buildInheritedEntryQuery(userId)}) inherited`);
  return cents;
}

/** Moves a provider's inherited entries back, and deletes the hashes that would pass them on. */
export const revertInheritedBalance = (db, userId) =>
  db.run(sql`
    with addresses as (
      delete from deleted_addresses
      where address_hmac in (select address_hmac from deleted_addresses where successor_id = ${userId})
        and user_id in (select user_id from provider_profiles)
    )
    update earning_entries e set provider_id = inherited.provider_id
    from (${buildInheritedEntryQuery(userId)}) inherited where e.id = inherited.id`);
