import { squeezeAt } from "./flat-map.js";
import { formatCoordinates, milesBetween } from "./geo.js";
import { capitalize } from "./service-types/words.js";

/** From the most exact answer that the geocoder gives to the least. */
export const PRECISIONS = ["address", "exit", "street", "highway", "town", "zip"];

export const COMPASS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const IN_TOWN_MILES = 0.5;

const ROAD_POSITIONS = {
  shoulder: "On the shoulder",
  ramp: "On a ramp",
  lot: "In a lot",
  lane: "In a lane",
};

// An optional spot, then the locality, which holds the town.
const ADDRESS = /^(?:(.+), )?((?:[\d.]+ mi [NSEW]{1,2} of )?([^,]+, [A-Z]{2})(?: \d{5})?)$/;
const HIGHWAY =
  /^((?:I-|US-|State \w+ )\d\S*(?: [A-Z]\w+)*)( (?:(?:near |between )?exits?|mile) \d.*)?$/;
const MILE_WORD = /\b(?:m[mp]|mile|marker)/i;

const includesText = (text, part) =>
  Boolean(part) && text.toLowerCase().includes(part.toLowerCase());

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

export const townLabel = ({ name, state }) => `${name}, ${state}`;

/** "2.3 mi N of Walcott, IA", or just the town from close to its center. */
export function relativeToTown(point, town) {
  const miles = milesBetween(town, point);
  if (miles < IN_TOWN_MILES) return townLabel(town);

  const east = (point.lng - town.lng) * squeezeAt(town.lat);
  const eighths = Math.round((Math.atan2(east, point.lat - town.lat) * 4) / Math.PI);
  return `${miles.toFixed(miles < 9.95 ? 1 : 0)} mi ${COMPASS.at(eighths)} of ${townLabel(town)}`;
}

/**
 * A request's place in a dispatcher's words:
 *
 *   headline   "I-80 westbound near exit 284"
 *   detail     "On the shoulder · 2.3 mi N of Walcott, IA", or "" with nothing to add
 *   short      "I-80 W, Walcott, IA"
 */
export function describePlace({ address, answers, lat, lng, location_approximate }) {
  const words = address || (lat == null ? "Pinned spot" : formatCoordinates({ lat, lng }));
  const [, spot, locality = words, town = words] = words.match(ADDRESS) ?? [];
  const [, spotHighway, locator = ""] = spot?.match(HIGHWAY) ?? [];
  const { highway = spotHighway, direction, road_position } = answers ?? {};

  const headlineHighway = spot ? spotHighway : highway;
  const headline = headlineHighway
    ? joined(" ", headlineHighway, !includesText(locator, direction) && direction) + locator
    : (spot ?? words);

  return {
    headline,
    detail: joined(
      " · ",
      location_approximate && "Approximate",
      highway && !includesText(headline, highway.match(/\d+/)?.[0] ?? highway) && highway,
      direction && !includesText(headline, direction) && capitalize(direction),
      ROAD_POSITIONS[road_position],
      describeMile(answers?.mile_marker, headline),
      headline !== words && locality,
    ),
    short: joined(
      ", ",
      highway && joined(" ", spotHighway ?? highway, direction?.[0].toUpperCase()),
      town,
    ),
  };
}

/** Nothing if `headline` already gives the mile. A `mile` that is no number stays as typed. */
function describeMile(mile, headline) {
  if (typeof mile !== "number") return mile;
  return !(MILE_WORD.test(headline) && headline.includes(mile)) && `Mile ${mile}`;
}
