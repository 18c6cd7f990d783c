import { sumOf } from "@fourways/domain/earnings";

import { readAddresses } from "./addresses.js";
import { readExits } from "./exits.js";
import { analyzePlaces, deletePlaces, insertPlaces } from "./import-sql.js";
import { readRoads } from "./roads.js";

const READERS = { roads: readRoads, exits: readExits, addresses: readAddresses };

const BATCH_ROWS = 500;
const REPORT_EVERY = 10_000;

const figure = (count) => count.toLocaleString("en-US");

function rowsOf({ at, read }) {
  try {
    return read();
  } catch (cause) {
    throw new Error(`${at}: ${cause.message}`, { cause });
  }
}

async function importFile(db, kind, file, print) {
  let [read, skipped, added] = [0, 0, 0];
  const batch = [];

  for await (const record of READERS[kind](file)) {
    const rows = rowsOf(record);
    if (rows.length === 0) skipped++;
    batch.push(...rows);
    if (batch.length >= BATCH_ROWS) added += await insertPlaces(db, kind, batch.splice(0));
    if (++read % REPORT_EVERY === 0) print(`${file}: ${figure(read)} so far`);
  }

  const aside = skipped ? `, and left out ${figure(skipped)} with no name or number` : "";
  print(`${file}: read ${figure(read)}${aside}`);
  added += await insertPlaces(db, kind, batch);
  return { usableCount: read - skipped, addedCount: added };
}

/** Adds the places of one `kind` in `files`, all or none. `replace` drops the earlier ones with it. */
export async function importPlaces({ db }, { kind, files, replace, print }) {
  if (!Object.hasOwn(READERS, kind)) throw new Error("Choose roads, exits or addresses.");

  const added = await db.transaction(async (transaction) => {
    if (replace) await deletePlaces(transaction, kind);
    const results = [];
    for (const file of files) {
      const result = await importFile(transaction, kind, file, print).catch((cause) => {
        const reason = cause.code === "ENOENT" ? `${cause.path} does not exist.` : cause.message;
        throw new Error(`${file}: ${reason}\nNothing was imported.`, { cause });
      });
      results.push(result);
    }
    // A county can have no rows, but --replace with only empty files would delete everything.
    if (sumOf(results, "usableCount") === 0) {
      throw new Error(
        `${files.length === 1 ? files[0] : "The set of files"} holds no ${kind}.\nNothing was imported.`,
      );
    }
    await analyzePlaces(transaction, kind);
    return sumOf(results, "addedCount");
  });
  print(added > 0 ? `Done. New rows: ${figure(added)}.` : "Done. All of it was already there.");
}
