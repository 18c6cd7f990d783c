import { STARTING_TYPES } from "@fourways/domain/service-types/starting-types";

import { commands } from "./commands.js";
import { routes } from "./routes.js";
import { upsertStartingType } from "./service-type-sql.js";

async function loadStartingTypes(db) {
  for (const type of STARTING_TYPES) await upsertStartingType(db, type);
}

export const serviceTypes = { routes, commands, referenceData: [loadStartingTypes] };
