import { MIN_DRIVERS_FOR_ON_TIME } from "@fourways/domain/track-record";

import { sql } from "#src/platform/database";

// Triggers keep track_records current, and a sweep clears `verified_until` once it has passed.

/** What a driver sees of the provider whose id is the SQL expression `providerId`, as jsonb. */
export const buildProviderSummary = (providerId) => sql`(
  select jsonb_build_object(
    'business_name', business_name, 'rating_avg', rating_avg, 'rating_count', profile.rating_count,
    'verified', verified_until is not null, 'base_town', base_town,
    'track_record', jsonb_build_object(
      'drivers_served', coalesce(served_count, 0),
      'on_time_percent', case when served_count >= ${MIN_DRIVERS_FOR_ON_TIME}
        then 100 * on_time_count / driver_count end,
      'rating_avg', coalesce(totals.rating_total::float8 / nullif(totals.rating_count, 0), 0),
      'rating_count', coalesce(totals.rating_count, 0)))
  from provider_profiles profile left join track_records totals on totals.provider_id = profile.user_id
  where profile.user_id = ${providerId}
)`;

export const selectProviderSummary = async (db, providerId) =>
  (await db.first(sql`select ${buildProviderSummary(providerId)} as summary`)).summary;
