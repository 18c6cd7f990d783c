import { buildEventInsert, buildVersionUpdate } from "#src/features/requests/request-sql";
import { empty, sql } from "#src/platform/database";

const ratingColumns = sql`
  id, request_id, provider_id, stars, comment, iso_time(created_at) as created_at`;

export const buildRating = (request) => sql`(
  select to_json(rating) from (select ${ratingColumns} from ratings where request_id = ${request}.id) rating
)`;

/**
 * Also appends `event`, and resolves to the rating with the request's new `version`, or to nothing
 * if the request has a rating. The average follows from the running total.
 */
export const insertRating = (db, request, { stars, comment }, event) =>
  db.first(sql`
    with rating as (
      insert into ratings (request_id, provider_id, stars, comment, created_at)
      values (${request.id}, ${request.provider_id}, ${stars}, ${comment}, ${event.created_at})
      on conflict (request_id) do nothing
      returning ${ratingColumns}
    ),
    request as (${buildVersionUpdate(sql`(select request_id from rating)`)}),
    event as (${buildEventInsert(sql`request`, event)}),
    profile as (
      update provider_profiles
      set rating_count = rating_count + 1, rating_total = rating_total + rating.stars
      from rating where user_id = rating.provider_id
    )
    select rating.*, request.version from rating, request`);

export const findProvider = (db, id) =>
  db.first(sql`select user_id from provider_profiles where user_id = ${id}`);

export const selectComments = (db, providerId, { cursor, limit }) =>
  db.all(sql`
    select id, stars, comment, created_at from ratings
    where provider_id = ${providerId} and comment is not null
      ${cursor ? sql`and (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by created_at desc, id desc
    limit ${limit}`);
