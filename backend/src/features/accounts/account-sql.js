import { sql } from "#src/platform/database";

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
      (select json_build_object('channel', channel, 'address', address)
        from identities where user_id = u.id) as identity,
      coalesce((select erasure_count from erasure_counts where user_id = u.id), 0) as erasure_count,
      case when suspended_at is not null
        then json_build_object('reason', suspension_reason, 'since', iso_time(suspended_at))
      end as suspension,
      (select to_json(profile) from (
        select user_id, business_name, service_types, base_lat, base_lng, base_address, radius_miles,
          callout_fee_cents, available, rating_avg, rating_count, payout_account_ref,
          iso_time(verified_until) as verified_until
        from provider_profiles where user_id = u.id
      ) profile) as provider
    from users u where id = ${userId}`);

/** Makes changes to an account take turns. Resolves to nothing once the account is deleted. */
export const lockUser = (db, userId) =>
  db.first(sql`select id from users where id = ${userId} and deleted_at is null for no key update`);

export const updateUser = (db, userId, profile) =>
  db.run(sql`
    update users
    set role = ${profile.role}, display_name = ${profile.business_name ?? profile.display_name},
      phone = ${profile.phone}, truck_unit = ${profile.truck_unit},
      alerts_enabled = ${profile.alerts_enabled}
    where id = ${userId}`);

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

export const isIdleSince = async (db, userId, time) =>
  (await db.run(
    sql`select from identities where user_id = ${userId} and last_used_at <= ${time}`,
  )) > 0;
