import { CURRENCY } from "@fourways/domain/money";
import * as z from "zod";

export const cardResponse = z.strictObject({ brand: z.string(), last4: z.string() });

export const paymentMethodResponse = cardResponse
  .extend({ id: z.guid(), exp_month: z.int(), exp_year: z.int(), selected: z.boolean() })
  .meta({ id: "PaymentMethod" });

export const paymentOutcomeResponse = z.strictObject({
  status: z.enum(["authorized", "captured", "voided", "failed", "refunded"]),
  processor_txn_id: z.string().nullable(),
});

export const paymentResponse = paymentOutcomeResponse
  .extend({
    id: z.guid(),
    request_id: z.guid(),
    amount_cents: z.int().describe("The quote's price, or its callout fee once called off"),
    platform_fee_cents: z.int(),
    currency: z.literal(CURRENCY),
    card: cardResponse.nullable(),
    updated_at: z.iso.datetime(),
  })
  .meta({ id: "Payment" });

export const paymentAttemptResponse = z.strictObject({
  quote_id: z.guid().nullable(),
  extra_id: z.guid().nullable(),
  status: z.enum(["processing", "awaiting_bank"]),
});

export const paymentActionResponse = z
  .enum(["bank_check", "new_card"])
  .nullable()
  .describe("What the caller must do before a payment can go on");
