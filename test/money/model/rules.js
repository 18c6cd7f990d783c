// The money rules, written again with none of the server's code, for one request with two quotes.
// The model knows how everything must come out in the end, however long the processor takes.

const OK = 200;
const REFUSED = 402;
const CONFLICT = 409;
const NOT_CHARGED = 504;

const RUNNING = ["assigned", "en_route", "on_site"];
const EXPIRES_AT_MINUTE = 120;
const NO_SHOW_AFTER_MINUTES = 45 + 30;

export const newModel = (quotes) => ({
  status: "open",
  minute: 0,
  card: "visa",
  quotes: quotes.map((quote) => ({ ...quote, isPending: true })),
  winner: null,
  assignedAtMinute: null,
  proposals: [],
  holds: [],
  captured: 0,
  due: 0,
  refunded: 0,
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
  for (const { cents, isDoomed } of charges) model[isDoomed ? "due" : "captured"] += cents;
  Object.assign(model, { status, holds: [], proposals: [] });
  return OK;
}

/** Each action changes the model, and returns the HTTP status that the server must answer with. */
export const RULES = {
  chooseCard(model, { card }) {
    model.card = card;
    return OK;
  },

  wait(model, { minutes }) {
    model.minute += minutes;
    if (model.status === "open" && model.minute >= EXPIRES_AT_MINUTE) model.status = "expired";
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

  step(model, { status }) {
    if (!model.winner) return 404;
    if (status === model.status) return OK;
    const previous = { en_route: "assigned", on_site: "en_route", completed: "on_site" }[status];
    if (model.status !== previous) return CONFLICT;
    if (status === "completed") return finish(model, status, model.holds);
    model.status = status;
    if (status === "on_site") model.arrivedAtMinute = model.minute;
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
    model.isAuthorized = true;
    return OK;
  },

  decline(model) {
    model.proposals.shift();
    return OK;
  },

  end(model, { reason }) {
    if (reason === "backed_out" && !model.winner) return 404;
    if (model.status === "cancelled") return model.reason === reason ? OK : CONFLICT;

    const isLate = model.minute >= model.assignedAtMinute + NO_SHOW_AFTER_MINUTES;
    const isNoShow = ["assigned", "en_route"].includes(model.status) && isLate;
    const hasWorkStarted =
      model.status === "on_site" &&
      (model.isAuthorized || model.minute >= model.arrivedAtMinute + 15);
    const isAllowed = reason === "no_show" ? isNoShow : ["open", ...RUNNING].includes(model.status);
    if (!isAllowed || (!reason && hasWorkStarted)) return CONFLICT;

    const owesCallout = !reason && !isNoShow && ["en_route", "on_site"].includes(model.status);
    const fees = owesCallout ? [{ ...model.holds[0], cents: model.winner.callout }] : [];
    model.reason = reason;
    return finish(model, "cancelled", fees);
  },

  payAgain(model, action) {
    if (model.due === 0) return model.captured > 0 ? OK : CONFLICT;

    const outcome = tryHold(model, model.due, action);
    if (outcome !== OK) return outcome;
    if (model.card === "captureFails") return action.fault ? OK : REFUSED;
    Object.assign(model, { captured: model.captured + model.due, due: 0 });
    return OK;
  },

  refund(model, { share }) {
    model.refunded += Math.floor((model.captured - model.refunded) * share);
    return OK;
  },
};

export const endState = (model) => ({
  status: model.status === "completed" && model.due === 0 ? "paid" : model.status,
  held_cents: model.holds.reduce((sum, { cents }) => sum + cents, 0),
  captured_cents: model.captured,
  due_cents: model.due,
  refunded_cents: model.refunded,
});
