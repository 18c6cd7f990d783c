import { MINUTE } from "./time.js";

/** How long an emergency can go without a quote before the operators hear of it. */
export const UNQUOTED_TIMEOUT = 10 * MINUTE;

/** How many items of each kind a read of the queue returns. */
export const QUEUE_LIMIT = { min: 1, default: 50, max: 1000 };

export const QUEUE_KINDS = ["unquoted", "late", "dispute", "verification", "report", "finding"];

/** How far back the console's audit compares settled payments. */
export const AUDIT_DAYS = 7;
/** How far back the console adds up payouts. */
export const PAYOUT_TOTAL_DAYS = 30;
