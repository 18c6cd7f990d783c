import * as z from "zod";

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
