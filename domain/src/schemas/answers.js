import * as z from "zod";

import { NOTE_LENGTH } from "../limits.js";
import { code, text } from "./fields.js";

const name = code();
const single = z.union([text(NOTE_LENGTH), z.number(), z.boolean()]).nullish();
const part = z.union([single, z.record(name, single)]);

/** The most that any answers can be, asked for or not. `readAnswers` holds them to their type. */
export const anyAnswers = z.record(
  name,
  z.union([part, z.array(part)], "That can't be read as an answer."),
  "Send answers as an object, by the keys of their questions.",
);
