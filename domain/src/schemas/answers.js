import * as z from "zod";

import { MAX_JSON_BYTES } from "../limits.js";
import { code, text } from "./fields.js";

// Counted before they are read, since finding fault with thousands would stall the server.
const MAX_PARTS = 50;
const BY_KEY = `Send up to ${MAX_PARTS} answers as an object, by the keys of their questions.`;
const UNREADABLE = "That can't be read as an answer.";

const keyed = (value, message) =>
  z
    .looseObject({}, message)
    .refine((given) => Object.keys(given).length <= MAX_PARTS, message)
    .pipe(z.record(code(), value, message));

// Length is left to each question, so that an answer which is no longer asked for blocks nothing.
const single = z.union([text({ max: MAX_JSON_BYTES }), z.number(), z.boolean()]).nullish();
const part = z.union([single, keyed(single, UNREADABLE)]);

export const anyAnswer = z.union([part, z.array(part).max(MAX_PARTS, UNREADABLE)], UNREADABLE);

/** The most that any answers can be, asked for or not. `readAnswers` holds them to their type. */
export const anyAnswers = keyed(anyAnswer, BY_KEY);
