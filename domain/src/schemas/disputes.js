import * as z from "zod";

import { DISPUTE_REASON_LABELS } from "../disputes.js";
import { cents, id, text } from "./fields.js";
import { REFUND_CENTS } from "./refunds.js";

export const STATEMENT_LENGTH = { min: 1, max: 1000 };

export const disputeReason = z.enum(Object.keys(DISPUTE_REASON_LABELS), "Pick what went wrong.");

export const newDisputeSchema = z.object({
  id: id.optional(),
  reason: disputeReason,
  description: text(STATEMENT_LENGTH, "Say what happened."),
});

export const disputeResponseSchema = z.object({
  response: text(STATEMENT_LENGTH, "Give your side of it."),
});

export const resolutionSchema = z.object({
  refund_cents: cents({ ...REFUND_CENTS, min: 0 }),
  note: text(STATEMENT_LENGTH, "Give a note, which both sides will read."),
});
