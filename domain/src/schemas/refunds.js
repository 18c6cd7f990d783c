import * as z from "zod";

import { NOTE_LENGTH, PRICE_CENTS } from "../limits.js";
import { cents, id, text, typedMoney } from "./fields.js";

// Extras can take a job past the highest price of a quote.
export const REFUND_CENTS = { min: 1, max: 100 * PRICE_CENTS.max };

const reason = text({ min: 1, ...NOTE_LENGTH }, "Give a reason for the refund.");

export const newRefundSchema = z.object({
  id: id.optional(),
  amount_cents: cents(REFUND_CENTS),
  reason,
});

/** A refund as a person types it, where no more than `mostCents` can go back. */
export const typedRefundSchema = (mostCents) =>
  z.object({ amount_cents: typedMoney({ ...REFUND_CENTS, max: mostCents }), reason });
