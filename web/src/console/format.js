import { formatInZone, formatJobTime } from "@fourways/domain/job-time";
import { DAY, MINUTE } from "@fourways/domain/time";

export { countOf, dotted } from "@fourways/mobile/design/format";

const MINUTES_IN_A_DAY = DAY / MINUTE;

export const ROLE_LABELS = { trucker: "Driver", provider: "Provider", payer: "Payer" };
export const LOCAL_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const formatLocalDate = (time) => formatInZone(time, LOCAL_ZONE, "date");
export const formatLocalTime = (time) =>
  formatJobTime(time, LOCAL_ZONE, { viewerZone: LOCAL_ZONE });

/** "24 min", "10 h" or "3 days". */
export function formatWait(minutes) {
  if (minutes < 60) return minutes < 1 ? "<1 min" : `${minutes} min`;
  if (minutes < 2 * MINUTES_IN_A_DAY) return `${Math.floor(minutes / 60)} h`;
  return `${Math.floor(minutes / MINUTES_IN_A_DAY)} days`;
}
