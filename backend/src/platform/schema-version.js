import { readdir } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { openDatabase, sql } from "./database.js";

export const MIGRATIONS_DIR = fileURLToPath(new URL("../../migrations", import.meta.url));

const UNDEFINED_TABLE = "42P01";

/** Rejects unless the database answers, and has had every migration of this release. */
export async function assertMigrated(database, log) {
  const db = openDatabase({ ...database, log });
  const applied = await db
    .all(sql`select name from migrations`)
    .catch((error) => (error.code === UNDEFINED_TABLE ? [] : Promise.reject(error)))
    .finally(db.close);

  const isApplied = (file) => applied.some(({ name }) => name === path.parse(file).name);
  const files = await readdir(MIGRATIONS_DIR);
  if (!files.every(isApplied)) throw new Error("it is behind this release. Run `npm run migrate`.");
}
