import { QUOTING_WINDOW } from "./limits.js";
import { after, hasPassed, MINUTE } from "./time.js";

export const MAIN_PATH = ["open", "assigned", "en_route", "on_site", "completed", "paid"];
export const STATUSES = [...MAIN_PATH, "cancelled", "expired"];
export const RUNNING_STATUSES = ["assigned", "en_route", "on_site"];
const FINAL_STATUSES = ["paid", "cancelled", "expired"];

export const STATUS_LABELS = {
  open: "Open",
  assigned: "Assigned",
  en_route: "En route",
  on_site: "On site",
  completed: "Completed",
  paid: "Paid",
  cancelled: "Cancelled",
  expired: "Expired",
};

/**
 * Every way in which a request's status can change, and the permission that it takes. endings.js
 * adds the conditions and the cost of those by which a party ends it.
 */
export const TRANSITIONS = {
  accept: { permission: "book", from: ["open"], to: "assigned" },
  depart: { permission: "work", from: ["assigned"], to: "en_route" },
  arrive: { permission: "work", from: ["en_route"], to: "on_site" },
  complete: { permission: "work", from: ["on_site"], to: "completed" },
  settle: { permission: "automate", from: ["completed"], to: "paid" },
  expire: { permission: "automate", from: ["open"], to: "expired" },
  cancel: { permission: "cancel", from: ["open", "assigned"], to: "cancelled" },
  call_off: { permission: "cancel", from: ["en_route", "on_site"], to: "cancelled" },
  no_show: { permission: "cancel", from: RUNNING_STATUSES, to: "cancelled" },
  truck_gone: { permission: "work", from: ["on_site"], to: "cancelled" },
  cannot_repair: { permission: "work", from: ["on_site"], to: "cancelled" },
  back_out: { permission: "work", from: RUNNING_STATUSES, to: "cancelled" },
  operator_cancel: { permission: "override", from: ["open", ...RUNNING_STATUSES], to: "cancelled" },
  operator_complete: { permission: "override", from: RUNNING_STATUSES, to: "completed" },
};

const PROVIDER_STEPS = ["depart", "arrive", "complete"];
export const STEP_STATUSES = PROVIDER_STEPS.map((action) => TRANSITIONS[action].to);

export const isRunning = (status) => RUNNING_STATUSES.includes(status);
export const isAwaitingArrival = (status) => ["assigned", "en_route"].includes(status);
export const isEnded = (status) => FINAL_STATUSES.includes(status);

export const canTake = (action, request) => TRANSITIONS[action].from.includes(request.status);

/** The provider's step that leads to `status`. */
export const stepTo = (status) => PROVIDER_STEPS.find((step) => TRANSITIONS[step].to === status);

/** The provider's step that leaves `status`, if there is one. */
export const stepFrom = (status) =>
  PROVIDER_STEPS.find((step) => TRANSITIONS[step].from.includes(status));

export const getAcceptedQuote = ({ quotes, accepted_quote_id }) =>
  quotes.find((quote) => quote.id === accepted_quote_id);

export const expiryOf = (urgency, createdAt) => after(createdAt, QUOTING_WINDOW[urgency]);

export function promisedArrival(request, quote, assignedAt) {
  const byEta = after(assignedAt, quote.eta_minutes * MINUTE);
  const isScheduledLater = request.scheduled_for && hasPassed(byEta, request.scheduled_for);
  return isScheduledLater ? new Date(request.scheduled_for) : byEta;
}

/** The request as it stands at `now`: expiry holds from its instant, not from the next sweep. */
export function asOf(request, now) {
  if (!canTake("expire", request) || !hasPassed(request.expires_at, now)) return request;
  const status = TRANSITIONS.expire.to;
  return {
    ...request,
    status,
    ending: "expire",
    ended_at: request.expires_at,
    updated_at: request.expires_at,
    version: request.version + 1,
    timeline: request.timeline?.concat({ status, at: request.expires_at }),
    quotes: request.quotes?.map((quote) =>
      quote.status === "pending" ? { ...quote, status: "expired" } : quote,
    ),
  };
}
