import { DISPUTE_OUTCOMES } from "@fourways/domain/disputes";
import { disputeReason } from "@fourways/domain/schemas/disputes";
import * as z from "zod";

const time = z.iso.datetime();

export const disputeResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    status: z.enum(["open", "closed"]),
    reporter: z.enum(["trucker", "payer"]),
    automatic: z.boolean().describe(`Opened by a Complete over the driver's "Nobody's here"`),
    reason: disputeReason,
    description: z.string().nullable(),
    response: z.string().nullable(),
    responded_at: time.nullable().describe("The provider's first response or refund"),
    deadline_at: time.describe("When it closes if nobody acts"),
    outcome: z.enum(DISPUTE_OUTCOMES).nullable(),
    note: z.string().nullable().describe("The operator's, for both sides"),
    refund_id: z.guid().nullable().describe("The refund that closed it"),
    refund_failed_at: time.nullable().describe("When a refused refund opened it again"),
    created_at: time,
    closed_at: time.nullable(),
  })
  .meta({ id: "Dispute" });
