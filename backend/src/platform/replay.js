import { hash } from "node:crypto";

import { conflict, notFound } from "./errors.js";

const withSortedKeys = (_key, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Stored beside a record whose id the client chose, to tell a retry from a different body. */
export const hashBody = (body) => hash("sha256", JSON.stringify(body, withSortedKeys), "buffer");

/** Passes if `earlier`, an `{ owner_id, body_hash }`, came from the same account and body. */
export function assertReplay(thing, earlier, user, bodyHash) {
  if (earlier.owner_id !== user.id) throw notFound(thing);
  if (!earlier.body_hash?.equals(bodyHash)) {
    throw conflict("already_saved", `That ${thing} was already saved with different details.`);
  }
}
