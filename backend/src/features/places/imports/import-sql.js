import { hash } from "node:crypto";

import { sql } from "#src/platform/database";

const TABLES = {
  roads: sql`road_pieces`,
  exits: sql`highway_exits`,
  addresses: sql`address_ranges`,
};

const withId = (row) => ({ ...row, id: hash("sha256", JSON.stringify(row)).slice(0, 32) });

/** Resolves to how many of the rows were new. */
export const insertPlaces = (db, kind, rows) =>
  db.run(sql`
    insert into ${TABLES[kind]}
    select * from json_populate_recordset(null::${TABLES[kind]}, ${JSON.stringify(rows.map(withId))})
    on conflict do nothing`);

export const deletePlaces = (db, kind) => db.run(sql`delete from ${TABLES[kind]}`);

export const analyzePlaces = (db, kind) => db.run(sql`analyze ${TABLES[kind]}`);
