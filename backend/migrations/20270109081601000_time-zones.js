import { findTimeZone } from "../src/features/requests/time-zone.js";

const BATCH_SIZE = 20_000;

// This migration is JavaScript because the zones' boundaries are in a library, not in PostgreSQL.
// node-pg-migrate opens no transaction for direct queries, so it has its own and can run twice.
export async function up({ db }) {
  await db.query(`
    begin;
    alter table service_requests add column if not exists time_zone text;
    declare places cursor for select id, lat, lng from service_requests where time_zone is null`);

  for (;;) {
    const places = await db.select(`fetch ${BATCH_SIZE} from places`);
    if (places.length === 0) break;
    await db.query(
      `update service_requests r set time_zone = found.time_zone
       from unnest($1::uuid[], $2::text[]) as found (id, time_zone) where r.id = found.id`,
      [places.map(({ id }) => id), places.map(findTimeZone)],
    );
  }

  await db.query(`
    close places;
    alter table service_requests alter column time_zone set not null;
    commit`);
}
