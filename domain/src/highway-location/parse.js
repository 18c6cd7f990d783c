import { COMPASS } from "../address.js";
import { findNamedRoad, findNumberedRoutes } from "./routes.js";

const DIRECTIONS = { n: "northbound", s: "southbound", e: "eastbound", w: "westbound" };

const EXIT_WORD = String.raw`(?:exits?|ext?\.?|x)[ #:-]*(?:(?:no|number)\.? ?)?`;
const MILE_WORD = String.raw`(?:m\.?[mp]\.?|mile ?(?:markers?|posts?)?|markers?)[ #:-]*`;
const MILE_NUMBER = String.raw`(\d{1,3}(?:\.\d+)?)`;
const RANGE_SEPARATOR = " ?(?:and|&|to|-|/) ?";
const COMPASS_POINT = "(?:north|south)?[ -]?(?:east|west)|north|south|[ns]?[ew]|[ns]";

const createPattern = (source) => new RegExp(source, "i");

const OFFSET = createPattern(
  String.raw`(?:\b(\d{1,2}(?:\.\d+)?|half a|1/2|an?|one) ?(?:miles?|mi\.?) |\bjust )` +
    String.raw`(?:(${COMPASS_POINT})(?= of\b| from\b| ?,| ?$)|(past|after|beyond|before|from)\b)`,
);
const EXIT_RANGE = createPattern(
  String.raw`\b(?:between|btwn?) ${EXIT_WORD}(\d{1,4})[a-z]?${RANGE_SEPARATOR}(?:${EXIT_WORD})?(\d{1,4})[a-z]?\b`,
);
const MILE_RANGE = createPattern(
  String.raw`\b(?:between|btwn?) ${MILE_WORD}${MILE_NUMBER}${RANGE_SEPARATOR}(?:${MILE_WORD})?${MILE_NUMBER}`,
);
const EXITS = [
  String.raw`\b${EXIT_WORD}(\d{1,4})(?:-?([a-z])\b| ([a-d])(?= ?,| ?$))?(?:[/-]\w+)*(?!\d)`,
  String.raw`\b(\d{1,3})([a-z])? exit\b`,
].map(createPattern);
const MILES = [
  String.raw`\b${MILE_WORD}${MILE_NUMBER}(?!\d)`,
  String.raw`\b${MILE_NUMBER} ?(?:m[mp]|(?:mile ?)?marker|mile ?post|yard ?stick)\b`,
].map(createPattern);
const DIRECTION =
  /\b(?:([nsew])(?:orth|outh|ast|est)[ -]?bound|([nsew])\/?b|(?:heading|headed|going) ([nsew])(?:orth|outh|ast|est))\b/i;
// Beside a route, "west" is the way of travel, unless it starts a name such as West Branch.
const BARE_DIRECTIONS = [
  /\|[ ,]*([nsew])(?:orth|outh|ast|est)?\b(?= ?(?:[|,@]|$|(?!va)[a-z]{2}$|(?:at|near|by|in|past|before|after|off|on|just|about|outside)\b))/i,
  /^([nsew])(?:orth|outh|ast|est)? (?:on )?(?=\|)/i,
];

/** Replaces each recognized part of a text with as many "|", so that the other parts keep their indexes. */
function createScanner(text) {
  const scanner = {
    rest: text,
    remove({ start, end }) {
      scanner.rest =
        scanner.rest.slice(0, start) + "|".repeat(end - start) + scanner.rest.slice(end);
    },
    /** Removes and returns the match of the first of `patterns` that has one. */
    take(...patterns) {
      const match = patterns.map((pattern) => scanner.rest.match(pattern)).find(Boolean);
      if (match) scanner.remove({ start: match.index, end: match.index + match[0].length });
      return match;
    },
  };
  return scanner;
}

/** Radians from north, for a compass point in any spelling. */
const getBearing = (compassPoint) =>
  (COMPASS.indexOf(compassPoint.replace(/orth|outh|ast|est|bound|[ -]/gi, "").toUpperCase()) *
    Math.PI) /
  4;

