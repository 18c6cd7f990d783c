import * as z from "zod";

import { parseCalendarDate } from "../calendar-date.js";
import { ADDRESS_LENGTH, NAME_LENGTH } from "../limits.js";
import { optionalText, text } from "./fields.js";

/** Takes a date in any usual spelling, and yields it like "2028-03-31". */
export const typedDate = z.string("Enter a date, like 3/31/2028.").transform((typed, context) => {
  const { date, problem } = parseCalendarDate(typed);
  if (problem) context.addIssue(problem);
  return date;
});

export const ADD_A_CERTIFICATE = "Add a photo of your insurance certificate.";

export const verificationSchema = z.object({
  legal_name: text(NAME_LENGTH, "Enter the name on your insurance certificate."),
  street_address: text(ADDRESS_LENGTH, "Enter your street address."),
  license_number: optionalText({ max: 40 }).describe("A USDOT or license number"),
  insurance_expires_on: typedDate.describe("In any usual spelling. Numbers are read month first"),
});
