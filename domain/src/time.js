export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Times arrive as Dates on the server and as ISO strings on the phone; these take either.
export const after = (time, milliseconds) => new Date(new Date(time).getTime() + milliseconds);
export const hasPassed = (time, now) => new Date(time) <= new Date(now);

/** "35 min", "2 h" or "1 h 56 min". */
export function formatMinutes(minutes) {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}
