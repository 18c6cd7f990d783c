import { CHAT_STAYS_OPEN } from "./limits.js";
import { after, hasPassed } from "./time.js";

/** Null while the job runs or has an open dispute. */
export const chatClosesAt = ({ ended_at, disputed }) =>
  ended_at && !disputed ? after(ended_at, CHAT_STAYS_OPEN) : null;

/** "unopened" until a provider is assigned, then "open", and "closed" a day after the job ends. */
export function chatState(request, now) {
  if (!request.provider_id) return "unopened";
  const closesAt = chatClosesAt(request);
  return closesAt && hasPassed(closesAt, now) ? "closed" : "open";
}

export const WHY_NO_CHAT = {
  unopened: "Chat opens once a provider is assigned.",
  closed: "This chat closed a day after the job ended.",
};
