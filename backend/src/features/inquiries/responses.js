import { INQUIRY_KINDS, INQUIRY_STATUSES } from "@fourways/domain/inquiries";
import * as z from "zod";

export const inquiryResponse = z
  .strictObject({
    id: z.guid(),
    request_id: z.guid(),
    kind: z.enum(INQUIRY_KINDS),
    question_key: z.string().nullable(),
    text: z.string().describe("The question, as the driver reads it"),
    status: z.enum(INQUIRY_STATUSES),
    answer: z
      .unknown()
      .describe(
        "The request's answer to the question, the driver's text, or null. A text that could locate the truck is null to an unverified provider",
      ),
    asker_count: z.int(),
    is_own: z.boolean().describe("Whether the caller is one of the providers that asked"),
    created_at: z.iso.datetime(),
  })
  .meta({ id: "Inquiry" });
