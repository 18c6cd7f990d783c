import { sql } from "#src/platform/database";

/** For a query that has a request `r`: its photos, as JSON. */
export const photosOfRequest = sql`'[]'::json`;
