import { sql } from "#src/platform/database";

/** Whether a provider has passed on a lead. Each argument is a value or a SQL expression. */
export const isPassed = (providerId, requestId) =>
  sql`exists (select from lead_passes lp where lp.provider_id = ${providerId} and lp.request_id = ${requestId})`;

export const insertPass = (db, providerId, requestId, now) =>
  db.run(sql`
    insert into lead_passes (provider_id, request_id, created_at)
    values (${providerId}, ${requestId}, ${now}) on conflict do nothing`);

export const buildPassDelete = (providerId, requestId) =>
  sql`delete from lead_passes where provider_id = ${providerId} and request_id = ${requestId}`;

export const deletePass = (db, providerId, requestId) =>
  db.run(buildPassDelete(providerId, requestId));

export const deletePassesOfProvider = (db, providerId) =>
  db.run(sql`delete from lead_passes where provider_id = ${providerId}`);
