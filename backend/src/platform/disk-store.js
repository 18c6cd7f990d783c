import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

const PRIVATE_FOLDER = { recursive: true, mode: 0o750 };

/**
 * The photo store port, on a volume that every server shares. `get` resolves to null for a key that
 * is not there, and `remove` does not mind one.
 */
export async function openDiskStore(directory) {
  await mkdir(directory, PRIVATE_FOLDER);
  // Keys are random, so their first characters spread millions of files evenly.
  const fileOf = (key) => path.join(directory, key.slice(0, 2), key);

  return {
    async put(key, bytes) {
      await mkdir(path.dirname(fileOf(key)), PRIVATE_FOLDER);
      await writeFile(fileOf(key), bytes, { flush: true, mode: 0o640 });
    },
    get: (key) =>
      readFile(fileOf(key)).catch((error) =>
        error.code === "ENOENT" ? null : Promise.reject(error),
      ),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
