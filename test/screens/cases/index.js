import { COMBINED_CASES } from "./combined.js";
import { DISPUTE_CASES } from "./disputes.js";
import { INQUIRY_CASES } from "./inquiries.js";
import { PAYER_CASES } from "./payers.js";
import { PROVIDER_CASES } from "./provider.js";
import { SHARED_CASES } from "./shared.js";
import { TRUCKER_CASES } from "./trucker.js";
import { TRUST_CASES } from "./trust.js";

const DEFAULTS = { setup: [], device: {}, actions: [], substates: {}, hasNetworkStates: false };

/**
 * Every screen and sheet. A case has these properties:
 *
 * - `name`: the prefix of its screenshot files.
 * - `user`: the fixture's user to sign in as. Omit it to stay signed out.
 * - `path`: the route to open. `:request` and `:quote` become the ids of the fixture's records.
 * - `setup`: functions from support/setup.js, run before the app opens.
 * - `device`: settings for the preview's GPS and push stand-ins.
 * - `actions`: functions from support/actions.js, run before the first screenshot.
 * - `substates`: further named lists of actions, run in order, each followed by a screenshot.
 * - `hasNetworkStates`: whether to also capture it loading, failed and offline.
 */
export const SCREEN_CASES = [
  ...COMBINED_CASES,
  ...SHARED_CASES,
  ...DISPUTE_CASES,
  ...TRUST_CASES,
  ...INQUIRY_CASES,
  ...PAYER_CASES,
  ...TRUCKER_CASES.map((screenCase) => ({ user: "trucker", ...screenCase })),
  ...PROVIDER_CASES.map((screenCase) => ({ user: "provider", ...screenCase })),
].map((screenCase) => ({ ...DEFAULTS, ...screenCase }));
