import * as z from "zod";

import { NOTE_LENGTH } from "../limits.js";
import { id, optionalText, text } from "./fields.js";
import { typedDate } from "./verification.js";

// What an operator gives with a decision about an account, a rating or a report.

export const requiredReasonSchema = z.object({
  reason: text({ ...NOTE_LENGTH, min: 1 }, "Give a reason."),
});

export const optionalReasonSchema = z.object({ reason: optionalText(NOTE_LENGTH) });

const verification_id = id.optional().describe("The submission that the operator looked at");

export const approvalSchema = optionalReasonSchema.extend({
  verification_id,
  expires_on: typedDate.optional().describe("Defaults to the insurance's expiry, or to one year"),
});

export const rejectionSchema = requiredReasonSchema.extend({ verification_id });
