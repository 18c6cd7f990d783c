import * as z from "zod";

import { invalid } from "./errors.js";

/** The value as `schema` reads it, or a 422 with the first problem of each field. */
export function validate(schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;

  const fields = new Map();
  for (const { path, message } of error.issues) {
    const field = path.join(".") || "body";
    if (!fields.has(field)) fields.set(field, message);
  }
  throw invalid(Object.fromEntries(fields));
}

/** Reads a number from a query string, where a blank must not pass for zero. */
export const numberInQuery = (schema) =>
  z.preprocess((typed) => (/\S/.test(typed) ? Number(typed) : NaN), schema);
