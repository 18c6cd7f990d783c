import * as z from "zod";

import { pageOf } from "#src/platform/paging";

const channel = z.enum(["phone", "email"]);

const providerProfile = z.strictObject({
  user_id: z.guid(),
  business_name: z.string(),
  service_types: z.array(z.string()),
  base_lat: z.number(),
  base_lng: z.number(),
  base_address: z.string(),
  radius_miles: z.int(),
  callout_fee_cents: z.int().nullable(),
  available: z.boolean(),
  rating_avg: z.number(),
  rating_count: z.int(),
  payout_account_ref: z.string().nullable(),
  verified_until: z.iso.datetime().nullable().describe("Verified while this is in the future"),
});

export const accountResponse = z
  .strictObject({
    id: z.guid(),
    role: z.enum(["trucker", "provider"]).nullable(),
    display_name: z.string().nullable(),
    phone: z.string().nullable().describe("The number that the other party of a job can call"),
    truck_unit: z.string().nullable(),
    push_token: z.string().nullable(),
    alerts_enabled: z.boolean(),
    erasure_count: z
      .int()
      .describe("When it rises, another party's data was erased: drop saved copies"),
    created_at: z.iso.datetime(),
    identity: z
      .strictObject({ channel, address: z.string() })
      .describe("Where sign-in codes and alerts go"),
    suspension: z.strictObject({ reason: z.string(), since: z.iso.datetime() }).nullable(),
    provider: providerProfile.nullable(),
  })
  .meta({ id: "User" });

export const signInResponse = z.union([
  z.strictObject({ sent_to: z.string() }).describe("With status 202, when a code was sent"),
  z.strictObject({ token: z.string(), user: accountResponse }),
]);

export const configResponse = z.strictObject({
  sign_in_channels: z.array(channel),
  support_contact: z.string().nullable().describe("A phone number or an email address"),
  terms_url: z.url().nullable(),
  privacy_url: z.url().nullable(),
  payment_links: z.boolean().describe("Whether a trucker can ask someone else to pay"),
});

export const sessionsResponse = pageOf(
  z.strictObject({
    id: z.guid(),
    current: z.boolean().describe("Whether it is the caller's"),
    device_name: z.string().nullable(),
    created_at: z.iso.datetime().nullable().describe("Null for a sign-in on release 1.0"),
    last_used_at: z.iso.datetime().describe("Updated once a day"),
  }),
);
