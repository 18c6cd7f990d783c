import { sql } from "#src/platform/database";

export const hasEdition = async (db, edition) =>
  Boolean(await db.first(sql`select from default_places where edition = ${edition}`));

/** Deletes rather than truncates, so that running servers keep answering until the commit. */
export async function replaceDefaultPlaces(db, edition, { towns, zips }) {
  await db.run(sql`
    with old_towns as (delete from towns), old_zips as (delete from zip_codes)
    delete from default_places`);
  await db.run(sql`
    insert into towns (name, state, key, population, spot, is_landmark)
    select name, state, key, population, point(lng, lat), "isLandmark"
    from json_to_recordset(${JSON.stringify(towns)}) as town(
      name text, state text, key text, population int, lat float8, lng float8, "isLandmark" boolean)
    order by key collate "C"`);
  await db.run(sql`
    insert into zip_codes (zip, name, state, spot)
    select zip, name, state, point(lng, lat)
    from json_to_recordset(${JSON.stringify(zips)}) as area(
      zip text, name text, state text, lat float8, lng float8)
    order by zip collate "C"`);
  await db.run(sql`insert into default_places (edition) values (${edition})`);
  await db.run(sql`analyze towns, zip_codes`);
}
