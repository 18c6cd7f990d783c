import { sql } from "#src/platform/database";

export const insertSession = (db, userId, tokenHash, expiresAt) =>
  db.run(sql`
    insert into sessions (user_id, token_hash, expires_at)
    values (${userId}, ${tokenHash}, ${expiresAt})`);

export const findSession = (db, tokenHash, now) =>
  db.first(sql`
    select u.id, u.role, s.id as session_id
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash} and s.expires_at > ${now}`);

export const findOrCreateUser = (db, { channel, address }, now) =>
  db.first(sql`
    with known as (select user_id as id from identities where address = ${address}),
    created as (
      insert into users (created_at) select ${now} where not exists (select from known) returning id
    ),
    identified as (
      insert into identities (address, channel, user_id) select ${address}, ${channel}, id from created
    )
    select id from known union all select id from created`);

export const findAccount = (db, userId) =>
  db.first(sql`
    select id, role, display_name, phone, truck_unit, push_token, alerts_enabled, created_at,
      (select to_json(profile) from (
        select user_id, business_name, service_types, base_lat, base_lng, base_address, radius_miles,
          callout_fee_cents, available, rating_avg, rating_count, payout_account_ref
        from provider_profiles where user_id = u.id
      ) profile) as provider
    from users u where id = ${userId}`);

export const updateUser = (db, userId, profile) =>
  db.run(sql`
    update users
    set role = ${profile.role}, display_name = ${profile.display_name ?? profile.business_name},
      phone = ${profile.phone}, truck_unit = ${profile.truck_unit}
    where id = ${userId} and coalesce(role, ${profile.role}) = ${profile.role}`);

export const upsertProviderProfile = (db, userId, profile) =>
  db.run(sql`
    insert into provider_profiles (user_id, business_name, service_types, base_lat, base_lng,
      base_address, radius_miles, callout_fee_cents, available)
    values (${userId}, ${profile.business_name}, ${profile.service_types}, ${profile.base_lat},
      ${profile.base_lng}, ${profile.base_address}, ${profile.radius_miles},
      ${profile.callout_fee_cents}, ${profile.available})
    on conflict (user_id) do update
    set business_name = excluded.business_name, service_types = excluded.service_types,
      base_lat = excluded.base_lat, base_lng = excluded.base_lng,
      base_address = excluded.base_address, radius_miles = excluded.radius_miles,
      callout_fee_cents = excluded.callout_fee_cents, available = excluded.available`);
