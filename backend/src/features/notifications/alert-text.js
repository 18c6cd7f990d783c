import { DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { formatJobTime } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { FINDING_KINDS } from "@fourways/domain/money-findings";
import { formatMinutes } from "@fourways/domain/time";
import { DateTime } from "luxon";

import { formatSubject } from "./compose-alert.js";

class AlertText {
  constructor(text) {
    this.text = text;
  }
}

function formatValue(value) {
  if (value instanceof AlertText) return value.text;
  if (typeof value === "number") return String(value);
  if (typeof value?.cents === "number") return formatMoney(value.cents);
  if (typeof value?.minutes === "number") return formatMinutes(value.minutes);
  if (value?.date) return DateTime.fromISO(value.date, { locale: "en-US" }).toFormat("LLL d, yyyy");
  if (value?.time && value.zone) return formatJobTime(value.time, value.zone);
  if (value?.disputeReason) return DISPUTE_REASON_LABELS[value.disputeReason].toLowerCase();
  if (value?.findingKind) return FINDING_KINDS[value.findingKind].label;
  if (value?.request) return formatSubject(value.request);
  throw new TypeError(
    `alertText takes a number, { cents }, { minutes }, { date }, { time, zone }, { disputeReason }, { findingKind }, { request } or an alertText. Got: ${typeof value}.`,
  );
}

/** The template tag of an alert. It refuses string values, so that no user's text can get in. */
export const alertText = (strings, ...values) =>
  new AlertText(String.raw({ raw: strings }, ...values.map(formatValue)));

export function unwrapAlertText(alert) {
  if (alert instanceof AlertText) return alert.text;
  throw new TypeError(`alert must come from alertText. Got: ${typeof alert}.`);
}
