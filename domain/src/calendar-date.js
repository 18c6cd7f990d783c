// A calendar date is an ISO string with no time or zone, like "2028-03-31".

const MONTH_NAMES = [
  ...["January", "February", "March", "April", "May", "June", "July"],
  ...["August", "September", "October", "November", "December"],
];

// Each matches text that `normalize` has reduced to words. Numeric dates are in US order.
const SPELLINGS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]+) (?<day>\d{1,2})$/,
  /^(?<month>\d{1,2}|[a-z]+) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
  /^(?<day>\d{1,2}) (?<month>[a-z]+) (?<year>\d{2}|\d{4})$/,
  /^(?<year>20\d{2})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<month>\d{2})(?<day>\d{2})(?<year>\d{4})$/,
];

const normalize = (typed) =>
  (
    typed
      .normalize("NFKC")
      .toLowerCase()
      .match(/\d+|[a-z]+/g) ?? []
  )
    .filter((word) => !["st", "nd", "rd", "th", "of"].includes(word))
    .join(" ");

function parseMonth(word) {
  if (/^\d/.test(word)) return Number(word);
  const isMatch = (name) => word.length >= 3 && name.toLowerCase().startsWith(word);
  return MONTH_NAMES.findIndex(isMatch) + 1;
}

/** The calendar date of `time` in UTC. */
export const toCalendarDate = (time) => new Date(time).toISOString().slice(0, 10);

/** Reads a date as people type it. Returns `{ date }`, or `{ problem }` in the user's words. */
export function parseCalendarDate(typed) {
  const text = normalize(typed);
  const parts = SPELLINGS.map((spelling) => text.match(spelling)).find(Boolean)?.groups;
  if (!parts) return { problem: "Enter the month, day and year, like 3/31/2028." };

  const year = Number(parts.year.padStart(4, "20"));
  let [month, day] = [parseMonth(parts.month), Number(parts.day)];
  // 31/3/2028 can only be day first.
  if (month > 12) [month, day] = [day, month];

  const time = new Date(Date.UTC(year, month - 1, day));
  if (time.getUTCMonth() !== month - 1 || time.getUTCDate() !== day) {
    return { problem: "There is no such date. Check the month and the day." };
  }
  return { date: toCalendarDate(time) };
}

/** "Mar 31, 2028". */
export function formatCalendarDate(date) {
  const [year, month, day] = date.split("-").map(Number);
  return `${MONTH_NAMES[month - 1].slice(0, 3)} ${day}, ${year}`;
}
