import { ledgerQuery } from "#src/features/payments/ledger-sql";
import { empty, sql } from "#src/platform/database";

import { isPayable } from "./balance-sql.js";

export const countPayouts = async (db, providerId) =>
  (await db.first(sql`select count(*) from payouts where provider_id = ${providerId}`)).count;

export const isPayoutRecorded = async (db, id) =>
  (await db.run(sql`select from payouts where id = ${id}`)) > 0;

export const selectPayoutProviders = (db, { after, limit }) =>
  db.all(sql`
    select user_id as id from provider_profiles
    where payout_account_ref is not null ${after ? sql`and user_id > ${after.id}` : empty}
    order by user_id limit ${limit}`);

/** The captures whose earnings a payout at `now` would send. */
export const selectPayableCaptures = (db, providerId, now) =>
  db.all(sql`
    ${ledgerQuery}
    where state = 'captured' and id = any (array(
      select payment_id from earning_entries e
      where ${isPayable(sql`e`, providerId, now)} and net_cents > 0))`);
