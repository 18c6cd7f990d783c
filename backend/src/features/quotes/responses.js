import { QUOTE_STATUSES } from "@fourways/domain/schemas/quotes";
import * as z from "zod";

export const providerSummary = z.strictObject({
  business_name: z.string(),
  rating_avg: z.number(),
  rating_count: z.int(),
  verified: z.boolean(),
  base_town: z.string().nullable(),
  track_record: z
    .strictObject({
      drivers_served: z.int(),
      on_time_percent: z.int().nullable().describe("Null until five drivers were served"),
      rating_avg: z.number(),
      rating_count: z.int(),
    })
    .describe("Each driver counts once, and only for a job on which $50 stayed paid"),
});

const lineItem = z.strictObject({
  preset: z.string().nullish(),
  label: z.string(),
  quantity: z.number(),
  unit: z.string().nullish(),
  rate_cents: z.number().describe("Can be negative or fractional"),
  exempt: z.array(z.string().nullable()).optional(),
  amount_cents: z.int(),
});

export const quoteResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    provider_id: z.guid(),
    price_cents: z.int(),
    callout_fee_cents: z.int().describe("Inside the price; charged if the trucker calls off"),
    eta_minutes: z.int(),
    note: z.string().nullable(),
    line_items: z.array(lineItem),
    grade: z.string().nullable().describe("One of the service's grades, such as a retread"),
    grade_label: z.string().nullable(),
    later_facts: z
      .array(z.strictObject({ key: z.string(), label: z.string() }))
      .describe("What the driver added or changed after the quote was sent"),
    status: z.enum(QUOTE_STATUSES),
    created_at: z.iso.datetime(),
    provider: providerSummary,
  })
  .meta({ id: "Quote" });

export const quoteDefaultsResponse = quoteResponse
  .pick({ price_cents: true, eta_minutes: true, grade: true, line_items: true })
  .extend({
    service_type: z.string(),
    rates: z
      .record(z.string(), z.number())
      .describe("By preset: cents, or a percent line's percentage"),
  });
