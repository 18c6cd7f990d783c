import { formatMinutes, MINUTE, SECOND } from "./time.js";

const LIVE_DURATION = 2 * MINUTE;
const AGE_STEP_SECONDS = 10;

const getAge = (position, now) => new Date(now) - new Date(position.recorded_at);

export const isPositionLive = (position, now) => getAge(position, now) <= LIVE_DURATION;

/** The more recent of two positions, either of which can be null. */
export function pickNewerPosition(first, second) {
  if (!first || !second) return first ?? second;
  return new Date(second.recorded_at) >= new Date(first.recorded_at) ? second : first;
}

/** "Just now", "20 sec ago", "1 min ago", and "Last seen 6 min ago" once it is no longer live. */
export function describePositionAge(position, now) {
  const age = getAge(position, now);
  const minutes = `${formatMinutes(Math.floor(age / MINUTE))} ago`;
  if (!isPositionLive(position, now)) return `Last seen ${minutes}`;
  if (age >= MINUTE) return minutes;
  const seconds = Math.floor(age / SECOND / AGE_STEP_SECONDS) * AGE_STEP_SECONDS;
  return seconds > 0 ? `${seconds} sec ago` : "Just now";
}
