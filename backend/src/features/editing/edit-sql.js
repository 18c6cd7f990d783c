import { sql } from "#src/platform/database";

export const countEdits = (db, requestId) =>
  db.first(sql`
    select count(*) as edit_count, count(*) filter (where type = 'relocate') as relocation_count
    from request_events where request_id = ${requestId} and type in ('edit', 'relocate')`);

/** The pending quotes of `request`, which is not yet edited, each with the position that it priced. */
export const recordQuotedPositions = (db, { id, lat, lng }) =>
  db.all(sql`
    update quotes set quoted_position = coalesce(quoted_position, ${JSON.stringify({ lat, lng })})
    where request_id = ${id} and status = 'pending'
    returning id, provider_id, quoted_position`);

export const updateNotifiedCount = (db, requestId, count) =>
  db.run(sql`update service_requests set providers_notified = ${count} where id = ${requestId}`);

/** The driver's photos of a request, with any that were staged for it and then left out. */
export const selectDriverPhotos = (db, request) =>
  db.all(sql`
    select id, staged from request_photos
    where request_id = ${request.id} and kind = 'request' and uploaded_by = ${request.trucker_id}`);
