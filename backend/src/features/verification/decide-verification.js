import { toCalendarDate } from "@fourways/domain/calendar-date";
import { after, DAY } from "@fourways/domain/time";
import { getExpiryProblem, getLapseTime, RENEWAL_WINDOW } from "@fourways/domain/verification";

import { lockUser } from "#src/features/accounts/account-sql";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { transact } from "#src/platform/context";
import { conflict, invalid, notFound } from "#src/platform/errors";

import { notifyOfVerification } from "./notify-of-verification.js";
import {
  clearVerifiedUntil,
  selectVerification,
  updateDecision,
  updateVerifiedUntil,
} from "./verification-sql.js";

// For a provider whose papers the operator saw outside the app.
const DEFAULT_TERM = 365 * DAY;

async function lockVerification({ db }, providerId, expectedId) {
  const verification =
    (await lockUser(db, providerId)) && (await selectVerification(db, providerId));
  if (!verification) throw notFound("provider");
  if (expectedId && expectedId !== verification.submission?.id) {
    throw conflict("verification_changed", "The shop has changed its details. Check them again.");
  }
  return verification;
}

export const approveVerification = (context, actor, providerId, decision) =>
  transact(context, async (tx) => {
    const now = tx.clock.now();
    const verification = await lockVerification(tx, providerId, decision.verification_id);
    const { submission, verified_until } = verification;
    const expiresOn =
      decision.expires_on ??
      submission?.insurance_expires_on ??
      toCalendarDate(after(now, DEFAULT_TERM));
    const problem = getExpiryProblem(expiresOn, now);
    if (problem) throw invalid({ expires_on: problem });

    const lapseTime = getLapseTime(expiresOn);
    const isRetry =
      submission?.status !== "pending" && verified_until?.getTime() === lapseTime.getTime();
    if (isRetry) return;

    await updateDecision(tx.db, providerId, { status: "approved" }, now);
    await updateVerifiedUntil(tx.db, providerId, lapseTime, after(lapseTime, -RENEWAL_WINDOW));
    await notifyOfVerification(tx, providerId, {
      title: "You're verified",
      body: "Your quotes now say so, and you see the exact spot on every lead.",
    });
    await logOperatorAction(tx, actor, "approve_verification", {
      userId: providerId,
      reason: decision.reason,
    });
  });

/** Also ends a current verification. The provider reads `reason`. */
export const rejectVerification = (context, actor, providerId, { verification_id, reason }) =>
  transact(context, async (tx) => {
    const { submission } = await lockVerification(tx, providerId, verification_id);
    const isRetry = submission?.status === "rejected" && submission.rejection_reason === reason;
    if (isRetry) return;

    await updateDecision(tx.db, providerId, { status: "rejected", reason }, tx.clock.now());
    await clearVerifiedUntil(tx.db, providerId);
    await notifyOfVerification(tx, providerId, { title: "We couldn't verify you", body: reason });
    await logOperatorAction(tx, actor, "reject_verification", { userId: providerId, reason });
  });
