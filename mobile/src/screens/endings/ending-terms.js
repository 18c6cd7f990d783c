import { getEndingFee } from "@fourways/domain/endings";
import { getAcceptedQuote } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { dotted, formatMoment } from "#src/design/format";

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
  no_show: ({ provider, promised_at }) => ({
    label: "Report no-show",
    title: "Report a no-show?",
    message: `${provider.business_name} promised to arrive by ${formatMoment(promised_at)}. This ends the job, with no callout fee.`,
    confirmLabel: "Report no-show",
    dismissLabel: "Keep waiting",
  }),
  call_off: ({ provider, status }, fee) => ({
    label: dotted("Call off job", fee && `${fee} fee`),
    title: "Call off this job?",
    message: `${provider.business_name} is already ${status === "on_site" ? "on site" : "on the way"}, ${fee ? "so their callout fee applies" : "but has no callout fee"}.`,
    confirmLabel: fee ? `Call off and pay ${fee}` : "Call off job",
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

/** What ending `request` by `action` costs, and the words that ask about it. */
export function endingTerms(action, request) {
  const feeCents = getEndingFee(action, request, getAcceptedQuote(request), Date.now());
  return { feeCents, ...WORDS[action](request, feeCents > 0 && formatMoney(feeCents)) };
}
