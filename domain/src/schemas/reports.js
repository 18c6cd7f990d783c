import * as z from "zod";

import { COMMENT_LENGTH } from "../limits.js";
import { id, optionalText } from "./fields.js";

export const REPORT_REASONS = {
  fraud: "Scam or fraud",
  abuse: "Abusive or offensive",
  spam: "Spam or fake",
  other: "Something else",
};

export const reportSubject = z.enum(
  ["request", "chat", "comment", "question"],
  "Choose request, chat, comment or question.",
);

export const blockSchema = z.object({
  subject: reportSubject,
  subject_id: id.describe(
    "A comment's or a typed question's id. For a request or a chat, the request's",
  ),
});

export const reportSchema = blockSchema.extend({
  reason: z.enum(Object.keys(REPORT_REASONS), "Pick what's wrong."),
  description: optionalText(COMMENT_LENGTH),
});
