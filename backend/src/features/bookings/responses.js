import * as z from "zod";

import { refundResponse } from "#src/features/earnings/responses";
import { cardResponse, paymentResponse } from "#src/features/payments/responses";

export const extraResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    description: z.string(),
    amount_cents: z.int(),
    status: z.enum(["pending", "approved", "declined", "lapsed", "voided"]),
    created_at: z.iso.datetime(),
    answered_at: z.iso.datetime().nullable(),
  })
  .meta({ id: "Extra" });

export const moneyFields = {
  payment: paymentResponse.nullable().describe("The latest payment for the quote"),
  payment_pending: z.boolean().describe("A hold or a capture is waiting on the processor"),
  extras: z.array(extraResponse),
  total_cents: z.int().nullable().describe("What the job costs as it stands, before refunds"),
  held_cents: z.int(),
  captured_cents: z.int(),
  due_cents: z.int().describe("What failed to capture, for the trucker to pay again"),
  refunds: z.array(refundResponse),
  refunded_cents: z.int(),
  net_cents: z.int().describe("The provider's share of the total, after fees and refunds"),
  cards: z.array(cardResponse).describe("Each card that holds or paid part of the total"),
};
