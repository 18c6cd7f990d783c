import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, statSync, truncateSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, afterEach, test } from "node:test";

import { importPlaces } from "@fourways/backend/features/places/imports/import-places";
import { deletePlaces } from "@fourways/backend/features/places/imports/import-sql";
import { inRepo } from "@fourways/dev/expo";

import { worldForFile } from "#test/support/api-world";
import { writeShapefile } from "#test/support/place-files";

const world = await worldForFile();
const person = await world.newcomer();
const folder = mkdtempSync(path.join(os.tmpdir(), "fourways-places-"));
after(() => rmSync(folder, { recursive: true }));
afterEach(() =>
  Promise.all(["roads", "exits", "addresses"].map((kind) => deletePlaces(world.db, kind))),
);

const NOTHING_NEW = "Done. All of it was already there.";
const EXITS_HEADER = "state,interstate,exit,lat,lon";
const EXITS = `${EXITS_HEADER}\nIA,80,284,41.616,-90.78\n`;
const RANGES_HEADER = "from;to;interpolation;street;city;state;postcode;geometry";
const LINE = "LINESTRING(-72.62 42.07,-72.61 42.07)";
const RANGES = `${RANGES_HEADER}\n1199;1101;odd;Peña Rd;Hampden;MA;01001;${LINE}\n`;

const eastWest = (name, lat) => ({
  name,
  line: [
    [-90.9, lat],
    [-90.7, lat],
  ],
});
const shapefile = (...rest) => writeShapefile(path.join(folder, "roads.shp"), ...rest);

function csv(content) {
  const file = path.join(folder, "places.csv");
  writeFileSync(file, content);
  return file;
}

async function load(kind, file, options) {
  const printed = [];
  await importPlaces(world.context, {
    kind,
    files: [file],
    print: (line) => printed.push(line),
    ...options,
  });
  return printed;
}

const search = async (query) => (await person.post("/geocode", { query })).items;
const addressAt = async (lat, lng) => (await person.get(`/reverse?lat=${lat}&lng=${lng}`)).address;

test("roads and exits sharpen the answer, and the interstate wins where routes run together", async () => {
  assert.equal(await addressAt(41.6165, -90.783), "2.3 mi N of Walcott, IA");

  const together = [
    eastWest("US Hwy 6", 41.6165),
    eastWest("I- 80 Bus", 41.6165),
    eastWest("I- 80", 41.616),
  ];
  await load("roads", shapefile([...together, eastWest("W US Hwy 30", 41.6), eastWest("", 41.61)]));
  assert.equal(await addressAt(41.6165, -90.783), "I-80, 2.3 mi N of Walcott, IA");
  assert.equal(await addressAt(41.6, -90.772), "US-30, 1.1 mi N of Walcott, IA");

  await load("exits", csv(EXITS));
  assert.equal(await addressAt(41.6165, -90.783), "I-80 near exit 284, 2.3 mi N of Walcott, IA");
});

test("a truck on the interstate is not given the address of the frontage road", async () => {
  const frontage = "1;99;odd;Frontage Rd;Scott;IA;52773;LINESTRING(-90.79 41.6165,-90.78 41.6165)";
  await load("roads", shapefile([eastWest("I- 80", 41.616)]));
  await load("addresses", csv(`${RANGES_HEADER}\n${frontage}`));

  assert.match(await addressAt(41.6163, -90.785), /^I-80, /);
  assert.equal(await addressAt(41.6166, -90.7899), "1 Frontage Rd, Walcott, IA 52773");
});

test("OpenInterstate's exits have no state, and some have two numbers or none", async () => {
  const row = (exit, lon) => `x,1,I-80,east,0,${exit},,41.616,${lon},"{""coordinates"":[0,0]}"`;
  const header =
    "exit_id,corridor_id,interstate_name,direction_code,sequence_index,exit_number,exit_name,lat,lon,geometry_geojson";

  const [report] = await load(
    "exits",
    csv([header, row("157A;158", -92), row("11A-B", -93), row("", -94)].join("\n")),
  );

  assert.match(report, /read 3, and left out 1 /);
  assert.match((await search("i80 exit 158 iowa"))[0].address, /^I-80 exit 157A\/158, /);
  assert.equal((await search("I-80 exit 11B"))[0].lng, -93);
  assert.deepEqual(await search("i80 exit 158 ohio"), []);
});

test("an exit_ref column is read, and its exit 10-11-12 is no date", async () => {
  await load("exits", csv("state,interstate,exit_ref,lat,lon\nIA,80,10-11-12,41.616,-90.78\n"));
  assert.match((await search("I-80 exit 11"))[0].address, /^I-80 exit 10-11-12, /);
});

test("a county file with only a header does not roll back the other counties", async () => {
  const emptyFile = path.join(folder, "empty.csv");
  writeFileSync(emptyFile, `${RANGES_HEADER}\n`);

  await load("addresses", null, { files: [emptyFile, csv(RANGES)] });

  assert.equal((await search("1101 Peña Rd 01001"))[0].precision, "address");
});

test("the console reports which of roads and exits are loaded", async () => {
  await load("exits", csv(EXITS));
  const operator = await world.operator();

  const { has_roads, has_exits } = await operator.get("/console/api/today");

  assert.deepEqual([has_roads, has_exits], [false, true]);
});

