import { formatCalendarDate } from "@fourways/domain/calendar-date";
import { getExpiryDate, isVerifiedAt } from "@fourways/domain/verification";

import { alertText } from "#src/features/notifications/alert-text";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { notifyOfVerification } from "./notify-of-verification.js";
import {
  clearVerifiedUntil,
  lockDueNotice,
  selectDueNotices,
  updateVerifiedUntil,
} from "./verification-sql.js";

/** Reminds each provider whose verification is about to lapse, and ends those that have. */
export const lapseVerifications = (context) =>
  sweepRows(
    context,
    (page) => selectDueNotices(context.db, context.clock.now(), page),
    ({ id }) => transact(context, (tx) => sendDueNotice(tx, id)),
  );

async function sendDueNotice(tx, providerId) {
  const now = tx.clock.now();
  const profile = await lockDueNotice(tx.db, providerId, now);
  if (!profile) return;

  if (isVerifiedAt(profile, now)) {
    const date = getExpiryDate(profile.verified_until);
    await updateVerifiedUntil(tx.db, providerId, profile.verified_until, profile.verified_until);
    await notifyOfVerification(tx, providerId, {
      title: `Verified ends after ${formatCalendarDate(date)}`,
      body: "Send your new insurance certificate to keep it.",
      alert: alertText`Verified ends after ${{ date }}. Send your new insurance certificate.`,
    });
  } else {
    await clearVerifiedUntil(tx.db, providerId);
    await notifyOfVerification(tx, providerId, {
      title: "You're no longer verified",
      body: "Your insurance has expired. Send the new certificate to get verified again.",
      alert: alertText`You are no longer verified. Send your new insurance certificate.`,
    });
  }
}
