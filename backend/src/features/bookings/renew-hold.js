import { after, hasPassed, HOUR, MINUTE } from "@fourways/domain/time";

import { openFinding } from "#src/features/payments/findings";
import { findDueHold, updateHoldSchedule } from "#src/features/payments/hold-sql";
import {
  getHoldExpiry,
  getNextHoldCheckTime,
  getRenewalTime,
} from "#src/features/payments/payment-schedule";
import { findUndecidedAttempt } from "#src/features/payments/payment-sql";
import { startPayment } from "#src/features/payments/payment-state";
import { askAboutCharge, isReleased } from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-access";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { ApiError } from "#src/platform/errors";

import { finishAttempt } from "./place-hold.js";
import { createRenewal, recordUnheld } from "./replace-holds.js";
import { abandonAttempt, releaseReplaced } from "./void-payment.js";

// The wait after each automatic attempt to renew one hold, and so also their number.
const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 15 * MINUTE, HOUR];

// A hold that is `voided` was released on purpose, so only its payer can place another.
const RENEWABLE_CHARGE_STATES = ["authorized", "expired"];

/** Checks that a running job's hold still stands, and renews it on the same card when it is due. */
export async function maintainHold(context, payment) {
  const charge = await askAboutCharge(context, "lookup", payment);
  const renewal = await transact(context, (tx) => reviewHold(tx, payment, charge));
  if (renewal) await finishRenewal(context, renewal);
}

/** Resolves to `{ hold, attempt }` if it started a renewal. */
async function reviewHold(tx, payment, charge) {
  const now = tx.clock.now();
  const request = await lockRequest(tx, payment.request_id);
  const stored = await findDueHold(tx.db, payment.id, now);
  if (!stored) return null;

  const hold = { ...stored, hold_expires_at: getCurrentExpiry(stored, charge, now) };
  if (await findUndecidedAttempt(tx.db, hold)) {
    await updateHoldSchedule(tx.db, hold, after(now, MINUTE));
    return null;
  }
  if (shouldRenew(hold, charge, now)) return { hold, attempt: await startRenewal(tx, hold) };

  if (charge.state === "captured") {
    const finding = { kind: "unknown_capture", ref: hold.id, amount_cents: charge.capturedCents };
    await openFinding(tx, finding, request);
  } else if (hasPassed(hold.hold_expires_at, now) || !hasAttemptsLeft(hold)) {
    await recordUnheld(tx, request, hold);
  }
  await updateHoldSchedule(tx.db, hold, getNextHoldCheckTime(hold, now));
  return null;
}

function getCurrentExpiry(hold, charge, now) {
  if (isReleased(charge)) return new Date(Math.min(hold.hold_expires_at, now));
  return charge.expiresAt ? getHoldExpiry(charge, hold.created_at) : hold.hold_expires_at;
}

const hasAttemptsLeft = (hold) => hold.renewal_count < RETRY_DELAYS.length;

function shouldRenew(hold, charge, now) {
  if (!RENEWABLE_CHARGE_STATES.includes(charge.state) || !hasAttemptsLeft(hold)) return false;
  // A card that had no room for two holds may have room once the first has expired.
  if (hold.renewal_failed_at) return charge.state === "expired";
  return hasPassed(getRenewalTime(hold), now);
}

async function startRenewal(tx, hold) {
  const retryAt = after(tx.clock.now(), RETRY_DELAYS[hold.renewal_count]);
  await updateHoldSchedule(tx.db, { ...hold, renewal_count: hold.renewal_count + 1 }, retryAt);
  const card = { method_ref: hold.method_ref, brand: hold.card_brand, last4: hold.card_last4 };
  return startPayment(tx, { ...hold, renews_id: hold.id }, card);
}

async function finishRenewal(context, { hold, attempt }) {
  const purchase = createRenewal(SYSTEM_ACTOR, hold);
  try {
    await finishAttempt(context, purchase, { attempt }, { offSession: true });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === "action_required") await abandonAttempt(context, attempt);

    const isDeclined = error.status === 402;
    if (isDeclined || hasPassed(hold.hold_expires_at, context.clock.now())) {
      await transact(context, async (tx) =>
        recordUnheld(tx, await lockRequest(tx, hold.request_id), hold),
      );
    }
    return;
  }
  await releaseReplaced(context, hold);
}
