import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

export const countStagedPhotos = (db, userId) =>
  db.first(sql`
    select count(*), min(created_at) as oldest from request_photos
    where uploaded_by = ${userId} and staged`);

export const unstagePhotos = (db, request, ids) =>
  db.run(sql`
    update request_photos set staged = false, position = array_position(${ids}::uuid[], id)
    where request_id = ${request.id} and uploaded_by = ${request.trucker_id} and staged
      and (${ids}::uuid[] is null or id = any (${ids}))`);

export const deleteStagedExcept = (db, { request_id, uploaded_by }, ids) =>
  db.run(sql`
    delete from request_photos
    where request_id = ${request_id} and uploaded_by = ${uploaded_by} and staged
      and id <> all (${ids})`);

export const selectStagedBefore = (db, time, page) =>
  selectBatch(db, sql`select id from request_photos where staged and created_at <= ${time}`, page);

export const deleteStagedPhoto = (db, id) =>
  db.run(sql`delete from request_photos where id = ${id} and staged`);