function toOffset([, amount = "0", compassPoint, relation], direction) {
  const miles = Number.isNaN(Number(amount)) ? (/^[h1]/i.test(amount) ? 0.5 : 1) : Number(amount);
  if (compassPoint) return { miles, bearing: getBearing(compassPoint) };
  if (!direction || /from/i.test(relation)) return { miles, bearing: null };
  return { miles, bearing: getBearing(direction) + (/before/i.test(relation) ? Math.PI : 0) };
}

function takeMile(scanner) {
  const range = scanner.take(MILE_RANGE);
  if (range) return (Number(range[1]) + Number(range[2])) / 2;
  const match = scanner.take(...MILES);
  return match ? Number(match[1]) : null;
}

/**
 * Parses a location as a driver on a highway gives it. Each part is null if the text lacks it.
 *
 *   road        see routes.js. Any other road in the text is a cross street
 *   direction   "northbound", and so on
 *   exit        `{ number, sign }`
 *   exitRange   the two exit numbers that the truck is between
 *   mile        the mile marker
 *   offset      `{ miles, bearing, isFromTown }`; with no `bearing`, the side is unknown
 *   rest        the text with each of those replaced by "|": a town, state, business or street
 */
export function parseHighwayLocation(text) {
  const scanner = createScanner(text);
  const routes = findNumberedRoutes(text);
  routes.forEach(scanner.remove);

  const offset = scanner.take(OFFSET);
  const exitRange = scanner.take(EXIT_RANGE);
  const exit = scanner.take(...EXITS);
  const mile = takeMile(scanner);
  const hasLocator = Boolean(exit || exitRange) || mile !== null;

  // "Mill Pike" alone is a street, and "NJ Turnpike exit 7" a highway.
  const namedRoad = hasLocator && findNamedRoad(scanner.rest);
  const roads = [...routes, namedRoad].filter(Boolean).sort((a, b) => a.start - b.start);
  const road = (exit && roads.findLast(({ start }) => start < exit.index)) ?? roads[0] ?? null;
  if (namedRoad) scanner.remove(namedRoad);

  const typedLetter = scanner
    .take(DIRECTION, ...BARE_DIRECTIONS)
    ?.slice(1)
    .find(Boolean);
  const direction = DIRECTIONS[(typedLetter ?? road?.directionLetter)?.toLowerCase()] ?? null;

  const afterOffset = offset && scanner.rest.slice(offset.index + offset[0].length);
  return {
    road,
    direction,
    exit: exit
      ? { number: Number(exit[1]), sign: exit[1] + (exit[2] ?? exit[3] ?? "").toUpperCase() }
      : null,
    exitRange: exitRange ? exitRange.slice(1).map(Number) : null,
    mile,
    offset: offset
      ? {
          ...toOffset(offset, direction),
          isFromTown: /^ (?:of |from )?(?!of |from |the )[a-z]/i.test(afterOffset),
        }
      : null,
    hasCrossRoad: roads.length > 1,
    rest: scanner.rest,
  };
}

/** Whether a parsed location is a spot on a highway. "1200 US Hwy 17" is a house on one. */
export function isHighwayLocation({ road, exit, exitRange, mile, rest }) {
  if (exit || exitRange) return true;
  const hasHouseNumber =
    /(?:^|, )\d+[a-z]? (?:[a-z]+\.? )?\|/i.test(rest) || (!road && /^\d+ /.test(rest));
  return !hasHouseNumber && (Boolean(road) || mile !== null);
}

/** The road answers that a typed location gives. */
export function getRoadAnswers(text) {
  const location = parseHighwayLocation(text.replace(/\s+/g, " ").trim());
  if (!isHighwayLocation(location)) return {};
  const answers = {
    highway: location.road?.label,
    direction: location.direction,
    mile_marker: location.mile,
  };
  return Object.fromEntries(Object.entries(answers).filter(([, value]) => value != null));
}
