import { LRUCache } from "lru-cache";
import { DateTime, IANAZone } from "luxon";
import * as z from "zod";

// Days are computed here, not in SQL: phones report older zone names, like America/Indianapolis,
// which many PostgreSQL installations lack.

const ZONE_EXAMPLE = "Use a time zone's name, like America/Chicago.";

// Each of these computations takes longer than the queries that it serves.
const validityByZone = new LRUCache({ max: 500, memoMethod: (zone) => IANAZone.isValidZone(zone) });
const daysByZoneAndMonth = new LRUCache({
  max: 500,
  memoMethod: (key) => computeDaysOfMonth(...key.split(" ")),
});

function computeDaysOfMonth(zone, yearAndMonth) {
  const { year, month, daysInMonth } = DateTime.fromISO(yearAndMonth);
  return Array.from({ length: daysInMonth }, (_, index) => {
    const start = DateTime.fromObject({ year, month, day: index + 1 }, { zone });
    const end = start.plus({ days: 1 }).startOf("day");
    return { date: start.toISODate(), from: start.toJSDate(), until: end.toJSDate() };
  });
}

/** The `YYYY-MM-DD` date of `time` in `zone`. */
export const formatDate = (time, zone) => DateTime.fromJSDate(time, { zone }).toISODate();

/** Each day of a `YYYY-MM` month in `zone`, as `{ date, from, until }`. */
export const getDaysOfMonth = (zone, yearAndMonth) =>
  daysByZoneAndMonth.memo(`${zone} ${yearAndMonth}`);

export function getMonthRange(zone, yearAndMonth) {
  const days = getDaysOfMonth(zone, yearAndMonth);
  return { from: days[0].from, until: days.at(-1).until };
}

export const getYearRange = (zone, year) => ({
  from: getMonthRange(zone, `${year}-01`).from,
  until: getMonthRange(zone, `${year}-12`).until,
});

const createPatternSchema = (pattern, message) =>
  z.string(message).regex(pattern, message).optional();

export const zoneInQuery = z
  .string(ZONE_EXAMPLE)
  // Luxon keeps a formatter for each spelling of a name, with no limit.
  .toLowerCase()
  .refine((zone) => validityByZone.memo(zone), ZONE_EXAMPLE)
  .default("UTC");
export const monthInQuery = createPatternSchema(
  /^2\d{3}-(0[1-9]|1[0-2])$/,
  "Use a year and month, like 2027-01.",
);
export const yearInQuery = createPatternSchema(/^2\d{3}$/, "Use a year, like 2027.");
