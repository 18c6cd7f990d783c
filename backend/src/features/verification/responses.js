import { VERIFICATION_STATUSES } from "@fourways/domain/verification";
import * as z from "zod";

const submission = z.strictObject({
  id: z.guid(),
  legal_name: z.string(),
  street_address: z.string(),
  license_number: z.string().nullable(),
  storage_key: z.string().describe("Changes with the photo"),
  insurance_expires_on: z.iso.date(),
  status: z.enum(["pending", "approved", "rejected"]),
  rejection_reason: z.string().nullable(),
  submitted_at: z.iso.datetime(),
});

export const verificationResponse = z
  .strictObject({
    status: z.enum(VERIFICATION_STATUSES),
    verified_until: z.iso.datetime().nullable().describe("Also set while a renewal is pending"),
    submission: submission.nullable(),
  })
  .meta({ id: "Verification" });
