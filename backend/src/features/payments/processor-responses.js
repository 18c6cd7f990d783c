import * as z from "zod";

// The largest value of a PostgreSQL integer column.
const MAX_CENTS = 2 ** 31 - 1;

// PostgreSQL cannot store U+0000.
const text = z.string().regex(/^[^\0]+$/);
const pageUrl = text.pipe(z.url({ protocol: /^https?$/ }));
const cents = z.int().min(0).max(MAX_CENTS);

const inState = (states, fields) => z.object({ state: z.enum(states), ...fields });

const charge = z.discriminatedUnion("state", [
  inState(["authorized"], {
    txnId: text,
    expiresAt: z.union([z.date(), z.iso.datetime({ offset: true })]).nullish(),
  }),
  inState(["captured"], {
    txnId: text,
    capturedCents: cents.positive(),
    refundedCents: cents.nullish(),
    chargebackCents: cents.nullish(),
  }),
  inState(["requires_action"], { txnId: text.nullish(), actionUrl: pageUrl }),
  inState(["declined", "voided", "expired", "pending", "not_found"], {
    txnId: text.nullish(),
    // An unreadable reason leaves no doubt about the decline.
    declineCode: text.nullish().catch(null),
  }),
]);

const payout = inState(["pending", "in_transit", "paid", "returned", "failed", "not_found"], {
  amountCents: z.int().positive().nullish(),
});

const entryPage = z.object({ url: pageUrl });

const change = z.discriminatedUnion("type", [
  z.object({ type: z.literal("charge"), ref: z.guid() }),
  z.object({ type: z.literal("payout"), ref: z.guid(), accountRef: text }),
]);

/** The response schema of each method of the processor port. docs/processor.md is its contract. */
export const PROCESSOR_RESPONSES = {
  startCardEntry: entryPage,
  startHostedEntry: entryPage,
  saveMethod: z
    .object({
      methodRef: text,
      brand: text,
      last4: text.length(4),
      expMonth: z.int().min(1).max(12),
      expYear: z.int().min(0).max(9999),
    })
    .nullable(),
  removeMethod: z.unknown(),
  authorize: charge,
  capture: charge,
  void: charge,
  lookup: charge,
  refund: inState(["refunded", "pending", "failed"]),
  lookupRefund: inState(["refunded", "pending", "failed", "not_found"]),
  startPayoutSetup: z.object({ accountRef: text, url: pageUrl }),
  lookupPayoutAccount: z.object({ ready: z.boolean() }),
  payOut: payout,
  lookupPayout: payout,
  listChanges: z.object({ changes: z.array(change), cursor: text.nullable() }),
};
