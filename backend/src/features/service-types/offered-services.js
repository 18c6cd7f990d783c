import { invalid } from "#src/platform/errors";

import { selectActiveCodes } from "./service-type-sql.js";

/** A provider can take up only active types, but need not drop a retired one to save a profile. */
export async function assertServicesOffered(db, codes, alreadyHeld) {
  const allowed = new Set([...(await selectActiveCodes(db)), ...(alreadyHeld ?? [])]);
  if (!codes.every((code) => allowed.has(code))) {
    throw invalid({ service_types: "Pick from the listed services." });
  }
}
