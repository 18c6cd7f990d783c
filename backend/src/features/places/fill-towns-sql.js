import { sql } from "#src/platform/database";

/** Gives a nearest town to the bases and unfinished requests that were stored without one. */
export async function fillMissingTowns(db) {
  await db.run(sql`
    update provider_profiles set base_town = town_at(base_lat, base_lng)
    from users u where base_town is null and u.id = user_id and u.deleted_at is null`);
  // Assigning `answers` fires the set_request_towns trigger.
  await db.run(sql`
    update service_requests set answers = answers where ended_at is null and town is null`);
}
