import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

export const insertLooseFile = (db, key, removeAfter) =>
  db.run(sql`
    insert into loose_photo_files (storage_key, remove_after) values (${key}, ${removeAfter})`);

export const selectDueFiles = (db, now, page) =>
  selectBatch(
    db,
    sql`select storage_key as id from loose_photo_files where remove_after <= ${now}`,
    page,
  );

export const deleteLooseFiles = (db, keys) =>
  db.run(sql`delete from loose_photo_files where storage_key = any (${keys})`);
