import { reportSubject } from "@fourways/domain/schemas/reports";
import * as z from "zod";

import { providerSummary } from "#src/features/quotes/responses";
import { verificationResponse } from "#src/features/verification/responses";

import { debtResponse } from "../money/responses.js";

const time = z.iso.datetime();
const optionalString = z.string().nullable();

export const isTruncated = z
  .boolean()
  .describe("The search matches too many accounts to cover all");

export const accountRowResponse = z.strictObject({
  id: z.guid(),
  role: optionalString,
  name: optionalString,
  phone: optionalString,
  sign_in_address: optionalString,
  base_town: optionalString,
  is_verified: z.boolean(),
  created_at: time,
  suspended_at: time.nullable(),
  deleted_at: time.nullable(),
});

export const accountDetailResponse = accountRowResponse.extend({
  truck_unit: optionalString,
  suspension_reason: optionalString,
  provider: providerSummary
    .extend({
      base_address: z.string(),
      radius_miles: z.int(),
      available: z.boolean(),
      services: z.array(z.string()),
    })
    .nullable(),
  verification: verificationResponse.or(z.null()),
  balance: z
    .looseObject({ balance_cents: z.int(), held_cents: z.int(), frozen_cents: z.int() })
    .nullable(),
  inherited_debt_cents: z.int().describe("The negative balance that came from a deleted account"),
  debts: z.array(debtResponse),
  reports: z
    .array(
      z.strictObject({
        id: z.guid(),
        request_id: z.guid(),
        subject: reportSubject,
        reason: z.string(),
        description: optionalString,
        is_open: z.boolean(),
        reported_at: time,
        reporter_name: z.string(),
      }),
    )
    .describe("The latest reports about the account"),
});

export const ratedJobResponse = z.strictObject({
  id: z.guid(),
  number: z.string(),
  created_at: time,
  trucker_name: z.string(),
  provider_name: z.string(),
  rating_id: z.guid(),
  stars: z.int(),
  comment: optionalString,
});
