import { DAY } from "./time.js";

// A job's times are written in the time zone of its place, wherever the reader is.

const STYLES = {
  clock: { hour: "numeric", minute: "2-digit" },
  clockWithZone: { hour: "numeric", minute: "2-digit", timeZoneName: "short" },
  weekday: { weekday: "short" },
  weekdayAndDay: { weekday: "short", month: "short", day: "numeric" },
  day: { month: "short", day: "numeric" },
  date: { month: "short", day: "numeric", year: "numeric" },
};

// Creating a formatter takes about a hundred times as long as using one.
const formatters = new Map();

/** `time` in `timeZone`, in one of STYLES. */
export function formatInZone(time, timeZone, style) {
  const key = `${timeZone} ${style}`;
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat("en-US", { ...STYLES[style], timeZone }));
  }
  // The narrow space that some platforms put before AM and PM is in neither Barlow nor GSM-7.
  return formatters.get(key).format(new Date(time)).replace(/\s/g, " ");
}

export const isSameDayInZone = (first, second, timeZone) =>
  formatInZone(first, timeZone, "date") === formatInZone(second, timeZone, "date");

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

/** Compares weekdays, since a day on which the clocks change is not 24 hours long. */
export function isYesterdayInZone(time, now, timeZone) {
  const getWeekdayIndex = (day) => WEEKDAYS.indexOf(formatInZone(day, timeZone, "weekday"));
  const isRecent = Math.abs(new Date(now) - new Date(time)) < 3 * DAY;
  return isRecent && (getWeekdayIndex(time) + 1) % WEEKDAYS.length === getWeekdayIndex(now);
}

/** The zone's abbreviation at `time`, like "CST", or null where a clock in `viewerZone` reads the same. */
export function getZoneLabel(time, timeZone, viewerZone) {
  const clock = formatInZone(time, timeZone, "clock");
  if (viewerZone && formatInZone(time, viewerZone, "clock") === clock) return null;
  return formatInZone(time, timeZone, "clockWithZone").split(" ").at(-1);
}

/** "10:58 PM CST", or "10:58 PM" where a clock in `viewerZone` reads the same. */
export function formatJobClock(time, timeZone, { viewerZone } = {}) {
  const clock = formatInZone(time, timeZone, "clock");
  const zoneLabel = getZoneLabel(time, timeZone, viewerZone);
  return zoneLabel ? `${clock} ${zoneLabel}` : clock;
}

/**
 * As `formatJobClock` on the day of `now`, "Fri 8:00 AM CST" on a later day, and
 * "Jan 5, 2:41 AM CST" on an earlier one or when `now` is omitted.
 */
export function formatJobTime(time, timeZone, { now, viewerZone } = {}) {
  const clock = formatJobClock(time, timeZone, { viewerZone });
  if (now && isSameDayInZone(time, now, timeZone)) return clock;
  if (now && new Date(time) > new Date(now)) {
    return `${formatInZone(time, timeZone, "weekday")} ${clock}`;
  }
  return `${formatInZone(time, timeZone, "day")}, ${clock}`;
}
