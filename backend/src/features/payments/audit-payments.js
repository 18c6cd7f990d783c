import { setTimeout as sleep } from "node:timers/promises";

import { formatMoney } from "@fourways/domain/money";
import { SECOND } from "@fourways/domain/time";

import {
  selectPaymentsToAudit,
  selectPaymentsWithWrongFee,
  selectUnbalancedRequests,
} from "./audit-sql.js";
import { findPayment } from "./payment-sql.js";
import { askAboutCharge, UNKNOWN } from "./processor.js";

const AT_ONCE = 20;
const BEFORE_ANY_ID = "00000000-0000-0000-0000-000000000000";
const SECOND_LOOK_AFTER = SECOND;

const NO_HOLD = ["voided", "expired", "declined", "not_found"];

/** What the processor may say of a payment at rest. In any other state it is between two steps. */
const AGREEING_ANSWERS = {
  awaiting_bank: ["requires_action", "pending", "authorized", ...NO_HOLD],
  declined: NO_HOLD,
  abandoned: ["requires_action", ...NO_HOLD],
  authorized: ["authorized"],
  voided: NO_HOLD,
  uncollected: NO_HOLD,
  replaced: NO_HOLD,
  captured: ["captured"],
  refunded: ["captured"],
};

const nameOf = (payment) => `Payment ${payment.id} of request ${payment.request_id}`;

/**
 * Compares our payments with the processor's charges, with their requests and with the earnings.
 * Resolves to how many were `checked`, and a sentence for each of the `problems`. Changes nothing.
 */
export async function auditPayments(context, since = new Date(0)) {
  const { checked, suspects } = await findSuspects(context, since);
  const unbalanced = await selectUnbalancedRequests(context.db, since);
  const wrongFees = await selectPaymentsWithWrongFee(context.db, since);
  return {
    checked,
    problems: [
      ...(await confirmSuspects(context, suspects)),
      ...unbalanced.map(describeImbalance),
      ...wrongFees.map(
        (payment) => `${nameOf(payment)} differs in its fee from its earnings entry.`,
      ),
    ],
  };
}

async function findSuspects(context, since) {
  const suspects = [];
  let checked = 0;
  let page = [];
  do {
    page = await selectPaymentsToAudit(
      context.db,
      since,
      page.at(-1)?.id ?? BEFORE_ANY_ID,
      AT_ONCE,
    );
    checked += page.length;
    await Promise.all(
      page.map(async (payment) => {
        const problem = disagreement(payment, await askAboutCharge(context, "lookup", payment));
        if (problem) suspects.push({ payment, problem });
      }),
    );
  } while (page.length === AT_ONCE);
  return { checked, suspects };
}

// On a live system, a payment that has moved on a moment later was only caught between two steps.
async function confirmSuspects({ db }, suspects) {
  if (suspects.length > 0) await sleep(SECOND_LOOK_AFTER);
  const problems = [];
  for (const { payment, problem } of suspects) {
    const { state } = await findPayment(db, payment.id);
    if (state === payment.state) problems.push(`${nameOf(payment)} ${problem}.`);
  }
  return problems;
}

function disagreement({ state, amount_cents, updated_at }, charge) {
  if (!AGREEING_ANSWERS[state]) return `has been stuck ${state} since ${updated_at.toISOString()}`;
  if (charge === UNKNOWN) return "could not be checked, because the processor did not answer";
  if (!AGREEING_ANSWERS[state].includes(charge.state)) {
    return `is ${state} here, but ${charge.state} at the processor`;
  }
  const captured = charge.state === "captured" ? charge.capturedCents : null;
  if ((captured ?? amount_cents) === amount_cents) return null;
  return `is for ${formatMoney(amount_cents)}, but the processor captured ${formatMoney(captured)}`;
}

const describeImbalance = ({ id, status, approved, held, charged, collected }) =>
  `Request ${id} is ${status} with ${formatMoney(approved)} approved, but ${formatMoney(held)} ` +
  `held, ${formatMoney(charged)} charged and ${formatMoney(collected)} collected.`;
