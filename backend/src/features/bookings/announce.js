import { notify } from "#src/features/notifications/notify";
import { getPartyIds } from "#src/features/requests/request-state";

/** Has both parties' apps fetch a request again, when its money changed and its status did not. */
export function announceChange({ events }, request) {
  const { id: request_id, status } = request;
  events.publish(getPartyIds(request), { type: "status", request_id, status });
}

/** Sends `news`, a `{ title, body, urgent? }` about a request, to each of `userIds`. */
export const tell = (tx, request, userIds, news) =>
  notify(tx, { to: userIds, type: "status_changed", requestId: request.id, ...news });

/** Names a job to a provider, who may have several. */
export const nameOfJob = (request) => `${request.service_label} at ${request.address}`;

export const authorsOf = (quotes) => quotes.map((quote) => quote.provider_id);
