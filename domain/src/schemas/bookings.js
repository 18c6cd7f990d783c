import * as z from "zod";

import { STEP_STATUSES } from "../lifecycle.js";
import { NOTE_LENGTH, PRICE_CENTS } from "../limits.js";
import { cents, id, optionalText, text } from "./fields.js";

const EXTRA_DESCRIPTION_LENGTH = { min: 1, max: NOTE_LENGTH.max };
export const MAX_EXTRAS = 20;

export const acceptSchema = z.object({ quote_id: id });

export const stepSchema = z.object({
  status: z.enum(STEP_STATUSES, `Choose one of ${STEP_STATUSES.join(", ")}.`),
});

export const cancelSchema = z.object({
  reason: z.enum(["no_show", "backed_out"], "Choose no_show or backed_out, or neither.").nullish(),
  note: optionalText(NOTE_LENGTH),
  expected_fee_cents: cents({ min: 0, max: PRICE_CENTS.max }).nullish(),
});

export const newExtraSchema = z.object({
  id: id.optional(),
  description: text(EXTRA_DESCRIPTION_LENGTH, "Say what the extra work is."),
  amount_cents: cents(PRICE_CENTS),
});
