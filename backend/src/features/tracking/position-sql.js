import { isParty, isRetained } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

/** The service truck's newest position while it is en route, or null. */
export const buildProviderPosition = (
  request,
) => sql`case when ${request}.status = 'en_route' then (
  select json_build_object(
    'lat', lat, 'lng', lng, 'accuracy_m', accuracy_m, 'recorded_at', iso_time(recorded_at))
  from provider_positions where request_id = ${request}.id
) end`;

/**
 * Saves `position` if the provider's job is en route and has no newer one. Resolves to the request's
 * parties and status with `is_saved`, or to nothing if there is no such request.
 */
export const upsertPosition = (db, requestId, providerId, position) =>
  db.first(sql`
    with request as (
      select id, status, trucker_id, payer_id, provider_id from service_requests where id = ${requestId}
    ), saved as (
      insert into provider_positions as stored (request_id, lat, lng, accuracy_m, recorded_at)
      select id, ${position.lat}, ${position.lng}, ${position.accuracy_m}, ${position.recorded_at}
      from request where status = 'en_route' and provider_id = ${providerId}
      on conflict (request_id) do update
      set lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m,
        recorded_at = excluded.recorded_at
      where excluded.recorded_at >= stored.recorded_at
      returning request_id
    )
    select *, exists (select from saved) as is_saved from request`);

/** A position locates the provider, and near the pin the trucker too, so either party's deletion erases it. */
export const erasePositions = (db, userId) =>
  db.run(sql`
    with jobs as (
      select id from service_requests r
      where ${isParty(sql`r`, userId)} and not ${isRetained(sql`r.id`, userId)}
    ), newest as (delete from provider_positions where request_id in (select id from jobs))
    update request_events set position = null
    where request_id in (select id from jobs) and position is not null`);
