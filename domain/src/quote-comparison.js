import { promisedArrival } from "./lifecycle.js";
import { getRatingScore } from "./track-record.js";

/** The ways to compare quotes. The lowest `rank` sorts first, and earns the `mark`. */
export const QUOTE_ORDERS = [
  { label: "Soonest", rank: (quote) => quote.arrival.getTime(), mark: "Soonest" },
  { label: "Cheapest", rank: (quote) => quote.price_cents, mark: "Lowest price" },
  { label: "Top rated", rank: (quote) => -getRatingScore(quote.provider) },
];

/** The request's pending quotes, each with the `arrival` that booking it at `now` would promise. */
export const listPendingQuotes = (request, now) =>
  request.quotes
    .filter(({ status }) => status === "pending")
    .map((quote) => ({ ...quote, arrival: promisedArrival(request, quote, now) }));

export function listQuoteMarks(quote, quotes) {
  const isBest = ({ rank }) =>
    quotes.every((other) => rank(quote) <= rank(other)) &&
    quotes.some((other) => rank(quote) < rank(other));
  return QUOTE_ORDERS.filter((order) => order.mark && isBest(order)).map((order) => order.mark);
}
