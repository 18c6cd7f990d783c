import { STATUSES } from "@fourways/domain/lifecycle";
import { urgency } from "@fourways/domain/schemas/requests";
import * as z from "zod";

import { requestResponse } from "#src/features/request-views/responses";

const time = z.iso.datetime();

export const jobRowResponse = z.strictObject({
  id: z.guid(),
  number: z.string(),
  service_label: z.string(),
  urgency,
  address: z.string(),
  status: z.enum(STATUSES),
  disputed: z.boolean(),
  trucker_name: z.string(),
  provider_name: z.string().nullable(),
  payer_company: z.string().nullable(),
  total_cents: z.int(),
  time_zone: z.string(),
  created_at: time,
});

const historyEntry = z.strictObject({
  id: z.int(),
  type: z.string(),
  description: z.string(),
  actor_kind: z.string(),
  actor_name: z.string(),
  position: z.looseObject({ lat: z.number(), lng: z.number() }).nullable(),
  miles_from_truck: z.number().nullable(),
  created_at: time,
});

const earnings = z.strictObject({
  net_cents: z.int(),
  status: z.enum(["held", "frozen", "payable", "paid_out"]),
  available_at: time,
});

const nearbyProvider = z.strictObject({
  id: z.guid(),
  business_name: z.string(),
  phone: z.string(),
  miles: z.number(),
  radius_miles: z.int(),
  available: z.boolean(),
  is_verified: z.boolean(),
  has_passed: z.boolean(),
});

export const jobResponse = z.strictObject({
  request: requestResponse,
  events: z.array(historyEntry),
  message_count: z.int(),
  payer_contact: z.string().nullable().describe("The phone or email of the request's `payer`"),
  earnings: earnings.nullable(),
  refundable_captures: z.array(z.looseObject({ gross_cents: z.int(), fee_cents: z.int() })),
  nearest_providers: z.array(nearbyProvider).describe("Empty once the job has a provider"),
});
