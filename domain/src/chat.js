import { CHAT_STAYS_OPEN } from "./limits.js";
import { after, hasPassed } from "./time.js";

export const chatClosesAt = ({ ended_at }) => ended_at && after(ended_at, CHAT_STAYS_OPEN);

/** "unopened" until a provider is assigned, then "open", and "closed" a day after the job ends. */
export function chatState(request, now) {
  if (!request.provider_id) return "unopened";
  return request.ended_at && hasPassed(chatClosesAt(request), now) ? "closed" : "open";
}

export const WHY_NO_CHAT = {
  unopened: "Chat opens once a provider is assigned.",
  closed: "This chat closed a day after the job ended.",
};
