import { LINE_DECIMALS, MAX_LINE_QUANTITY } from "../limits.js";
import { PERCENT_UNIT } from "../money.js";

/** Offered for every service type, to a provider who has a callout fee. */
export const CALLOUT_PRESET = { key: "callout", label: "Callout" };
/** What a plain price becomes once a line is added to it. */
export const BASE_PRICE_PRESET = { key: "base_price", label: "Base price" };
export const TAX_PRESET = { key: "sales_tax", label: "Sales tax", unit: PERCENT_UNIT };

/** Offered for every service type, after its own presets. */
export const ADJUSTMENT_PRESETS = [
  { key: "discount", label: "Discount", credit: true },
  { key: "percent_discount", label: "Percent off", unit: PERCENT_UNIT, credit: true },
  { key: "fuel_surcharge", label: "Fuel surcharge", unit: PERCENT_UNIT },
  TAX_PRESET,
];

export const COMMON_PRESETS = [CALLOUT_PRESET, BASE_PRICE_PRESET, ...ADJUSTMENT_PRESETS];

/**
 * A preset's initial quantity: the miles, item count or number that answers `quantity_from`. With
 * no answer a count is 1, but a quantity in a `unit` is null, since "1 mi" would underprice a tow.
 */
export function getPresetQuantity({ quantity_from, unit }, answers) {
  if (!quantity_from) return 1;
  const answer = answers[quantity_from];
  const amount = Array.isArray(answer) ? answer.length : (answer?.miles ?? answer);
  if (typeof amount === "string") return null;
  if (typeof amount !== "number" || amount === 0) return unit ? null : 1;
  return Math.min(Number(amount.toFixed(LINE_DECIMALS)), MAX_LINE_QUANTITY);
}
