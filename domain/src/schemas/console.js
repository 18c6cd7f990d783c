import * as z from "zod";

import { isEmail } from "../phone.js";
import { signInAddresses } from "./accounts.js";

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
