import { formatJobTime } from "@fourways/domain/job-time";
import { DAY, HOUR, MINUTE } from "@fourways/domain/time";

import { currentTimeZone } from "./time-zone.js";

const createFormatter = (options) => (time) => {
  // Not cached: a DateTimeFormat keeps the time zone it was created in, and trucks cross zones.
  const intl = new Intl.DateTimeFormat("en-US", options);
  // Barlow has no glyph for the narrow space that some platforms put before AM and PM.
  return intl.format(new Date(time)).replace(/\s/g, " ");
};

/** "2:41 AM" */
export const formatClock = createFormatter({ hour: "numeric", minute: "2-digit" });
/** "Jan 7" */
export const formatDay = createFormatter({ month: "short", day: "numeric" });
/** "Fri" */
const formatWeekday = createFormatter({ weekday: "short" });
/** "Fri, Sep 10" */
export const formatWeekdayAndDay = (time) => `${formatWeekday(time)}, ${formatDay(time)}`;

const isSameDay = (a, b) => new Date(a).toDateString() === new Date(b).toDateString();

/** "2:41 AM" today, "Fri 8:00 AM" on a day to come, "Jan 5, 2:41 AM" on a day gone by. */
export function formatMoment(time, now = Date.now()) {
  if (isSameDay(time, now)) return formatClock(time);
  if (new Date(time) > now) return `${formatWeekday(time)} ${formatClock(time)}`;
  return `${formatDay(time)}, ${formatClock(time)}`;
}

/** As `formatMoment`, in the zone of `request`, which is named if the phone's clock differs. */
export const formatJobMoment = (time, request, now = Date.now()) =>
  formatJobTime(time, request.time_zone, { now, viewerZone: currentTimeZone() });

/** "just now", "4 min ago", "2 h ago", then the day. */
export function formatAge(time, now) {
  const age = now - new Date(time);
  if (age < MINUTE) return "just now";
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return age < DAY ? `${Math.floor(age / HOUR)} h ago` : formatDay(time);
}

export const formatMiles = (miles) => (miles < 1 ? "<1 mi" : `${Math.round(miles)} mi`);

/** "4.8 (31)" */
export const formatRating = ({ rating_avg, rating_count }) =>
  `${rating_avg.toFixed(1)} (${rating_count})`;

/** "1 quote", "2 quotes" */
export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

/** Joins the parts that are present: "Blowout · 295/75R22.5". */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
