import { MINUTE } from "@fourways/domain/time";

import { formatDay, formatWeekday, isSameDay } from "#src/design/format";

const SAME_BREATH = 3 * MINUTE;

export function dayLabel(time, now) {
  if (isSameDay(time, now)) return "Today";
  const yesterday = new Date(now).setDate(new Date(now).getDate() - 1);
  return isSameDay(time, yesterday) ? "Yesterday" : `${formatWeekday(time)}, ${formatDay(time)}`;
}

const runsOn = (earlier, later) =>
  Boolean(earlier && later) &&
  earlier.isOwn === later.isOwn &&
  Boolean(earlier.seq) === Boolean(later.seq) &&
  !earlier.failure &&
  !earlier.isDelayed &&
  !later.failure &&
  isSameDay(earlier.created_at, later.created_at) &&
  new Date(later.created_at) - new Date(earlier.created_at) < SAME_BREATH;

/** The thread, then what is still in the outbox, with where each day and each run of bubbles ends. */
export function threadRows({ thread, outbox, userId }) {
  const unsent = outbox.filter(({ id }) => !thread.some((message) => message.id === id));
  return [
    ...thread.map((message) => ({ ...message, isOwn: message.sender_id === userId })),
    ...unsent.map((message) => ({ ...message, isOwn: true })),
  ].map((message, index, all) => ({
    ...message,
    // The first row loaded gets no heading unless it starts the thread: it would lose it, and
    // shift what is being read, when the page before arrives.
    startsDay:
      index === 0 ? !(message.seq > 1) : !isSameDay(all[index - 1].created_at, message.created_at),
    endsRun: !runsOn(message, all[index + 1]),
  }));
}
