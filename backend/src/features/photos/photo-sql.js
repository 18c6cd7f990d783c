import { isMatch } from "#src/features/requests/matching-sql";
import { isRetained } from "#src/features/requests/predicates-sql";
import { buildRequestJson } from "#src/features/requests/request-sql";
import { sql } from "#src/platform/database";

const photoJson = sql`json_build_object(
  'id', f.id, 'request_id', f.request_id, 'storage_key', f.storage_key,
  'uploaded_by', f.uploaded_by, 'kind', f.kind, 'width', f.width, 'height', f.height,
  'created_at', iso_time(f.created_at))`;

export const buildPhotoList = (request) => sql`(
  select coalesce(json_agg(${photoJson} order by f.kind, f.position, f.created_at, f.id), '[]')
  from request_photos f where f.request_id = ${request}.id and f.kind <> 'chat' and not f.staged)`;

export const findExistingPhoto = (db, id) =>
  db.first(sql`
    select id, request_id, storage_key, uploaded_by, kind, width, height, created_at,
      uploaded_by as owner_id, body_hash
    from request_photos where id = ${id}`);

export const insertPhoto = (db, photo) =>
  db.run(sql`
    insert into request_photos (id, request_id, storage_key, uploaded_by, kind, staged, width,
      height, body_hash, created_at)
    values (${photo.id}, ${photo.request_id}, ${photo.storage_key}, ${photo.uploaded_by},
      ${photo.kind}, ${photo.staged}, ${photo.width}, ${photo.height}, ${photo.body_hash},
      ${photo.created_at})
    on conflict (id) do nothing`);

export const countPhotos = (db, { request_id, kind, uploaded_by, staged }) =>
  db.first(sql`
    select count(*) from request_photos
    where request_id = ${request_id} and kind = ${kind} and uploaded_by = ${uploaded_by}
      and staged = ${staged}`);

/** The request's fields are null for a staged photo. */
export const findPhotoWithRequest = (db, key, viewerId) =>
  db.first(sql`
    select f.kind, f.uploaded_by, ${isMatch(sql`p`, sql`r`)} as is_match,
      ${buildRequestJson(sql`r`)} as request
    from request_photos f
    left join service_requests r on r.id = f.request_id and not f.staged
    left join provider_profiles p on p.user_id = ${viewerId}
    where f.storage_key = ${key}`);

export const findChatImage = (db, key, requestId, userId) =>
  db.first(sql`
    select id from request_photos
    where storage_key = ${key} and kind = 'chat' and request_id = ${requestId}
      and uploaded_by = ${userId}`);

export const deleteFinalPhoto = (db, requestId) =>
  db.run(sql`delete from request_photos where request_id = ${requestId} and kind = 'completion'`);

export const deletePhotosOfUploader = (db, userId) =>
  db.run(sql`
    delete from request_photos f
    where uploaded_by = ${userId} and not ${isRetained(sql`f.request_id`, userId)}`);
