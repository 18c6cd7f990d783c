import { PAGE_SIZE } from "@fourways/domain/limits";
import { id, wholeNumber } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { numberInQuery } from "./validate.js";

const BAD_CURSOR = "Use the `next` value of the previous page.";

const encode = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

function decode(cursor, positionSchema) {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    return null;
  }
}

/** The position of a row in a list that is ordered by a time and then an id. */
export const timeAndId = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[12]/), id]);

/** The `?cursor=` and `?limit=` of a list. A cursor holds the sort keys of the last row sent. */
export const pageQuery = (positionSchema) =>
  z.object({
    cursor: z
      .string(BAD_CURSOR)
      .transform((cursor) => decode(cursor, positionSchema))
      .refine(Boolean, BAD_CURSOR)
      .optional(),
    limit: numberInQuery(
      wholeNumber(PAGE_SIZE, `Ask for ${PAGE_SIZE.min} to ${PAGE_SIZE.max} items.`),
    ).default(PAGE_SIZE.default),
  });

/** `rows` is the result of asking for one more than `limit`. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? encode(positionOf(items.at(-1))) : null };
}

export const pageOf = (itemSchema) =>
  z.strictObject({ items: z.array(itemSchema), next: z.string().nullable() });
