import * as z from "zod";

const time = z.iso.datetime();

export const refundReply = z
  .strictObject({
    id: z.guid(),
    amount_cents: z.int(),
    reason: z.string(),
    status: z.enum(["pending", "refunded"]),
    created_at: time,
  })
  .meta({ id: "Refund" });
