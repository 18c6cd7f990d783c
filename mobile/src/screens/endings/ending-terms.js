import {
  getArrivalFault,
  getEndingFee,
  getFreeCallOffEnd,
  getNoShowTime,
  isWaitingForCard,
} from "@fourways/domain/endings";
import { getAcceptedQuote } from "@fourways/domain/lifecycle";
import { MAX_EARLY_ARRIVAL, NO_SHOW_GRACE } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";
import { MINUTE } from "@fourways/domain/time";

import { dotted, formatJobMoment } from "#src/design/format";

const NO_FEE_REASONS = {
  unverified: "There's no callout fee, since neither GPS nor the driver confirmed your arrival.",
  late: `There's no callout fee, since you arrived over ${NO_SHOW_GRACE / MINUTE} minutes late.`,
  early: `There's no callout fee, since you arrived over ${MAX_EARLY_ARRIVAL / MINUTE} minutes early.`,
};

function describeProviderFee(request, { quote, feeCents, fee }) {
  if (quote.callout_fee_cents === 0) return "Your quote has no callout fee.";
  if (!fee) return NO_FEE_REASONS[getArrivalFault(request)];
  const isCapped = feeCents < quote.callout_fee_cents;
  return `The driver pays your callout fee${isCapped ? `, up to ${fee}` : ""}.`;
}

/** How a trucker who is about to pay the callout fee could avoid it, if they can. */
function describeFreeExit(request, now) {
  const noShowTime = getNoShowTime(request);
  if (noShowTime) {
    return `If they aren't there by ${formatJobMoment(noShowTime, request, now)}, it's free.`;
  }
  const timeIfReported = getNoShowTime({ ...request, absence_reported_at: now });
  if (!timeIfReported) return "";
  return `If they aren't there, answer "Nobody's here" instead: it's then free from ${formatJobMoment(timeIfReported, request, now)}.`;
}

function describeCallOff(request, { quote, fee, now }) {
  const name = request.provider.business_name;
  const place = request.status === "on_site" ? "marked on site" : "on the way";
  if (fee) {
    return `${name} is already ${place}, so their callout fee applies. ${describeFreeExit(request, now)}`;
  }
  if (quote.callout_fee_cents === 0) return `${name} is already ${place}, but has no callout fee.`;
  if (getFreeCallOffEnd(request, quote, now)) {
    return "Your scheduled time is still far off, so there's no callout fee.";
  }
  if (isWaitingForCard(request))
    return "The promised time is long past, so there's no callout fee.";
  return `${name} is over ${NO_SHOW_GRACE / MINUTE} minutes late, so there's no callout fee.`;
}

const WORDS = {
  cancel: ({ provider }) => ({
    label: "Cancel",
    title: "Cancel this request?",
    message: provider
      ? `${provider.business_name} hasn't left yet, so cancelling is free.`
      : "Providers stop seeing it, and any quotes are turned down.",
    confirmLabel: "Cancel request",
    dismissLabel: "Keep request",
  }),
  no_show: (request, { now }) => ({
    label: "Report no-show",
    title: "Report a no-show?",
    message: `${request.provider.business_name} promised to arrive by ${formatJobMoment(request.promised_at, request, now)}. This ends the job, with no callout fee.`,
    confirmLabel: "Report no-show",
    dismissLabel: "Keep waiting",
  }),
  call_off: (request, terms) => ({
    label: dotted("Call off job", terms.fee && `${terms.fee} fee`),
    title: "Call off this job?",
    message: describeCallOff(request, terms),
    confirmLabel: terms.fee ? `Call off and pay ${terms.fee}` : "Call off job",
    dismissLabel: "Keep the job",
  }),
  truck_gone: (request, terms) => ({
    label: "Truck is gone",
    title: "Is the truck gone?",
    message: `${describeProviderFee(request, terms)} Try calling the driver before you end the job.`,
    confirmLabel: terms.fee ? `End job and charge ${terms.fee}` : "End job",
    dismissLabel: "Keep the job",
  }),
  cannot_repair: (request, terms) => ({
    label: "Can't repair it",
    title: "Can't do the repair?",
    message: `${describeProviderFee(request, terms)} We tell the driver why right away.`,
    confirmLabel: terms.fee ? `End job and charge ${terms.fee}` : "End job",
    dismissLabel: "Keep the job",
  }),
  back_out: () => ({
    label: "Back out",
    title: "Back out of this job?",
    message: "The driver is told why right away, so they can find other help.",
    confirmLabel: "Back out",
    dismissLabel: "Keep the job",
  }),
};

/** What ending `request` by `action` costs at `now`, and the words that ask about it. */
export function getEndingTerms(action, request, now) {
  const quote = getAcceptedQuote(request);
  const feeCents = getEndingFee(action, request, quote, now);
  const fee = feeCents > 0 && formatMoney(feeCents);
  return { feeCents, ...WORDS[action](request, { quote, feeCents, fee, now }) };
}
