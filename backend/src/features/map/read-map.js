import { createRequire } from "node:module";

import { feature } from "topojson-client";
import * as z from "zod";

import { sql } from "#src/platform/database";

// The widest view, in degrees of longitude, that still shows each thing.
const SHOWN_UP_TO = { counties: 14, exits: 0.3, street: 0.8, state: 3, us: 14, interstate: 360 };

let atlas;

function areasOf(topology, name) {
  return feature(topology, topology.objects[name]).features.map(({ id, geometry }) => {
    const rings = geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat();
    const [lngs, lats] = [0, 1].map((axis) => rings.flat().map((pair) => pair[axis]));
    const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
    return { rings, shade: id % 5, west, east, south: Math.min(...lats), north: Math.max(...lats) };
  });
}

function readAtlas() {
  const topology = createRequire(import.meta.url)("us-atlas/counties-10m.json");
  return { counties: areasOf(topology, "counties"), states: areasOf(topology, "states") };
}

const overlaps = (a) => (b) =>
  a.west < b.east && b.west < a.east && a.south < b.north && b.south < a.north;

function findPlaces(db, { west, south, east, north }, shown) {
  const view = sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
  const list = (rows) => sql`(select coalesce(json_agg(found), '[]') from (${rows}) found)`;
  return db.first(sql`
    select
      ${list(sql`
        select name, population, array[spot[0], spot[1]] as point from towns
        where is_landmark and spot <@ ${view} order by population desc, name limit 150`)} as towns,
      ${list(sql`
        select name, kind, line from road_pieces where bounds && ${view} and kind = any(${shown})
        union all
        select street, 'street', line from address_ranges
        where bounds && ${view} and 'street' = any(${shown})
        limit 6000`)} as roads,
      ${list(sql`
        select number, array[avg(spot[0]), avg(spot[1])] as point from highway_exits
        where spot <@ ${view} and 'exits' = any(${shown}) group by highway, number`)} as exits`);
}

const BOUNDS_FORMAT = "Give the bounds in degrees, as west,south,east,north.";
// A map's view can extend past the poles and the antimeridian.
const DEGREES = /^-?\d{1,3}(\.\d{1,20})?$/;

export const boundsSchema = z
  .string(BOUNDS_FORMAT)
  .transform((text) => text.split(","))
  .refine((parts) => parts.length === 4 && parts.every((part) => DEGREES.test(part)), BOUNDS_FORMAT)
  .transform((parts) => parts.map(Number));

/** What a map draws within the bounds. A wider view gets less detail. */
export async function readMap(db, [west, south, east, north]) {
  const view = { west, south, east, north };
  const span = Math.max(Math.abs(east - west), Math.abs(north - south) / 2);
  const shown = Object.keys(SHOWN_UP_TO).filter((layer) => span <= SHOWN_UP_TO[layer]);

  atlas ??= readAtlas();
  const states = atlas.states.filter(overlaps(view));
  const hasCounties = shown.includes("counties");
  return {
    areas: hasCounties ? atlas.counties.filter(overlaps(view)) : states,
    borders: hasCounties ? states.flatMap((state) => state.rings) : [],
    ...(await findPlaces(db, view, shown)),
  };
}
