import { healthRoutes } from "#src/platform/health-routes";

import { accounts } from "./accounts/index.js";
import { authenticate } from "./accounts/sessions.js";
import { admin } from "./admin/index.js";
import { agenda } from "./agenda/index.js";
import { bookings } from "./bookings/index.js";
import { chat } from "./chat/index.js";
import { operatorConsole } from "./console/index.js";
import { deletion } from "./deletion/index.js";
import { disputes } from "./disputes/index.js";
import { earnings } from "./earnings/index.js";
import { erasures } from "./erasures/index.js";
import { editing } from "./editing/index.js";
import { map } from "./map/index.js";
import { liabilities } from "./liabilities/index.js";
import { notifications } from "./notifications/index.js";
import { operators } from "./operators/index.js";
import { authenticateOperator, isOperatorToken } from "./operators/sessions.js";
import { passes } from "./passes/index.js";
import { payers } from "./payers/index.js";
import { authenticatePaymentToken, isPaymentToken } from "./payers/tokens.js";
import { payments } from "./payments/index.js";
import { photos } from "./photos/index.js";
import { places } from "./places/index.js";
import { posting } from "./posting/index.js";
import { profiles } from "./profiles/index.js";
import { quotes } from "./quotes/index.js";
import { ratings } from "./ratings/index.js";
import { receipts } from "./receipts/index.js";
import { reconciliation } from "./reconciliation/index.js";
import { refunds } from "./refunds/index.js";
import { reports } from "./reports/index.js";
import { requestViews } from "./request-views/index.js";
import { resolutions } from "./resolutions/index.js";
import { serviceTypes } from "./service-types/index.js";
import { signIn } from "./sign-in/index.js";
import { tracking } from "./tracking/index.js";
import { verification } from "./verification/index.js";

const features = [
  posting,
  requestViews,
  quotes,
  editing,
  passes,
  bookings,
  tracking,
  ratings,
  notifications,
  agenda,
  chat,
  signIn,
  accounts,
  profiles,
  verification,
  reports,
  deletion,
  erasures,
  liabilities,
  serviceTypes,
  payers,
  payments,
  disputes,
  resolutions,
  refunds,
  reconciliation,
  earnings,
  receipts,
  photos,
  places,
  admin,
  operators,
  map,
  operatorConsole,
];

const collectParts = (part) => features.flatMap((feature) => feature[part] ?? []);

/** Resolves to the actor of a bearer token, or to nothing. */
export function authenticateToken(context, token) {
  if (isOperatorToken(token)) return authenticateOperator(context, token);
  if (isPaymentToken(token)) return authenticatePaymentToken(context, token);
  return authenticate(context, token);
}

export const pages = collectParts("pages");
export const routes = [...collectParts("routes"), ...healthRoutes];
/** The kinds of actor that can open a socket. */
export const socketActors = ["newcomer", "trucker", "provider"];
export const socketEvents = collectParts("socketEvents");
export const sweeps = collectParts("sweeps");
/**
 * What an alert can carry, as `{ name, build(context, { channel, request_id, enclosure }) }`. At each
 * try, `build` resolves to `{ link?, attachments? }`, or to null to drop the alert.
 */
export const enclosures = collectParts("enclosures");
export const commands = collectParts("commands");
/** Functions of a database transaction that load what a new installation starts with. */
export const referenceData = collectParts("referenceData");
