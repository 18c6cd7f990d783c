import { ENTRY_CAUSE_LABELS, ENTRY_LABELS, PAYOUT_STATUS_LABELS } from "@fourways/domain/earnings";
import * as z from "zod";

import { pageOf } from "#src/platform/paging";

const time = z.iso.datetime();

const payoutStatus = z.enum(Object.keys(PAYOUT_STATUS_LABELS));

const entryResponse = z.strictObject({
  kind: z.enum(Object.keys(ENTRY_LABELS)),
  cause: z
    .enum(Object.keys(ENTRY_CAUSE_LABELS))
    .nullable()
    .describe("Set on a `refund` entry that nobody issued"),
  gross_cents: z.int().describe("Negative for a refund, and positive again for one that failed"),
  fee_cents: z.int(),
  net_cents: z.int(),
  payout_status: payoutStatus,
  created_at: time,
});

const jobEarningsResponse = z
  .strictObject({
    request_id: z.guid(),
    service_label: z.string(),
    service_icon: z.string(),
    earned_at: time,
    available_at: time.describe("When the job's earnings become payable"),
    disputed: z.boolean().describe("An open dispute freezes what is not yet paid out"),
    amount_cents: z.int().describe("What was charged, less refunds"),
    refunded_cents: z.int(),
    fee_cents: z.int(),
    net_cents: z.int(),
    payout_status: payoutStatus.describe("That of the least settled earnings"),
    entries: z.array(entryResponse),
  })
  .meta({ id: "JobEarnings" });

export const earningsResponse = pageOf(jobEarningsResponse).extend({
  month: z.string(),
  month_total_cents: z.int().describe("After fees and refunds"),
  month_gross_cents: z.int().describe("What was charged, less refunds"),
  month_refunded_cents: z.int(),
  month_fee_cents: z.int(),
  job_count: z.int(),
  days: z.array(z.strictObject({ date: z.iso.date(), net_cents: z.int() })),
  today: z.iso.date(),
  first_month: z.string().describe("The month of the provider's first earnings"),
});

export const payoutsResponse = pageOf(
  z
    .strictObject({ id: z.guid(), amount_cents: z.int(), status: payoutStatus, created_at: time })
    .meta({ id: "Payout" }),
).extend({
  setup: z.enum(["not_started", "unfinished", "ready"]),
  balance_cents: z.int().describe("Not yet paid out. An operator's refund can make it negative"),
  payout_failed: z.boolean().describe("A payout has failed, and has not been sent again"),
  held_cents: z.int().describe("The part of the balance that is not payable yet"),
  frozen_cents: z.int().describe("The part of the balance that waits for a dispute to close"),
  next_payout_at: time,
  next_payout_cents: z.int().describe("What will be payable by then, as things stand"),
});
