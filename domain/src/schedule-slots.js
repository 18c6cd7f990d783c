import { formatInZone } from "./job-time.js";
import { MAX_SCHEDULE_AHEAD } from "./limits.js";
import { MINUTE } from "./time.js";

const SLOT_DURATION = 30 * MINUTE;
// Time to finish the form, so that the slot is still ahead when it is sent.
const MARGIN = 15 * MINUTE;

/**
 * Each half hour for which a request can be scheduled, as `{ time, date, clock, meridiem }` in
 * `timeZone`. Slots are instants, so an hour that the clocks skip has none and one that they repeat
 * has two sets, which are marked `isAmbiguous`.
 */
export function listScheduleSlots(now, timeZone) {
  const firstIndex = Math.ceil((now + MARGIN) / SLOT_DURATION);
  const lastIndex = Math.floor((now + MAX_SCHEDULE_AHEAD - MARGIN) / SLOT_DURATION);
  const slots = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const time = new Date((firstIndex + offset) * SLOT_DURATION).toISOString();
    const [clock, meridiem] = formatInZone(time, timeZone, "clock").split(" ");
    return { time, date: formatInZone(time, timeZone, "date"), clock, meridiem };
  });

  return slots.map((slot, index) => {
    const slotsAnHourAway = [slots[index - 2], slots[index + 2]];
    return { ...slot, isAmbiguous: slotsAnHourAway.some((other) => other?.clock === slot.clock) };
  });
}
