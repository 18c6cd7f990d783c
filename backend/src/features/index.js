import { healthRoutes } from "#src/platform/health-routes";

import { accounts } from "./accounts/index.js";
import { bookings } from "./bookings/index.js";
import { chat } from "./chat/index.js";
import { earnings } from "./earnings/index.js";
import { notifications } from "./notifications/index.js";
import { payments } from "./payments/index.js";
import { photos } from "./photos/index.js";
import { places } from "./places/index.js";
import { quotes } from "./quotes/index.js";
import { ratings } from "./ratings/index.js";
import { receipts } from "./receipts/index.js";
import { requests } from "./requests/index.js";
import { serviceTypes } from "./service-types/index.js";

const features = [
  requests,
  quotes,
  bookings,
  ratings,
  notifications,
  chat,
  accounts,
  serviceTypes,
  payments,
  earnings,
  receipts,
  photos,
  places,
];

const gather = (part) => features.flatMap((feature) => feature[part] ?? []);

export const routes = [...gather("routes"), ...healthRoutes];
export const socketEvents = gather("socketEvents");
export const sweeps = gather("sweeps");
export const commands = gather("commands");
/** Functions of a database transaction that load what a new installation starts with. */
export const referenceData = gather("referenceData");
