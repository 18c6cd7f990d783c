import { HOUR, MINUTE } from "@fourways/domain/time";
import { LRUCache } from "lru-cache";
import * as z from "zod";

// Days are worked out here, not in SQL: phones report older zone names, like America/Indianapolis,
// which many PostgreSQL installations lack.

const ZONE_EXAMPLE = "Use a time zone's name, like America/Chicago.";
// Every zone is a whole number of quarter hours from UTC, and less than 16 hours.
const ZONE_STEP = 15 * MINUTE;
const ZONE_REACH = 16 * HOUR;

// Creating a formatter, and bisecting a month, each take longer than the queries that they serve.
const formattersByZone = new LRUCache({
  max: 100,
  // The Swedish locale formats dates as YYYY-MM-DD.
  memoMethod: (timeZone) => new Intl.DateTimeFormat("sv-SE", { timeZone }).format,
});
const daysByZoneAndMonth = new LRUCache({
  max: 500,
  memoMethod: (key) => computeDaysOfMonth(...key.split(" ")),
});

/** Returns a function from a time to its `YYYY-MM-DD` date in `timeZone`. */
export const getDateFormatter = (timeZone) => formattersByZone.memo(timeZone);

/** Each day of a `YYYY-MM` month in `timeZone`, as `{ date, from, until }`. */
export const getDaysOfMonth = (timeZone, yearAndMonth) =>
  daysByZoneAndMonth.memo(`${timeZone} ${yearAndMonth}`);

function isTimeZone(name) {
  try {
    return Boolean(getDateFormatter(name));
  } catch {
    return false;
  }
}

const matching = (pattern, message) => z.string(message).regex(pattern, message).optional();

export const zoneInQuery = z.string(ZONE_EXAMPLE).refine(isTimeZone, ZONE_EXAMPLE).default("UTC");
export const monthInQuery = matching(
  /^2\d{3}-(0[1-9]|1[0-2])$/,
  "Use a year and month, like 2027-01.",
);
export const yearInQuery = matching(/^2\d{3}$/, "Use a year, like 2027.");

/** A day's first instant, found by bisection, since in some zones a day can have no midnight. */
function startOfDay(dateOf, year, month, day) {
  const inUtc = Date.UTC(year, month - 1, day);
  const date = new Date(inUtc).toISOString().slice(0, 10);
  let start = inUtc + ZONE_REACH;
  for (let step = ZONE_REACH; step >= ZONE_STEP; step /= 2) {
    if (dateOf(start - step) >= date) start -= step;
  }
  return new Date(start);
}

function computeDaysOfMonth(timeZone, yearAndMonth) {
  const formatDate = getDateFormatter(timeZone);
  const [year, month] = yearAndMonth.split("-").map(Number);
  const length = new Date(Date.UTC(year, month, 0)).getUTCDate() + 1;
  const starts = Array.from({ length }, (_, index) =>
    startOfDay(formatDate, year, month, index + 1),
  );
  return starts
    .slice(0, -1)
    .map((from, index) => ({ date: formatDate(from), from, until: starts[index + 1] }));
}

export const spanOfDays = (days) => ({ from: days[0].from, until: days.at(-1).until });

export const spanOfYear = (dateOf, year) => ({
  from: startOfDay(dateOf, year, 1, 1),
  until: startOfDay(dateOf, year + 1, 1, 1),
});
