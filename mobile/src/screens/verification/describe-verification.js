import { formatCalendarDate } from "@fourways/domain/calendar-date";
import { getExpiryDate } from "@fourways/domain/verification";

import { formatDay } from "#src/design/format";

const formatExpiry = (verifiedUntil) => formatCalendarDate(getExpiryDate(verifiedUntil));

const DESCRIBERS = {
  none: () => ({
    icon: "badge-check",
    iconTone: "success",
    title: "Show Verified on your quotes",
    caption: "And see the exact spot on every lead",
  }),
  pending: ({ submission, verified_until }) => ({
    icon: "hourglass",
    iconTone: "amber",
    title: "In review",
    caption: verified_until
      ? `You stay verified through ${formatExpiry(verified_until)}`
      : `Sent ${formatDay(submission.submitted_at)}. We'll tell you when it's checked.`,
  }),
  verified: ({ verified_until }) => ({
    icon: "badge-check",
    iconTone: "success",
    title: "Verified",
    caption: `Through ${formatExpiry(verified_until)}`,
  }),
  rejected: ({ submission }) => ({
    icon: "circle-x",
    iconTone: "danger",
    title: "We couldn't verify you",
    caption: submission.rejection_reason,
  }),
  lapsed: () => ({
    icon: "circle-alert",
    iconTone: "amber",
    title: "No longer verified",
    caption: "Your insurance expired, or your name or address changed. Send your details again.",
  }),
};

/** The props of a Summary of the provider's verification. */
export const describeVerification = (verification) => DESCRIBERS[verification.status](verification);
