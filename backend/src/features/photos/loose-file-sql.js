import { sql } from "#src/platform/database";

export const insertLooseFile = (db, key, removeAfter) =>
  db.run(sql`
    insert into loose_photo_files (storage_key, remove_after) values (${key}, ${removeAfter})`);

export const selectDueFiles = (db, now, limit) =>
  db.all(
    sql`select storage_key from loose_photo_files where remove_after <= ${now} limit ${limit}`,
  );

export const deleteLooseFiles = (db, keys) =>
  db.run(sql`delete from loose_photo_files where storage_key = any (${keys})`);
