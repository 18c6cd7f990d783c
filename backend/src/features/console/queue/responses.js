import { QUEUE_KINDS } from "@fourways/domain/operator-queue";
import { reportSubject } from "@fourways/domain/schemas/reports";
import * as z from "zod";

import { QUOTE_SAMPLE_SIZE } from "./today-sql.js";

const kind = z.enum(QUEUE_KINDS);

const report = z.strictObject({
  subject: reportSubject,
  reason: z.string(),
  description: z.string().nullable(),
  reporter_id: z.guid(),
  reporter_name: z.string(),
  reported_name: z.string(),
  rating_id: z.guid().nullable(),
  is_request_open: z.boolean(),
  content: z.string().nullable().describe("The reported description or comment"),
});

export const queueItemResponse = z
  .strictObject({
    kind,
    id: z.guid(),
    request_id: z.guid().nullable(),
    number: z.string().nullable(),
    user_id: z.guid().nullable().describe("The account that the decision is about"),
    title: z.string(),
    detail: z.string(),
    waiting_since: z.iso.datetime(),
    waiting_minutes: z.int(),
    report: report.optional(),
    finding: z.strictObject({ kind: z.string(), amount_cents: z.int().nullable() }).optional(),
  })
  .meta({ id: "QueueItem" });

export const queueResponse = z.strictObject({
  items: z.array(queueItemResponse),
  truncated_kinds: z.array(kind).describe("The kinds that have more than `limit` items"),
});

export const todayResponse = z.strictObject({
  request_count: z.int(),
  quoted_percent: z.int().nullable().describe(`Of the day's latest ${QUOTE_SAMPLE_SIZE} requests`),
  median_wait_minutes: z.int().nullable().describe("For a first quote, of the same requests"),
  running_count: z.int(),
  charged_cents: z.int(),
  has_roads: z.boolean().describe("False until roads are imported"),
  has_exits: z.boolean().describe("False until exits are imported"),
});
