import * as z from "zod";

import { NOTE_LENGTH } from "../limits.js";
import { id, text, typedMoney } from "./fields.js";

const AT_LEAST_A_CENT = "Enter an amount of $0.01 or more.";
const reason = text({ min: 1, ...NOTE_LENGTH }, "Say what the refund is for.");

export const newRefundSchema = z.object({
  id: id.optional(),
  amount_cents: z.int(AT_LEAST_A_CENT).min(1, AT_LEAST_A_CENT),
  reason,
});

/** A refund as a person types it, where no more than `mostCents` can go back. */
export const typedRefundSchema = (mostCents) =>
  z.object({ amount_cents: typedMoney({ min: 1, max: mostCents }), reason });
