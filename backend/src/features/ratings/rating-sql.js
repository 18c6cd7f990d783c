import { hasBlocked } from "#src/features/requests/blocking-sql";
import { buildEventInsert, buildVersionUpdate } from "#src/features/requests/request-sql";
import { empty, sql } from "#src/platform/database";

const ratingColumns = sql`
  id, request_id, provider_id, stars, comment, iso_time(created_at) as created_at`;

export const buildRating = (request) => sql`(
  select to_json(rating) from (select ${ratingColumns} from ratings where request_id = ${request}.id) rating
)`;

export const isRatingRemoved = (requestId) =>
  sql`exists (select from request_events where request_id = ${requestId} and type = 'remove_rating')`;

/**
 * Also appends `event`, and resolves to the rating with the request's new `version`, or to nothing
 * if the request has or had a rating. The average follows from the running total.
 */
export const insertRating = (db, request, { stars, comment }, event) =>
  db.first(sql`
    with rating as (
      insert into ratings (request_id, provider_id, stars, comment, created_at)
      select ${request.id}, ${request.provider_id}, ${stars}, ${comment}, ${event.created_at}
      where not ${isRatingRemoved(request.id)}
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

export const findRating = (db, id) =>
  db.first(sql`select ${ratingColumns} from ratings where id = ${id}`);

export const deleteRating = (db, id) =>
  db.run(sql`
    with rating as (delete from ratings where id = ${id} returning provider_id, stars)
    update provider_profiles
    set rating_count = rating_count - 1, rating_total = rating_total - rating.stars
    from rating where user_id = rating.provider_id`);

export const clearComment = (db, id) =>
  db.run(sql`update ratings set comment = null where id = ${id} and comment is not null`);

export const findProvider = (db, id) =>
  db.first(sql`select user_id from provider_profiles where user_id = ${id}`);

const authorId = sql`(select trucker_id from service_requests where id = ratings.request_id)`;

export const selectComments = (db, providerId, { viewerId, cursor, limit }) =>
  db.all(sql`
    select id, stars, comment, created_at from ratings
    where provider_id = ${providerId} and comment is not null and not ${hasBlocked(viewerId, authorId)}
      ${cursor ? sql`and (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by created_at desc, id desc
    limit ${limit}`);
