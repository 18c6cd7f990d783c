import { MAX_LINE_QUANTITY } from "../limits.js";

/** How many of a preset a quote starts with: a place's miles, the tires picked, a number, or one. */
export function presetQuantity({ quantity_from }, answers) {
  const answer = quantity_from && answers[quantity_from];
  const amount = Array.isArray(answer) ? answer.length : (answer?.miles ?? answer);
  if (typeof amount !== "number" || amount < 0.01) return 1;
  return Math.min(Number(amount.toFixed(2)), MAX_LINE_QUANTITY);
}
