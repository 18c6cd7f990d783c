import { MINUTE, SECOND } from "./time.js";

// An alert is a text or a mail about a notification that nobody has read.

export const ALERT_DELAY = 20 * SECOND;
/** Between two lead alerts to one provider, and between two alerts about one repeated subject. */
export const MIN_ALERT_INTERVAL = 5 * MINUTE;
export const LEAD_WAVES = {
  size: 20,
  interval: 3 * MINUTE,
  maxProviders: 100,
  verifiedQuoteCount: 3,
};

/** What US carriers require in the first text of a recurring program. */
export const TEXT_CONSENT_NOTICE =
  "Job and account alerts. Msg frequency varies. Msg&data rates may apply. Reply STOP to opt out, HELP for help.";
