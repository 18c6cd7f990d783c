import * as z from "zod";

export const moneyFields = {
  payment: z.null(),
  payment_pending: z.boolean(),
  extras: z.array(z.never()),
  total_cents: z.int().nullable(),
};
