import * as z from "zod";

import { id, text } from "./fields.js";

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

// A wallet's token can run to several kilobytes.
export const newPaymentMethodSchema = z.object({
  token: text({ min: 1, max: 16_000 }, "Send the token that the card's entry returned."),
});

export const requestPaymentSchema = z.object({ request_id: id });

export const authorizeSchema = requestPaymentSchema.extend({ quote_id: id });
