import { hash } from "node:crypto";

import { conflict, notFound } from "./errors.js";

const sortKeys = (_key, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const hashBody = (body) => hash("sha256", JSON.stringify(body, sortKeys), "buffer");

/**
 * Creates a record whose id the client chose, or resolves to the existing one on a retry.
 *
 *   name              the record's name in error messages
 *   body              what a retry must repeat exactly
 *   findExisting()    resolves to the record with its `owner_id` and `body_hash`, if it exists
 *   insert(bodyHash)  resolves to the new record, or to nothing if its id was taken concurrently
 */
export async function insertOnce(actor, { name, body, findExisting, insert }) {
  const bodyHash = hashBody(body);
  const existing = await findExisting();
  if (!existing) {
    const inserted = await insert(bodyHash);
    if (!inserted) throw notFound(name);
    return inserted;
  }

  const { owner_id, body_hash, ...record } = existing;
  if (owner_id !== actor.id) throw notFound(name);
  if (!body_hash?.equals(bodyHash)) {
    throw conflict("already_saved", `That ${name} was already saved with different details.`);
  }
  return record;
}
