// The model's rules for what follows a capture: held earnings, refunds, disputes and payouts.

const OK = 200;
const CONFLICT = 409;

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

export const RUNNING = ["assigned", "en_route", "on_site"];

export const sumCents = (items, getCents = (item) => item.cents) =>
  items.reduce((sum, item) => sum + getCents(item), 0);

export const getNet = (cents) => cents - Math.round(cents / 10);
const getUnpaidNet = (capture) => getNet(capture.cents) - getNet(capture.paidOutCents);
const listOpenDisputes = (model) => model.disputes.filter((dispute) => dispute.isOpen);

/** A capture's `cents` fall with each refund. `paidOutCents` is what they were at its last payout. */
export function addCapture(model, cents) {
  const holdMinutes = model.isAuthorized ? 2 * DAY_MINUTES : 7 * DAY_MINUTES;
  model.captures.push({ cents, paidOutCents: 0, availableAtMinute: model.minute + holdMinutes });
  model.capturedAtMinute = model.minute;
}

export function openDispute(model, fields) {
  model.disputes.push({ ...fields, isOpen: true, deadline: model.minute + 72 * HOUR_MINUTES });
}

function answerDispute(model, dispute) {
  if (dispute.isAnswered) return;
  Object.assign(dispute, { isAnswered: true, deadline: model.minute + 14 * DAY_MINUTES });
}

function closeDisputes(disputes) {
  for (const dispute of disputes) dispute.isOpen = false;
}

function isPayable(model, capture) {
  if (getUnpaidNet(capture) < 0) return true;
  return model.minute >= capture.availableAtMinute && listOpenDisputes(model).length === 0;
}

/** The captures after a refund of `cents`, which takes from the newest first. */
function deductRefund(captures, cents) {
  return captures.map((capture, index) => {
    const remainingCents = Math.max(cents - sumCents(captures.slice(index + 1)), 0);
    return { ...capture, cents: Math.max(capture.cents - remainingCents, 0) };
  });
}

function applyRefund(model, cents) {
  model.captures = deductRefund(model.captures, cents);
  model.refunded += cents;
}

export function closeOverdueDisputes(model) {
  const overdue = listOpenDisputes(model).filter(({ deadline }) => model.minute >= deadline);
  if (overdue.every((dispute) => dispute.isAnswered)) return closeDisputes(overdue);

  if (RUNNING.includes(model.status)) {
    Object.assign(model, { status: "cancelled", reason: "unanswered", holds: [], proposals: [] });
  }
  model.waived += sumCents(model.debts.splice(0));
  const frozenCents = sumCents(model.captures, (capture) => capture.cents - capture.paidOutCents);
  applyRefund(model, Math.max(frozenCents, 0));
  closeDisputes(model.disputes);
}

export function runPayout(model) {
  const payable = model.captures.filter((capture) => isPayable(model, capture));
  if (sumCents(payable, getUnpaidNet) <= 0) return;
  for (const capture of payable) capture.paidOutCents = capture.cents;
}

export const SETTLEMENT_RULES = {
  refund(model, { share }) {
    const cents = Math.floor(sumCents(model.captures) * share);
    if (cents === 0) return OK;

    const balance = sumCents(model.captures, getUnpaidNet);
    const cost = balance - sumCents(deductRefund(model.captures, cents), getUnpaidNet);
    const payable = model.captures.filter((capture) => isPayable(model, capture));
    const debt = Math.max(-sumCents(payable, getUnpaidNet), 0);
    if (cost > balance + debt) return CONFLICT;

    applyRefund(model, cents);
    for (const dispute of listOpenDisputes(model)) answerDispute(model, dispute);
    if (sumCents([...model.captures, ...model.debts]) === 0) closeDisputes(model.disputes);
    return OK;
  },

  report(model) {
    const isInWindow =
      model.status === "on_site" ||
      (model.status === "completed" && model.debts.length > 0) ||
      model.minute < model.capturedAtMinute + 30 * DAY_MINUTES;
    if (!isInWindow || model.disputes.some((dispute) => !dispute.isAutomatic)) return CONFLICT;
    openDispute(model);
    return OK;
  },

  respond(model) {
    for (const dispute of listOpenDisputes(model).slice(0, 1)) answerDispute(model, dispute);
    return OK;
  },

  withdrawReport(model) {
    closeDisputes(listOpenDisputes(model).slice(0, 1));
    return OK;
  },

  resolve(model, { share }) {
    if (listOpenDisputes(model).length === 0 || RUNNING.includes(model.status)) return CONFLICT;
    applyRefund(model, Math.floor(sumCents(model.captures) * share));
    closeDisputes(model.disputes);
    return OK;
  },
};
