import * as z from "zod";

import { isEmail } from "../phone.js";
import { signInAddresses } from "./accounts.js";
import { stepSchema } from "./bookings.js";
import { textInQuery } from "./fields.js";
import { requiredReasonSchema } from "./moderation.js";

/** A phone number or an email address, typed into one field. */
export const operatorAddress = z
  .string()
  .trim()
  .min(1, "Enter a phone number or an email address.")
  .transform((typed, context) => {
    const { data, error } = signInAddresses[isEmail(typed) ? "email" : "phone"].safeParse(typed);
    if (error) context.addIssue(error.issues[0].message);
    return data;
  });

export const SEARCH_LENGTH = { max: 254 };
export const searchText = textInQuery(SEARCH_LENGTH, "Search for one thing at a time.");

export const operatorCompletionSchema = requiredReasonSchema.extend({
  final_amount_cents: stepSchema.shape.final_amount_cents,
});
