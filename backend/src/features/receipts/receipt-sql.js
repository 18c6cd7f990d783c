import { sql } from "#src/platform/database";

/** Numbers a job's receipt at its first capture, and notes who the two parties were. */
export const issueReceipt = (db, requestId, now) =>
  db.run(sql`
    insert into receipts (request_id, issued_at, trucker, provider)
    select r.id, ${now},
      jsonb_build_object('name', t.display_name, 'phone', t.phone, 'unit', t.truck_unit),
      jsonb_build_object('name', p.business_name, 'phone', u.phone, 'address', p.base_address)
    from service_requests r
      left join users t on t.id = r.trucker_id and t.deleted_at is null
      left join users u on u.id = r.provider_id and u.deleted_at is null
      left join provider_profiles p on p.user_id = u.id
    where r.id = ${requestId} and not exists (select from receipts where request_id = r.id)`);

export const eraseReceiptParty = (db, userId) =>
  db.run(sql`
    update receipts
    set trucker = case when r.trucker_id = ${userId} then '{}' else trucker end,
      provider = case when r.provider_id = ${userId} then '{}' else provider end
    from service_requests r
    where r.id = request_id and (r.trucker_id = ${userId} or r.provider_id = ${userId})`);
