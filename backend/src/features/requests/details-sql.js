import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";

import { sql } from "#src/platform/database";

/** What the driver has said about a request, which a locked request does not carry. */
export const selectRequestDetails = (db, id) =>
  db.first(sql`
    select answers, facts, own_words, (
      select count(*) < ${MAX_REQUEST_PHOTOS} from request_photos
      where request_id = r.id and kind = 'request' and not staged
    ) as has_room_for_photo
    from service_requests r where id = ${id}`);

/** Saves an edit whose event is already recorded. `affectsPrice` outdates the earlier versions. */
export const updateRequestDetails = (db, request, { affectsPrice }) =>
  db.run(sql`
    update service_requests
    set answers = ${JSON.stringify(request.answers)}, facts = ${JSON.stringify(request.facts)},
      summary = ${request.summary}, description = ${request.description},
      own_words = ${request.own_words}, lat = ${request.lat}, lng = ${request.lng},
      address = ${request.address}, time_zone = ${request.time_zone},
      location_approximate = ${request.location_approximate},
      edited_version = case when ${affectsPrice} then version else edited_version end
    where id = ${request.id}`);
