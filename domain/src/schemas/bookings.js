import * as z from "zod";

import { ENDINGS } from "../endings.js";
import { STEP_STATUSES } from "../lifecycle.js";
import { NOTE_LENGTH, PRICE_CENTS } from "../limits.js";
import { cents, id, instant, latitude, longitude, optionalText, text } from "./fields.js";
import { paymentChoiceSchema } from "./payments.js";
import { etaMinutes } from "./quotes.js";

const EXTRA_DESCRIPTION_LENGTH = { min: 1, max: NOTE_LENGTH.max };
export const MAX_EXTRAS = 20;

export const acceptSchema = paymentChoiceSchema.extend({ quote_id: id });

const ACCURACY_MESSAGE = "Give the accuracy in meters, from 0 up.";
const position = z.object({
  lat: latitude,
  lng: longitude,
  accuracy_m: z.number(ACCURACY_MESSAGE).min(0, ACCURACY_MESSAGE).nullable().default(null),
});

export const positionSchema = position.extend({ recorded_at: instant });

export const stepSchema = z
  .object({
    status: z.enum(STEP_STATUSES, `Choose one of ${STEP_STATUSES.join(", ")}.`),
    position: position.optional(),
    // Extras can take a job's total past the limit of one price.
    final_amount_cents: cents({
      ...PRICE_CENTS,
      max: PRICE_CENTS.max * (MAX_EXTRAS + 1),
    }).optional(),
  })
  .refine((step) => step.status === "completed" || step.final_amount_cents === undefined, {
    path: ["final_amount_cents"],
    error: "A final amount goes only with the status completed.",
  });

export const arrivalSchema = z.object({ present: z.boolean("Answer with true or false.") });

export const etaSchema = z.object({ eta_minutes: etaMinutes });

const REASONS = Object.values(ENDINGS).flatMap(({ reason }) => reason ?? []);

export const cancelSchema = z.object({
  reason: z.enum(REASONS, `Choose one of ${REASONS.join(", ")}, or none.`).nullish(),
  note: optionalText(NOTE_LENGTH),
  expected_fee_cents: cents({ min: 0, max: PRICE_CENTS.max }).nullish(),
});

export const newExtraSchema = z.object({
  id: id.optional(),
  description: text(EXTRA_DESCRIPTION_LENGTH, "Say what the extra work is."),
  amount_cents: cents(PRICE_CENTS),
});
