import * as z from "zod";

import { INQUIRY_LENGTH, NOTE_LENGTH } from "../limits.js";
import { anyAnswer } from "./answers.js";
import { code, id, optionalText, text } from "./fields.js";

export const replyText = text({ min: 1, ...NOTE_LENGTH }, "Type your answer.");

export const newInquirySchema = z
  .object({
    id: id.optional(),
    question_key: code("Use the key of one of the service's questions, or photo.").nullish(),
    text: optionalText(INQUIRY_LENGTH),
  })
  .refine(({ question_key, text }) => Boolean(question_key) !== Boolean(text), {
    path: ["text"],
    error: "Pick a question, or type one.",
  });

export const inquiryAnswerSchema = z
  .object({
    answer: anyAnswer.describe("As in a request's answers, some text, or a photo's id"),
    skip: z.boolean("Use true or false.").optional().describe("The driver cannot answer"),
  })
  .refine(({ answer, skip }) => Boolean(skip) === (answer == null), {
    path: ["answer"],
    error: "Give an answer, or skip the question.",
  });
