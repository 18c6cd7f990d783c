import { getAcceptedQuote } from "./lifecycle.js";
import { PRICE_CENTS } from "./limits.js";
import { formatMoney, netOf, parseMoney } from "./money.js";

export const describeFinalAmountLimit = (approvedCents) =>
  `You can go lower, but not over ${formatMoney(approvedCents)}.`;

/** Spreads a final amount over `holdCents`, given oldest first, so that the newest gives way first. */
export function allocateFinalAmount(holdCents, finalCents) {
  let remainingCents = finalCents;
  return holdCents.map((cents) => {
    const share = Math.min(cents, remainingCents);
    remainingCents -= share;
    return share;
  });
}

/** What the trucker approved on a running job, as `{ label, cents }`, from the oldest hold on. */
export function listApprovals(request) {
  const extras = request.extras
    .filter(({ status }) => status === "approved")
    .sort((first, second) => new Date(first.answered_at) - new Date(second.answered_at));
  return [
    { label: "Quote", cents: getAcceptedQuote(request).price_cents },
    ...extras.map((extra) => ({ label: extra.description, cents: extra.amount_cents })),
  ];
}

/** Reads a typed final amount. Returns `{ cents }`, or `{ problem }` with a sentence. */
export function parseFinalAmount(typed, approvedCents) {
  const { cents, problem } = parseMoney(typed);
  if (problem) return { problem };
  if (cents < PRICE_CENTS.min)
    return { problem: `Charge at least ${formatMoney(PRICE_CENTS.min)}.` };
  return cents > approvedCents ? { problem: describeFinalAmountLimit(approvedCents) } : { cents };
}

/** The provider's share of `finalCents`. The fee is rounded on each hold, as it is at capture. */
export function getFinalNet(approvals, finalCents) {
  const holdCents = approvals.map(({ cents }) => cents);
  return allocateFinalAmount(holdCents, finalCents).reduce((sum, cents) => sum + netOf(cents), 0);
}
