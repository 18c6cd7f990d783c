import { writeFileSync } from "node:fs";

const POLYLINE = 3;
const NAME_BYTES = 40;

function shapeRecord({ line }, index) {
  const record = Buffer.alloc(56 + 16 * line.length);
  record.writeInt32BE(index + 1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(POLYLINE, 8);
  record.writeInt32LE(1, 44);
  record.writeInt32LE(line.length, 48);
  line.flat().forEach((degrees, at) => record.writeDoubleLE(degrees, 56 + 8 * at));
  return record;
}

/** Writes `[{ name, line: [[lng, lat], …] }]` as `file` (a .shp) and the .dbf beside it. */
export function writeShapefile(file, roads, nameField = "FULLNAME") {
  const shapes = Buffer.concat([Buffer.alloc(100), ...roads.map(shapeRecord)]);
  shapes.writeInt32BE(9994, 0);
  shapes.writeInt32BE(shapes.length / 2, 24);
  shapes.writeInt32LE(POLYLINE, 32);
  writeFileSync(file, shapes);

  const header = Buffer.alloc(65);
  header.writeUInt32LE(roads.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + NAME_BYTES, 10);
  header.write(nameField, 32);
  header.write("C", 43);
  header.writeUInt8(NAME_BYTES, 48);
  header.write("\r", 64);
  const names = roads.map(({ name }) => ` ${name.padEnd(NAME_BYTES)}`).join("");
  writeFileSync(file.replace(/shp$/, "dbf"), Buffer.concat([header, Buffer.from(names)]));
  return file;
}
