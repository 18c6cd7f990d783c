import * as z from "zod";

export const refundResponse = z
  .strictObject({
    id: z.guid(),
    amount_cents: z.int(),
    reason: z.string(),
    status: z.enum(["pending", "refunded"]),
    created_at: z.iso.datetime(),
  })
  .meta({ id: "Refund" });
