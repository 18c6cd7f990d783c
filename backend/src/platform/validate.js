import * as z from "zod";

import { invalid } from "./errors.js";

const inPlainWords = ({ expected }) => (expected === "object" ? "Send a JSON object." : undefined);

const without = (fields, isLeftOut) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => !isLeftOut(value, name)));

/** The value as `schema` reads it, or a 422 with the first problem of each field. */
export function validate(schema, value) {
  const { success, data, error } = schema.safeParse(value, { error: inPlainWords });
  if (success) return data;

  const fields = new Map();
  for (const { path, message } of error.issues) {
    const field = path.join(".") || "body";
    if (!fields.has(field)) fields.set(field, message);
  }

  // Many clients write an absent field as null.
  const isRefusedNull = (given, name) => given === null && fields.has(name);
  if ([...fields.keys()].some((name) => value?.[name] === null)) {
    return validate(schema, without(value, isRefusedNull));
  }
  throw invalid(Object.fromEntries(fields));
}

const isBlank = (typed) => String(typed).trim() === "";

/** As `validate`, where a blank such as `?after=` is as if left out. */
export const validateQuery = (schema, query) => validate(schema, without(query, isBlank));

export const numberInQuery = (schema) => z.preprocess((typed) => Number(String(typed)), schema);
