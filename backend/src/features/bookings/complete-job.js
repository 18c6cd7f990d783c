import { sumOf } from "@fourways/domain/earnings";
import { allocateFinalAmount, describeFinalAmountLimit } from "@fourways/domain/final-amount";
import { formatMoney } from "@fourways/domain/money";

import { openNobodyCameDispute } from "#src/features/disputes/report-problem";
import { alertText } from "#src/features/notifications/alert-text";
import { prepareNotification } from "#src/features/notifications/notify-users";
import { publishNotifications } from "#src/features/notifications/push-notification";
import { findCharged } from "#src/features/payments/payment-sql";
import { transitionPayment, transitionRequestPayments } from "#src/features/payments/payment-state";
import { transitionRequest } from "#src/features/requests/request-state";
import { conflict, invalid } from "#src/platform/errors";

import { closeApprovals, lowerHold } from "./complete-sql.js";

/**
 * Completes a locked job, for the approved total or a lower `finalAmountCents`. Returns the payments
 * to settle once the transaction has committed.
 */
export async function completeJob(tx, actor, request, action, { finalAmountCents, position } = {}) {
  if (["completed", "paid"].includes(request.status)) {
    return resumeCompletion(tx, request, finalAmountCents);
  }

  const { holds, lapsed_extra_count } = await closeApprovals(tx.db, request.id);
  const approvedCents = sumOf(holds, "amount_cents");
  const totalCents = finalAmountCents ?? approvedCents;
  const final_amount_cents = totalCents < approvedCents ? totalCents : null;
  const content = describeCompletion(request, totalCents, approvedCents);
  const notification = prepareNotification(tx, request, request.trucker_id, content);
  await transitionRequest(tx, actor, request, action, {
    position,
    final_amount_cents,
    ctes: notification.ctes,
  });
  if (totalCents > approvedCents) {
    throw invalid({ final_amount_cents: describeFinalAmountLimit(approvedCents) });
  }

  const voiding = await lowerHolds(tx, holds, totalCents);
  const capturing = await transitionRequestPayments(tx, request, "capturing");
  const abandoned =
    lapsed_extra_count > 0 ? await transitionRequestPayments(tx, request, "abandoned") : [];

  publishNotifications(tx, notification);
  if (action === "complete" && request.absence_reported_at) {
    await openNobodyCameDispute(tx, request);
  }
  return [...capturing, ...voiding, ...abandoned];
}

function describeCompletion(request, totalCents, approvedCents) {
  const comparison =
    totalCents < approvedCents
      ? `${formatMoney(approvedCents - totalCents)} less than you approved`
      : "as you approved";
  return {
    title: "Job complete",
    body: `${request.service_label} came to ${formatMoney(totalCents)}, ${comparison}.`,
    alert: alertText`Job complete. The charge is ${{ cents: totalCents }}. If something is wrong, report a problem.`,
  };
}

/** Lowers `holds` to add up to `totalCents`. Returns those of which nothing is left to capture. */
async function lowerHolds(tx, holds, totalCents) {
  const heldCents = holds.map((hold) => hold.amount_cents);
  const shares = allocateFinalAmount(heldCents, totalCents);
  const voiding = [];
  for (const [index, hold] of holds.entries()) {
    if (shares[index] === 0) voiding.push(await transitionPayment(tx, hold, "voiding"));
    else if (shares[index] < hold.amount_cents) await lowerHold(tx.db, hold.id, shares[index]);
  }
  return voiding;
}

async function resumeCompletion({ db }, request, finalAmountCents) {
  const charged = await findCharged(db, request.id);
  const chargedCents = sumOf(charged, "amount_cents");
  if ((finalAmountCents ?? chargedCents) !== chargedCents) {
    throw conflict(
      "wrong_status",
      `This job was already completed for ${formatMoney(chargedCents)}.`,
    );
  }
  return charged.filter(({ state }) => state === "capturing");
}
