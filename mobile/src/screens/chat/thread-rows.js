import { formatInZone, isSameDayInZone, isYesterdayInZone } from "@fourways/domain/job-time";
import { MINUTE } from "@fourways/domain/time";

const SAME_BREATH = 3 * MINUTE;

export function dayLabel(time, now, timeZone) {
  if (isSameDayInZone(time, now, timeZone)) return "Today";
  if (isYesterdayInZone(time, now, timeZone)) return "Yesterday";
  return formatInZone(time, timeZone, "weekdayAndDay");
}

// The rows are rebuilt at each new message, and formatting a long thread's dates again is slow.
const datesByMessage = new WeakMap();

function getDate(message, timeZone) {
  if (!datesByMessage.has(message)) {
    datesByMessage.set(message, formatInZone(message.created_at, timeZone, "date"));
  }
  return datesByMessage.get(message);
}

const runsOn = (earlier, later) =>
  Boolean(earlier && later) &&
  earlier.isOwn === later.isOwn &&
  Boolean(earlier.seq) === Boolean(later.seq) &&
  !earlier.failure &&
  !earlier.isDelayed &&
  !later.failure &&
  earlier.date === later.date &&
  new Date(later.created_at) - new Date(earlier.created_at) < SAME_BREATH;

/** The thread, then what is still in the outbox, with where each day and each run of bubbles ends. */
export function threadRows({ thread, outbox, userId, timeZone }) {
  const unsent = outbox.filter(({ id }) => !thread.some((message) => message.id === id));
  const toRow = (message, isOwn) => ({ ...message, isOwn, date: getDate(message, timeZone) });
  return [
    ...thread.map((message) => toRow(message, message.sender_id === userId)),
    ...unsent.map((message) => toRow(message, true)),
  ].map((message, index, all) => ({
    ...message,
    // The first row loaded gets no heading unless it starts the thread: it would lose it, and
    // shift what is being read, when the page before arrives.
    startsDay: index === 0 ? !(message.seq > 1) : all[index - 1].date !== message.date,
    endsRun: !runsOn(message, all[index + 1]),
  }));
}
