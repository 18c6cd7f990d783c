import * as z from "zod";

import { NOTE_LENGTH } from "../limits.js";
import { formatMoney } from "../money.js";
import { cents, id, optionalText, text, textInQuery } from "./fields.js";

export const MAX_PAYMENT_METHODS = 20;

export const NOT_CHARGED = "Not charged, try again";

/** What the trucker is told for each of the processor's decline codes. */
export const DECLINE_REASONS = {
  declined: "Your card was declined. Try another card.",
  insufficient_funds: "That card doesn't have enough funds. Try another card.",
  expired_card: "That card has expired. Try another card.",
  incorrect_details: "The bank says the card's details are wrong. Add the card again.",
  authentication_failed: "Your bank couldn't confirm it was you. Try again, or use another card.",
};

/** For a payment of several charges that failed with the error `code` after some went through. */
export const describePartialPayment = ({ chargedCents, dueCents, code }) =>
  `${formatMoney(chargedCents)} was charged, and ${formatMoney(dueCents)} is still due. ` +
  (DECLINE_REASONS[code] ?? "Try again to pay it.");

/** The deep link on which a processor's page returns to the app. */
export const APP_RETURN_URL = "fourways://processor-return";

const returnTarget = z.enum(["app", "web"], "Choose app or web.");

export const hostedEntrySchema = z.object({ return_to: returnTarget });

export const payoutSetupSchema = z.object({
  return_to: z.literal("app", "Send app, or nothing.").nullish(),
});

/** How to pay. Without `payment_method_id`, the selected card pays. */
export const paymentChoiceSchema = z.object({
  payment_method_id: id.nullish(),
  return_to: returnTarget.nullish(),
});

// A wallet's token can run to several kilobytes.
const TOKEN_LENGTH = { min: 1, max: 16_000 };

export const newPaymentMethodSchema = z.object({
  token: text(TOKEN_LENGTH, "Send the token that the card's entry returned."),
});

export const returnQuerySchema = z.object({ token: textInQuery(TOKEN_LENGTH).optional() });

export const requestPaymentSchema = z.object({ request_id: id });

export const captureSchema = requestPaymentSchema.extend(paymentChoiceSchema.shape);

export const authorizeSchema = captureSchema.extend({ quote_id: id });

export const PAYOUT_CENTS = { min: 0, max: 100_000_000_000 };

export const findingResolutionSchema = z.object({
  reason: optionalText(NOTE_LENGTH),
  amount_cents: cents(PAYOUT_CENTS).nullish(),
});
