import { describeRate, formatMoney } from "@fourways/domain/money";

import { formatArrival } from "#src/screens/quotes/format-arrival";

const line = (label, cents, caption) => ({ label, caption, value: formatMoney(cents) });

const quoteLine = (item) => line(item.label, item.amount_cents, describeRate(item));

const cancellationTerms = ({ callout_fee_cents }) =>
  callout_fee_cents > 0
    ? `Cancel free until the provider leaves, then for ${formatMoney(callout_fee_cents)} until work starts.`
    : "You can cancel only until work starts, at no cost.";

/** What booking `quote` costs. */
export const quoteBill = (request, quote) => ({
  payee: quote.provider.business_name,
  summary: `Arrives ${formatArrival(request, quote)}`,
  title: "Quote total",
  amountCents: quote.price_cents,
  // On a small phone the full terms are below the fold, and this must be seen before confirming.
  caveat:
    quote.callout_fee_cents > 0 &&
    `Includes a ${formatMoney(quote.callout_fee_cents)} callout, owed once they leave`,
  lines:
    quote.line_items.length > 0
      ? quote.line_items.map(quoteLine)
      : [line(request.service_label, quote.price_cents, "Firm price, tax included")],
  terms: `We hold this amount now and charge it when the job is done. ${cancellationTerms(quote)}`,
  verb: "Confirm and hold",
  pay: ({ paymentGateway }, choice) => paymentGateway.authorize(request.id, quote.id, choice),
});

/** What is left to pay after a charge failed. */
export function balanceBill(request) {
  const { total_cents, due_cents } = request;
  const covered = total_cents - due_cents;
  return {
    payee: request.provider.business_name,
    summary: request.service_label,
    title: "Still to pay",
    amountCents: due_cents,
    lines: [
      line(request.status === "cancelled" ? "Callout fee" : "Job total", total_cents),
      ...(covered > 0 ? [line("Already covered", -covered)] : []),
    ],
    terms: "The earlier charge didn't go through. You pay only that part, and only once.",
    verb: "Pay",
    pay: ({ paymentGateway }, choice) => paymentGateway.capture(request.id, choice),
  };
}

/** What needs a new hold, after one could not be renewed. */
export function createHoldBill(request) {
  const { total_cents, unheld_cents } = request;
  const heldCents = total_cents - unheld_cents;
  return {
    payee: request.provider.business_name,
    summary: request.service_label,
    title: "Needs a new hold",
    amountCents: unheld_cents,
    lines: [
      line("Job total", total_cents),
      ...(heldCents > 0 ? [line("Still held", -heldCents)] : []),
    ],
    terms: "This replaces the earlier hold. You're charged once, when the job is done.",
    verb: "Confirm and hold",
    pay: ({ api }, choice) => api.post(`/requests/${request.id}/hold`, choice),
  };
}
