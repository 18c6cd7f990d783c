import { sql } from "@fourways/backend/platform/database";

/** The size of every table, the processor's books among them. */
export const countRows = (db) =>
  db.all(sql`
    select relname, query_to_xml('select count(*) from ' || relid::regclass, false, true, '') as size
    from pg_stat_user_tables order by relid`);
