import { CHAT_STAYS_OPEN } from "./limits.js";
import { after, hasPassed } from "./time.js";

/** Null while the job runs or has an open dispute. */
export const chatClosesAt = ({ ended_at, disputed }) =>
  ended_at && !disputed ? after(ended_at, CHAT_STAYS_OPEN) : null;

/** "unopened" until a provider is assigned, then "open", and "closed" a day after the job ends. */
export function chatState(request, now) {
  if (!request.provider_id) return "unopened";
  if (request.party_deleted) return "closed";
  const closesAt = chatClosesAt(request);
  return closesAt && hasPassed(closesAt, now) ? "closed" : "open";
}

/** Why a chat whose state is not "open" takes no messages. */
export function explainNoChat({ provider_id, party_deleted }) {
  if (!provider_id) return "Chat opens once a provider is assigned.";
  if (party_deleted) return "This chat closed when the other account was deleted.";
  return "This chat closed a day after the job ended.";
}
