import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import { open } from "shapefile";

import { boundsOf } from "../lines.js";
import { readRouteName } from "../text/highways.js";
import { nameIn, pairOnTheMap } from "./cells.js";

// Short pieces have tight boxes, so that a lookup reads only the bit of road that is near.
const SEGMENTS_IN_A_PIECE = 12;

function piecesOf(line) {
  const count = Math.ceil((line.length - 1) / SEGMENTS_IN_A_PIECE);
  return Array.from({ length: count }, (_, index) =>
    line.slice(index * SEGMENTS_IN_A_PIECE, (index + 1) * SEGMENTS_IN_A_PIECE + 1),
  );
}

/** The pieces of one TIGER feature. A road with no name can describe nothing, and has none. */
export function roadRows({ properties, geometry }) {
  if (properties?.FULLNAME === undefined)
    throw new Error("it has no FULLNAME. Use a TIGER roads file.");
  if (!properties.FULLNAME || !geometry) return [];
  if (!geometry.type.endsWith("LineString")) {
    throw new Error(`it is a ${geometry.type}, not a line. Use a TIGER roads file.`);
  }

  const name = nameIn("FULLNAME", properties.FULLNAME);
  const road = readRouteName(name) ?? { name, kind: "street" };
  const lines = geometry.type === "LineString" ? [geometry.coordinates] : geometry.coordinates;
  return lines
    .flatMap((line) => piecesOf(line.map(pairOnTheMap)))
    .map((line) => ({ ...road, line, bounds: boundsOf(line) }));
}

/** The reader takes a file that stops early for a whole one, so its size is held to its header. */
async function assertWhole(file, sizeInHeader) {
  const header = await buffer(createReadStream(file, { end: 31 }));
  if (header.length < 32 || (await stat(file)).size < sizeInHeader(header)) {
    throw new Error(`the ${file.slice(-4)} file is cut short or damaged. Download it again.`);
  }
}

/** Streams a shapefile in the way that readCsv does a CSV file. */
export async function* readRoads(file) {
  if (!file.endsWith(".shp")) throw new Error("give the .shp file, unzipped beside its .dbf.");
  const names = file.replace(/shp$/, "dbf");
  await assertWhole(file, (header) => 2 * header.readUInt32BE(24));
  await assertWhole(
    names,
    (header) => header.readUInt16LE(8) + header.readUInt32LE(4) * header.readUInt16LE(10),
  );

  const source = await open(file, names, { encoding: "utf-8" });
  for (let number = 1; ; number++) {
    const { done, value } = await source.read();
    if (done) return;
    yield { at: `record ${number}`, read: () => roadRows(value) };
  }
}
