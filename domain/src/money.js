import Big from "big.js";

export const CURRENCY = "USD";
export const FEE_PERCENT = 10;

/** The platform's share of an amount, rounded half up. It comes out of the provider's payout. */
export const platformFee = (cents) => Math.floor((cents * FEE_PERCENT + 50) / 100);
export const netOf = (cents) => cents - platformFee(cents);

/** A line in this unit has a percentage as its quantity, and 1% of its base as its rate. */
export const PERCENT_UNIT = "%";
export const isPercentLine = ({ unit }) => unit === PERCENT_UNIT;

/** The exact product, rounded half away from zero. Adding 0 turns a negative zero into zero. */
export const lineAmount = ({ quantity, rate_cents }) =>
  Big(quantity).times(rate_cents).round(0, Big.roundHalfUp).toNumber() + 0;
export const linesTotal = (lines) => lines.reduce((sum, line) => sum + lineAmount(line), 0);

/** The callout fee counts inside a quote's price, so it can never be the larger of the two. */
export const calloutWithin = (priceCents, calloutCents) => Math.min(calloutCents ?? 0, priceCents);

const dollars = new Intl.NumberFormat("en-US", { style: "currency", currency: CURRENCY });
export const formatMoney = (cents) => dollars.format(cents / 100);

const rateFormat = new Intl.NumberFormat("en-US", {
  style: "currency",
  currency: CURRENCY,
  maximumFractionDigits: 6,
});
const quantityFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 4 });

/** "78,000 lb × $0.035" or "8.25% of $612.00", or null for a line of one. */
export function describeRate(line) {
  const { quantity, unit, rate_cents } = line;
  const figure = quantityFormat.format(quantity);
  if (isPercentLine(line)) return `${figure}% of ${formatMoney(Math.abs(rate_cents) * 100)}`;
  if (quantity === 1) return null;
  return `${unit ? `${figure} ${unit}` : figure} × ${rateFormat.format(rate_cents / 100)}`;
}

const US_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const DECIMAL_COMMA = /^[\d.]+,\d{1,2}$/;
const USE_A_PERIOD = "Use a period for cents, like 12.50.";

const removeDollarSign = (typed) =>
  typed.trim().replace(/^(?:usd|us\$|\$)\s*|\s*(?:usd|dollars?|\$)$/gi, "");

/** "78,000" or "1.333" as a number, or NaN. */
export function parseDecimal(typed) {
  const text = typed.trim();
  return /\d/.test(text) && US_AMOUNT.test(text) ? Number(text.replaceAll(",", "")) : NaN;
}

const MINUS_SIGN = /^(\$?)\s*[-−–]\s*/;
const PARENTHESES = /^\((.*)\)$/;
const CENT_SIGN = /\s*(?:¢|c|cents?)$/i;

/** As `parseMoney`, for a rate, which can be negative or hold fractions of a cent: "-60", "3.5¢". */
export function parseRate(typed) {
  const unsigned = typed.trim().replace(PARENTHESES, "$1").replace(MINUS_SIGN, "$1");
  const sign = unsigned === typed.trim() ? 1 : -1;
  const isInCents = CENT_SIGN.test(unsigned);
  const figure = isInCents ? unsigned.replace(CENT_SIGN, "") : removeDollarSign(unsigned);
  if (DECIMAL_COMMA.test(figure)) return { problem: USE_A_PERIOD };

  const amount = parseDecimal(figure);
  if (!Number.isFinite(amount)) return { problem: "Enter dollars, like 8.50 or 0.035." };
  // Rate sheets often print four cents as ".04¢".
  if (isInCents && amount < 1) return { problem: "Enter it in dollars, like 0.04 for four cents." };
  return {
    cents:
      Big(sign * amount)
        .times(isInCents ? 1 : 100)
        .toNumber() + 0,
  };
}

/** Reads dollars as people type them. Returns `{ cents }`, or `{ problem }` with a sentence. */
export function parseMoney(typed) {
  const bare = removeDollarSign(typed);
  if (DECIMAL_COMMA.test(bare)) return { problem: USE_A_PERIOD };

  const match = /\d/.test(bare) && US_AMOUNT.exec(bare);
  if (!match) return { problem: "Enter dollars and cents, like 250 or 1,250.50." };

  const [, whole, fraction = ""] = match;
  if (fraction.length > 2) return { problem: "Cents take two digits at most, like 12.50." };
  return { cents: Number(whole.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0")) };
}
