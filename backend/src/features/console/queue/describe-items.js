import { isWaitingForCard } from "@fourways/domain/endings";
import { describePlace } from "@fourways/domain/address";
import { formatCalendarDate } from "@fourways/domain/calendar-date";
import { DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { milesBetween } from "@fourways/domain/geo";
import { formatJobTime } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { FINDING_KINDS } from "@fourways/domain/money-findings";
import { REPORT_REASONS } from "@fourways/domain/schemas/reports";
import { formatMinutes, MINUTE } from "@fourways/domain/time";

const REPORT_SUBJECT_LABELS = {
  request: "Request",
  chat: "Chat",
  comment: "Comment",
  question: "Question",
};

const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const getMinutesSince = (time, now) =>
  Math.max(0, Math.floor((now - new Date(time)) / MINUTE));

function describeUnquoted({
  service_label,
  address,
  providers_notified,
  pass_count,
  inquiry_count,
}) {
  return {
    title: [service_label, describePlace({ address }).short],
    detail: [
      providers_notified === 0
        ? "No provider covers this spot"
        : `${formatCount(providers_notified, "provider")} notified`,
      pass_count > 0 && `${pass_count === providers_notified ? "All" : pass_count} passed`,
      inquiry_count > 0 && `${formatCount(inquiry_count, "question")} waiting`,
    ],
  };
}

function describeProgress(row, now) {
  if (isWaitingForCard(row)) return "Told to wait: the payment is not held";
  if (row.status === "assigned") return "Has not left";
  if (row.status === "on_site") return "The driver says nobody is there";
  if (!row.position) return "En route, with no position";
  const miles = Math.round(milesBetween(row, row.position));
  return `${miles} mi out, seen ${formatMinutes(getMinutesSince(row.position.recorded_at, now))} ago`;
}

const describeLate = (row, now) => ({
  title: [row.provider_name, row.service_label],
  detail: [
    `Promised ${formatJobTime(row.waiting_since, row.time_zone, { now })}`,
    describeProgress(row, now),
  ],
});

const describeDispute = (row) => ({
  title: [
    DISPUTE_REASON_LABELS[row.reason],
    `${formatMoney(row.total_cents)} ${row.service_label.toLowerCase()}`,
  ],
  detail: [
    row.reporter_name,
    row.responded_at ? `${row.provider_name} responded` : `No response from ${row.provider_name}`,
    row.refund_failed_at && "The bank refused the refund",
  ],
});

const describeVerification = (row) => ({
  title: [row.business_name],
  detail: [row.base_town, `Insured to ${formatCalendarDate(row.insurance_expires_on)}`],
});

const describeReport = ({ report }) => ({
  title: [`${REPORT_SUBJECT_LABELS[report.subject]} reported`, REPORT_REASONS[report.reason]],
  detail: [`About ${report.reported_name}`, `From ${report.reporter_name}`],
});

const describeFinding = ({ finding, provider_name }) => ({
  title: [
    FINDING_KINDS[finding.kind].label,
    finding.amount_cents && formatMoney(finding.amount_cents),
  ],
  detail: [
    provider_name,
    provider_name && FINDING_KINDS[finding.kind].isUnrecorded
      ? "Payouts stopped"
      : "Found at the processor",
  ],
});

/** Each takes a row and `now`, and returns the parts of a `title` and of a `detail`. */
export const DESCRIBERS_BY_KIND = {
  unquoted: describeUnquoted,
  late: describeLate,
  dispute: describeDispute,
  verification: describeVerification,
  report: describeReport,
  finding: describeFinding,
};
