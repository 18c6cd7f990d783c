import { sql } from "#src/platform/database";

export const replaceCode = (db, addressHmac, codeHmac, expiresAt) =>
  db.run(sql`
    insert into sign_in_codes (address_hmac, code_hmac, expires_at)
    values (${addressHmac}, ${codeHmac}, ${expiresAt})
    on conflict (address_hmac) do update
    set code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, tries = 0`);

/** Counts a try against the address's code and locks it. Resolves to nothing if none is live. */
export const countTry = (db, addressHmac, maxTries, now) =>
  db.first(sql`
    update sign_in_codes set tries = tries + 1
    where address_hmac = ${addressHmac} and tries < ${maxTries} and expires_at > ${now}
    returning code_hmac, tries`);

export const deleteCode = (db, addressHmac) =>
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
