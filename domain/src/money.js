export const CURRENCY = "USD";
export const FEE_PERCENT = 10;

/** The platform's share of an amount, rounded half up. It comes out of the provider's payout. */
export const platformFee = (cents) => Math.floor((cents * FEE_PERCENT + 50) / 100);
export const netOf = (cents) => cents - platformFee(cents);

// Quantities have two decimals, so multiplying in hundredths keeps the arithmetic exact.
export const lineAmount = ({ quantity, rate_cents }) =>
  Math.floor((Math.round(quantity * 100) * rate_cents + 50) / 100);
export const linesTotal = (lines) => lines.reduce((sum, line) => sum + lineAmount(line), 0);

/** The callout fee counts inside a quote's price, so it can never be the larger of the two. */
export const calloutWithin = (priceCents, calloutCents) => Math.min(calloutCents ?? 0, priceCents);

const dollars = new Intl.NumberFormat("en-US", { style: "currency", currency: CURRENCY });
export const formatMoney = (cents) => dollars.format(cents / 100);

/** "12.5 mi × $8.75", or null for a line of one. */
export const describeRate = ({ quantity, unit, rate_cents }) =>
  quantity === 1 ? null : `${unit ? `${quantity} ${unit}` : quantity} × ${formatMoney(rate_cents)}`;

const US_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/** Reads dollars as people type them. Returns `{ cents }`, or `{ problem }` with a sentence. */
export function parseMoney(typed) {
  const bare = typed.trim().replace(/^(?:usd|us\$|\$)\s*|\s*(?:usd|dollars?|\$)$/gi, "");
  if (/^[\d.]+,\d{1,2}$/.test(bare)) return { problem: "Use a period for cents, like 12.50." };

  const match = /\d/.test(bare) && US_AMOUNT.exec(bare);
  if (!match) return { problem: "Enter dollars and cents, like 250 or 1,250.50." };

  const [, whole, fraction = ""] = match;
  if (fraction.length > 2) return { problem: "Cents take two digits at most, like 12.50." };
  return { cents: Number(whole.replaceAll(",", "")) * 100 + Number(fraction.padEnd(2, "0")) };
}
