import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

/** The photo store port, on a volume that every server shares. */
export async function openDiskStore(directory) {
  await mkdir(directory, { recursive: true });
  const fileOf = (key) => path.join(directory, key);
  return {
    put: (key, bytes) => writeFile(fileOf(key), bytes),
    get: (key) => readFile(fileOf(key)),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
