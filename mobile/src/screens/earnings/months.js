import { monthOf } from "@fourways/domain/earnings";

// The server names days "YYYY-MM-DD" and months "YYYY-MM", which parse as midnight in UTC.
const formatter = (options) => {
  const intl = new Intl.DateTimeFormat("en-US", { ...options, timeZone: "UTC" });
  return (dayOrMonth) => intl.format(new Date(`${dayOrMonth}-01`.slice(0, 10)));
};

/** "January" */
export const monthName = formatter({ month: "long" });
/** "Jan" */
export const shortMonthName = formatter({ month: "short" });
/** "January 2027" */
export const monthAndYear = formatter({ month: "long", year: "numeric" });
/** "Jan 7" */
export const dayName = formatter({ month: "short", day: "numeric" });

export const yearOf = (dayOrMonth) => dayOrMonth.slice(0, 4);

/** Every month from `last` back to `first`. */
export function monthsBack(last, first) {
  const months = [];
  for (let month = last; month >= first; month = monthBefore(month)) months.push(month);
  return months;
}

const monthBefore = (month) => monthOf(new Date(Date.parse(`${month}-01`) - 1).toISOString());
