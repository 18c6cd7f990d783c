import * as z from "zod";

import { queueItemResponse } from "../queue/responses.js";

const accountAmount = z.strictObject({
  user_id: z.guid(),
  name: z.string().nullable(),
  amount_cents: z.int(),
});

export const debtResponse = accountAmount.extend({
  request_id: z.guid().nullable().describe("Null for a provider's negative balance"),
  number: z.string().nullable(),
});

export const moneyResponse = z.strictObject({
  totals: z.strictObject({
    held_cents: z.int(),
    frozen_cents: z.int(),
    payable_cents: z.int(),
    debt_cents: z.int(),
    paid_out_cents: z.int(),
  }),
  findings: z.array(queueItemResponse),
  failed_payouts: z.array(accountAmount.extend({ id: z.guid(), created_at: z.iso.datetime() })),
  debts: z.array(debtResponse),
  audit: z.strictObject({
    is_running: z.boolean(),
    finished_at: z.iso.datetime().nullable(),
    checked_count: z.int().nullable().describe("Null if no audit has finished"),
    problem_count: z.int(),
    problems: z.array(z.string()),
  }),
});
