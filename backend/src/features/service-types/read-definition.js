import { readFile, stat } from "node:fs/promises";

import { MAX_JSON_BYTES } from "@fourways/domain/limits";
import { definitionSchema } from "@fourways/domain/service-types/definition";
import * as z from "zod";

const linesOf = (issue) =>
  issue.code === "unrecognized_keys"
    ? issue.keys.map((key) => `${z.core.toDotPath([...issue.path, key])}: There is no such field.`)
    : `${z.core.toDotPath(issue.path) || "The file"}: ${issue.message}`;

const notAnObject = (issue) =>
  issue.expected === "object" ? "Give one object, in braces." : undefined;

/** One service type from a JSON file. The error of a bad one lists every field at fault. */
export async function readDefinition(file) {
  const refusal = (...lines) => new Error([`${file} was not saved.`, ...lines].join("\n  "));

  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw refusal("There is no such file.");
  if (found.size > MAX_JSON_BYTES) throw refusal(`Keep it under ${MAX_JSON_BYTES / 1024} KB.`);

  const bytes = await readFile(file);
  let written;
  try {
    written = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw refusal(`It must be JSON, saved as UTF-8. ${error.message}`);
  }

  const { data, error } = definitionSchema.safeParse(written, { error: notAnObject });
  if (error) throw refusal(...error.issues.flatMap(linesOf));
  return data;
}