test("a descending range counts its houses from the right end, and a nameless one is left out", async () => {
  await load("addresses", csv(`${RANGES}2;98;even;;Hampden;MA;;${LINE}`));

  const [house] = await search("1197 Pena Road, Agawam, MA");

  assert.deepEqual([house.address, house.lng], ["1197 Peña Rd, Agawam, MA 01001", -72.6197]);
  assert.equal(await addressAt(house.lat, house.lng), house.address);
});

test("an address range with no ZIP takes its locality from the nearest town", async () => {
  const range = "1;99;odd;Depot Rd;Scott;IA;;LINESTRING(-90.775 41.585,-90.77 41.585)";
  await load("addresses", csv(`${RANGES_HEADER}\n${range}`));

  const [match] = await search("51 Depot Rd, Walcott, IA");

  assert.equal(match.address, "51 Depot Rd, Walcott, IA");
});

test("a file imported again, or as a spreadsheet saves it, adds nothing", async () => {
  const withCommas = `${RANGES_HEADER.replaceAll(";", ",")}\r\n"1,199",1101.00,Odd,Peña Rd,,ma,1001,"${LINE}"\r\n`;
  const resaved = {
    exits: [
      EXITS,
      `\ufeffIowa exits,,,,\r\n,,,,\r\n${EXITS.replaceAll("\n", "\r\n")},,,,\r\n`,
      'sep=;\n"Lon";"Lat";"Exit";"Interstate";"State"\n-90,78;41,616000;284,0; I-80 ;Iowa',
      Buffer.from(`\ufeff${EXITS.replaceAll(",", "\t")}`, "utf16le"),
    ],
    addresses: [RANGES, withCommas],
  };

  for (const [kind, versions] of Object.entries(resaved)) {
    assert.equal((await load(kind, csv(versions[0]))).at(-1), "Done. New rows: 1.");
    for (const version of versions)
      assert.equal((await load(kind, csv(version))).at(-1), NOTHING_NEW);
  }
});

test("a bad file is refused with its line and cause", async () => {
  for (const [kind, content, message] of [
    [
      "exits",
      `${EXITS}IA,80,2-Jan,41.6,-90.7`,
      /line 3: exit is "2-Jan"\. A spreadsheet made a date/,
    ],
    [
      "exits",
      `${EXITS}\nIA,80,1,-90.7,41.6`,
      /line 4: latitude -90.7, longitude 41.6 is not in the US/,
    ],
    ["exits", `${EXITS}IA,80,1,41,6,-90,7`, /line 3: it has more cells than the header/],
    ["exits", `${EXITS}IA,80,1,41.6`, /line 3: lon is empty/],
    ["exits", `${EXITS}XX,80,1,41.6,-90.7`, /line 3: state is "XX"/],
    ["exits", "state,interstate,exit,lat\n", /no header row has these columns: lon or/],
    ["exits", `${EXITS}IA,80,2.84E+02,41.6,-90.7`, /line 3: .* Scientific notation/],
    ["exits", EXITS_HEADER, /holds no exits/],
    ["addresses", RANGES.slice(0, -8), /line 2: geometry is "LINESTRING/],
    ["addresses", RANGES.replace("odd", "both"), /line 2: interpolation is "both"/],
    ["addresses", Buffer.from(RANGES, "latin1"), /line 2: street is .* Save the file as UTF-8/],
  ]) {
    await assert.rejects(load(kind, csv(content)), { message });
  }
});

test("a shapefile that is cut short, projected or not TIGER's is refused", async () => {
  const road = eastWest("I- 80", 41.616);
  const inMeters = {
    name: "I- 80",
    line: [
      [684_000, 4_609_000],
      [685_000, 4_609_000],
    ],
  };
  await assert.rejects(load("roads", shapefile([road, inMeters])), /record 2: .* not in the US/);
  await assert.rejects(load("roads", shapefile([road], "NAME")), /record 1: it has no FULLNAME/);

  const file = shapefile([road, road]);
  truncateSync(file, statSync(file).size - 88);
  await assert.rejects(load("roads", file), /\.shp file is cut short/);
});

test("an import shows progress and is all or nothing, even as it replaces", async () => {
  await load("exits", csv(EXITS));
  const many = `${EXITS_HEADER}\n${"IA,80,290,41.604,-90.677\n".repeat(10_000)}`;
  const counts = async () => [(await search("exit 284")).length, (await search("exit 290")).length];

  await assert.rejects(
    load("exits", csv(`${many}IA,80,1,north,0`), { replace: true }),
    /line 10002/,
  );
  assert.deepEqual(await counts(), [1, 0]);

  const [progress] = await load("exits", csv(many), { replace: true });
  assert.match(progress, /10,000 so far/);
  assert.deepEqual(await counts(), [0, 1]);
});

test("the operator's command imports, and fails with a message", () => {
  const admin = (...args) =>
    spawnSync(process.execPath, [inRepo("backend/src/cli.js"), "places", "import", ...args], {
      env: { ...process.env, DATABASE_URL: world.databaseUrl },
      encoding: "utf8",
    });

  const failed = admin("exits", csv(EXITS), "absent.csv");
  assert.equal(failed.status, 1);
  assert.match(failed.stderr, /absent.csv does not exist.\nNothing was imported/);
  assert.match(admin("exits", csv(EXITS)).stdout, /New rows: 1\./);
});
