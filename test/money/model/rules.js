// The money rules, written again with none of the server's code, for one request with two quotes.
// The model knows how everything must come out in the end, however long the processor takes.

import {
  addCapture,
  closeOverdueDisputes,
  getNet,
  openDispute,
  RUNNING,
  runPayout,
  SETTLEMENT_RULES,
  sumCents,
} from "./settlement-rules.js";

const OK = 200;
const REFUSED = 402;
const CONFLICT = 409;
const NOT_CHARGED = 504;

const EXPIRES_AT_MINUTE = 120;
const NO_SHOW_AFTER_MINUTES = 45 + 30;
const EARLY_EXPIRY_MINUTES = 2 * 24 * 60;
const ON_SITE_MINUTES = 15;
const MAX_PROVIDER_ENDING_FEE = 25_000;

export const newModel = (quotes, quirks) => ({
  quirks,
  status: "open",
  minute: 0,
  card: "visa",
  quotes: quotes.map((quote) => ({
    ...quote,
    callout: Math.min(quote.callout, quote.price),
    isPending: true,
  })),
  winner: null,
  assignedAtMinute: null,
  proposals: [],
  holds: [],
  captures: [],
  debts: [],
  refunded: 0,
  waived: 0,
  disputes: [],
});

function tryHold({ card }, cents, { fault, bank }) {
  if (fault?.on === "holding" || card === "timeout") return NOT_CHARGED;
  if (cents === 1300 || card === "noFunds") return REFUSED;
  return card === "bankCheck" && bank !== "approve" ? REFUSED : OK;
}

function placeHold(model, cents, action) {
  const outcome = tryHold(model, cents, action);
  const { card } = model;
  if (outcome === OK) model.holds.push({ cents, card, isDoomed: card === "captureFails" });
  return outcome;
}

function finish(model, status, charges) {
  for (const { cents, isDoomed } of charges.filter((charge) => charge.cents > 0)) {
    if (isDoomed) model.debts.push({ cents });
    else addCapture(model, cents);
  }
  Object.assign(model, { status, holds: [], proposals: [] });
  return OK;
}

function completeJob(model, finalCents = Infinity) {
  if (model.absentSinceMinute !== undefined) openDispute(model, { isAutomatic: true });
  const charges = model.holds.map((hold, index) => ({
    ...hold,
    cents: Math.min(hold.cents, finalCents - sumCents(model.holds.slice(0, index))),
  }));
  return finish(model, "completed", charges);
}

function authorizeWork(model) {
  Object.assign(model, { isAuthorized: true, isVerified: true, absentSinceMinute: undefined });
}

/** What ending the job for `reason` costs the trucker, or null if it is refused. */
function getEndingFee(model, reason) {
  const { status, minute, winner } = model;
  const lateAtMinute = model.assignedAtMinute + NO_SHOW_AFTER_MINUTES;
  const isAbsent = status !== "on_site" || minute >= model.absentSinceMinute + ON_SITE_MINUTES;
  const isNoShow = isAbsent && !model.isVerified && minute >= lateAtMinute;

  if (!RUNNING.includes(status)) return status === "open" && !reason ? 0 : null;
  if (reason === "backed_out") return 0;
  if (reason === "no_show") return isNoShow ? 0 : null;
  if (reason) {
    if (status !== "on_site") return null;
    const hasEarnedFee = model.isVerified && model.arrivedAtMinute < lateAtMinute;
    return hasEarnedFee ? Math.min(winner.callout, MAX_PROVIDER_ENDING_FEE) : 0;
  }
  const isInWindow = isAbsent || minute < model.arrivedAtMinute + ON_SITE_MINUTES;
  if (model.isAuthorized || !isInWindow) return null;
  return status === "assigned" || isNoShow ? 0 : winner.callout;
}

