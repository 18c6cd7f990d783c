import { setTimeout as sleep } from "node:timers/promises";

import { formatMoney } from "@fourways/domain/money";
import { SECOND } from "@fourways/domain/time";

import { findLedgerPayment } from "#src/features/payments/ledger-sql";
import { hasSameLedger } from "#src/features/payments/payment-state";
import {
  askAboutCharge,
  isRefundedInFull,
  isReleased,
  UNKNOWN,
} from "#src/features/payments/processor";
import { forEachRow } from "#src/platform/batches";

import {
  selectPaymentsToAudit,
  selectPaymentsWithWrongFee,
  selectUnbalancedRequests,
} from "./payments-sql.js";

const LOOKUP_CONCURRENCY = 20;
const CONFIRMATION_DELAY = SECOND;

const NO_HOLD = ["voided", "expired", "declined", "not_found"];

/** What the processor may say of a payment at rest. In any other state it is between two steps. */
const EXPECTED_CHARGE_STATES = {
  awaiting_bank: ["requires_action", "pending", "authorized", ...NO_HOLD],
  declined: NO_HOLD,
  abandoned: ["requires_action", ...NO_HOLD],
  authorized: ["authorized"],
  voided: NO_HOLD,
  uncollected: NO_HOLD,
  replaced: NO_HOLD,
  captured: ["captured"],
  refunded: ["captured", "declined"],
};

const describePayment = (payment) => `Payment ${payment.id} of request ${payment.request_id}`;

/**
 * Compares our payments with the processor's charges, with their requests and with the earnings.
 * Resolves to how many were `checked`, and a sentence for each of the `problems`. Changes nothing.
 */
export async function auditPayments(context, since) {
  const { checked, mismatches } = await findMismatches(context, since);
  const unbalanced = await selectUnbalancedRequests(context.db, since);
  const wrongFees = await selectPaymentsWithWrongFee(context.db, since);
  return {
    checked,
    problems: [
      ...(await confirmMismatches(context, mismatches)),
      ...unbalanced.map(describeImbalance),
      ...wrongFees.map(
        (payment) => `${describePayment(payment)} differs in its fee from its earnings entry.`,
      ),
    ],
  };
}

async function findMismatches(context, since) {
  const mismatches = [];
  let checked = 0;
  await forEachRow(
    (page) => selectPaymentsToAudit(context.db, since, page),
    async (payment) => {
      const problem = describeMismatch(payment, await askAboutCharge(context, "lookup", payment));
      if (problem) mismatches.push({ payment, problem });
      checked++;
    },
    LOOKUP_CONCURRENCY,
  );
  return { checked, mismatches };
}

// On a live system, a payment that changes within CONFIRMATION_DELAY was only read mid-operation.
async function confirmMismatches({ db }, mismatches) {
  if (mismatches.length > 0) await sleep(CONFIRMATION_DELAY);
  const problems = [];
  for (const { payment, problem } of mismatches) {
    const current = await findLedgerPayment(db, payment.id);
    const hasFinished = payment.check_at && !current.check_at;
    if (hasSameLedger(current, payment) && !hasFinished)
      problems.push(`${describePayment(payment)} ${problem}.`);
  }
  return problems;
}

function describeMismatch(payment, charge) {
  const { state, updated_at } = payment;
  if (!EXPECTED_CHARGE_STATES[state])
    return `has been stuck ${state} since ${updated_at.toISOString()}`;
  if (charge === UNKNOWN) return "could not be checked, because the processor did not answer";
  if (state === "voided" && isRefundedInFull(charge)) return null;
  // Both parties know of a hold that could not be renewed.
  if (state === "authorized" && payment.renewal_failed_at && isReleased(charge)) return null;
  if (!EXPECTED_CHARGE_STATES[state].includes(charge.state)) {
    return `is ${state} here, but ${charge.state} at the processor`;
  }
  return charge.state === "captured" ? describeAmountMismatch(payment, charge) : null;
}

/** An amount that the processor omits is not compared. */
function describeAmountMismatch(payment, { capturedCents, refundedCents, chargebackCents }) {
  const { amount_cents, min_refunded_cents, max_refunded_cents, chargeback_cents } = payment;
  if (capturedCents !== amount_cents) {
    return `is for ${formatMoney(amount_cents)}, but the processor captured ${formatMoney(capturedCents)}`;
  }
  if ((chargebackCents ?? chargeback_cents) !== chargeback_cents) {
    return `has ${formatMoney(chargeback_cents)} charged back here, but ${formatMoney(chargebackCents)} at the processor`;
  }

  const refunded = refundedCents ?? min_refunded_cents;
  if (refunded >= min_refunded_cents && refunded <= max_refunded_cents) return null;
  return `has ${formatMoney(min_refunded_cents)} refunded here, but ${formatMoney(refunded)} at the processor`;
}

const describeImbalance = ({ id, status, approved, held, charged, collected }) =>
  `Request ${id} is ${status} with ${formatMoney(approved)} approved, but ${formatMoney(held)} ` +
  `held, ${formatMoney(charged)} charged and ${formatMoney(collected)} collected.`;
