import * as z from "zod";

import { NAME_LENGTH } from "../limits.js";
import { isEmail } from "../phone.js";
import { signInAddresses } from "./accounts.js";
import { optionalText, text } from "./fields.js";

const payerFields = {
  name: text(NAME_LENGTH, "Enter your name."),
  company: text(NAME_LENGTH, "Enter your company."),
  po_number: optionalText(NAME_LENGTH),
};

export const newPayerSchema = z
  .object({
    ...payerFields,
    phone: signInAddresses.phone.nullish(),
    email: signInAddresses.email.nullish(),
  })
  .refine(({ phone, email }) => Boolean(phone) !== Boolean(email), {
    path: ["phone"],
    error: "Give either a phone number or an email address.",
  });

function parseContact(typed, context) {
  const channel = isEmail(typed) ? "email" : "phone";
  const { data, error } = signInAddresses[channel].safeParse(typed);
  if (error) context.addIssue(error.issues[0].message);
  return { [channel]: data };
}

/** Reads the payer's form, whose `contact` is a phone or an email, into `newPayerSchema`'s input. */
export const typedPayerSchema = z
  .object({
    ...payerFields,
    contact: z.string().regex(/[\d@]/, "Enter a phone number or an email.").transform(parseContact),
  })
  .transform(({ contact, ...payer }) => ({ ...payer, ...contact }));