/** Each action changes the model, and returns the HTTP status that the server must answer with. */
export const RULES = {
  ...SETTLEMENT_RULES,

  chooseCard(model, { card }) {
    model.card = card;
    return OK;
  },

  wait(model, { minutes }) {
    model.minute += minutes;
    if (model.status === "open" && model.minute >= EXPIRES_AT_MINUTE) model.status = "expired";
    if (model.quirks.has("early_expiry") && minutes > EARLY_EXPIRY_MINUTES) RULES.lapseHolds(model);
    closeOverdueDisputes(model);
    runPayout(model);
    return OK;
  },

  lapseHolds(model) {
    // Each is renewed, unless its bank wants the cardholder.
    for (const hold of model.holds) hold.isDoomed ||= hold.card === "bankCheck";
    return OK;
  },

  withdraw(model, { quote }) {
    if (model.status === "open") model.quotes[quote].isPending = false;
    return model.quotes[quote].isPending ? CONFLICT : OK;
  },

  accept(model, action) {
    const quote = model.quotes[action.quote];
    if (model.winner === quote && model.status !== "cancelled") return OK;
    if (model.status !== "open" || !quote.isPending) return CONFLICT;

    const outcome = placeHold(model, quote.price, action);
    if (outcome === OK) {
      Object.assign(model, { status: "assigned", winner: quote, assignedAtMinute: model.minute });
    }
    return outcome;
  },

  step(model, { status, isAtPin, finalCents }) {
    if (!model.winner) return 404;
    if (status === model.status) return OK;
    const previous = { en_route: "assigned", on_site: "en_route", completed: "on_site" }[status];
    if (model.status !== previous) return CONFLICT;
    if (status === "completed") return completeJob(model, finalCents);
    model.status = status;
    if (status === "on_site")
      Object.assign(model, { arrivedAtMinute: model.minute, isVerified: isAtPin });
    return OK;
  },

  answerArrival(model, { isPresent }) {
    if (isPresent ? model.isAuthorized : model.absentSinceMinute !== undefined) return OK;
    if (model.status !== "on_site" || model.isAuthorized) return CONFLICT;
    if (isPresent) authorizeWork(model);
    else model.absentSinceMinute = model.minute;
    return OK;
  },

  propose(model, { cents }) {
    if (!model.winner) return 404;
    if (model.status !== "on_site") return CONFLICT;
    model.proposals.push(cents);
    return OK;
  },

  approve(model, action) {
    if (model.proposals.length === 0) return OK;
    const outcome = placeHold(model, model.proposals[0], action);
    if (outcome !== OK) return outcome;
    model.proposals.shift();
    authorizeWork(model);
    return OK;
  },

  decline(model) {
    model.proposals.shift();
    return OK;
  },

  end(model, { reason }) {
    if (reason && reason !== "no_show" && !model.winner) return 404;
    if (model.status === "cancelled") return model.reason === reason ? OK : CONFLICT;

    const cents = getEndingFee(model, reason);
    if (cents === null) return CONFLICT;
    model.reason = reason;
    return finish(model, "cancelled", [{ ...model.holds[0], cents }]);
  },

  payAgain(model, action) {
    if (model.debts.length === 0) return model.captures.length > 0 ? OK : CONFLICT;

    const outcome = tryHold(model, sumCents(model.debts), action);
    if (outcome !== OK) return outcome;
    const isResultLate = action.fault || model.quirks.has("late_results");
    if (model.card === "captureFails") return isResultLate ? OK : REFUSED;
    for (const { cents } of model.debts.splice(0)) addCapture(model, cents);
    return OK;
  },

  deleteAccount(model, { role }) {
    if (role === "trucker" && model.status === "open") model.status = "cancelled";
    return OK;
  },
};

export const endState = (model) => ({
  status:
    model.status === "completed" && model.debts.length + model.waived === 0 ? "paid" : model.status,
  captured_cents: sumCents(model.captures) + model.refunded,
  due_cents: sumCents(model.debts),
  refunded_cents: model.refunded,
  waived_cents: model.waived,
  paid_out_cents: sumCents(model.captures, (capture) => getNet(capture.paidOutCents)),
});
