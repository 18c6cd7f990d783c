import { MAX_LINE_QUANTITY } from "../limits.js";

/** Offered for every service type, to a provider who has a callout fee. */
export const CALLOUT_PRESET = { key: "callout", label: "Callout" };

/**
 * A preset's initial quantity: the miles, item count or number that answers `quantity_from`. With
 * no answer a count is 1, but a quantity in a `unit` is null, since "1 mi" would underprice a tow.
 */
export function getPresetQuantity({ quantity_from, unit }, answers) {
  if (!quantity_from) return 1;
  const answer = answers[quantity_from];
  const amount = Array.isArray(answer) ? answer.length : (answer?.miles ?? answer);
  if (typeof amount !== "number" || amount < 0.01) return unit ? null : 1;
  return Math.min(Number(amount.toFixed(2)), MAX_LINE_QUANTITY);
}
