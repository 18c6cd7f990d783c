import { isVerified } from "#src/features/requests/matching-sql";
import { sql } from "#src/platform/database";

/** Sets the profile's columns that follow from its base and its account. */
export const updateDerivedColumns = (db, providerId) =>
  db.run(sql`
    update provider_profiles
    set base_town = town_at(base_lat, base_lng), suspended = u.suspended_at is not null
    from users u where user_id = ${providerId} and u.id = user_id`);

export const updateAreaSetTime = (db, providerId, now) =>
  db.run(sql`
    update provider_profiles p
    set unverified_area_set_at = case when not ${isVerified(sql`p`, now)} then ${now}::timestamptz end
    where user_id = ${providerId}`);

/** Forgets the changes up to `since`, and resolves to the `times` of the rest, oldest first. */
export const appendAreaChange = (db, providerId, now, since) =>
  db.first(sql`
    update provider_profiles
    set area_change_times =
      array(select at from unnest(area_change_times) at where at > ${since}) || ${now}::timestamptz
    where user_id = ${providerId} returning area_change_times as times`);
