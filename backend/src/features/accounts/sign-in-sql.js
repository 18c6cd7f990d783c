import { sql } from "#src/platform/database";

const isLive = (addressHmac, maxTries, now) =>
  sql`address_hmac = ${addressHmac} and tries < ${maxTries} and expires_at > ${now}`;

/** Adds `code` with the count of tries of its address's live codes, and keeps only the newest. */
export const insertCode = (db, code, { maxLiveCodes, maxSharedTries }, now) =>
  db.run(sql`
    with kept as (
      select code_hmac, tries from sign_in_codes where ${isLive(code.address_hmac, maxSharedTries, now)}
      order by expires_at desc limit ${maxLiveCodes - 1}
    ), dropped as (
      delete from sign_in_codes
      where address_hmac = ${code.address_hmac} and code_hmac <> ${code.code_hmac}
        and code_hmac not in (select code_hmac from kept)
    )
    insert into sign_in_codes (address_hmac, code_hmac, tries, expires_at)
    select ${code.address_hmac}, ${code.code_hmac}, coalesce(max(tries), 0), ${code.expires_at} from kept
    on conflict (address_hmac, code_hmac) do update
    set tries = excluded.tries, expires_at = excluded.expires_at`);

/** Counts a try against each of the address's live codes, and resolves to them, locked. */
export const countTry = (db, addressHmac, maxTries, now) =>
  db.all(sql`
    update sign_in_codes set tries = tries + 1 where ${isLive(addressHmac, maxTries, now)}
    returning code_hmac, tries`);

export const deleteCodes = (db, addressHmac) =>
  db.run(sql`delete from sign_in_codes where address_hmac = ${addressHmac}`);

export const deleteLapsedCodes = (db, now) =>
  db.run(sql`delete from sign_in_codes where expires_at <= ${now}`);

/** Counts one use of a quota, in a new period that ends at `resetsAt` if the last one is over. */
export const countUse = (db, keyHmac, now, resetsAt) =>
  db.first(sql`
    insert into sign_in_quotas as q (key_hmac, resets_at) values (${keyHmac}, ${resetsAt})
    on conflict (key_hmac) do update
    set used = case when q.resets_at > ${now} then q.used + 1 else 1 end,
      resets_at = case when q.resets_at > ${now} then q.resets_at else excluded.resets_at end
    returning used, resets_at`);

export const deleteQuotas = (db, keyHmacs) =>
  db.run(sql`delete from sign_in_quotas where key_hmac = any (${keyHmacs})`);

export const deleteLapsedQuotas = (db, now) =>
  db.run(sql`delete from sign_in_quotas where resets_at <= ${now}`);
