import { randomUUID } from "node:crypto";

import { sql } from "@fourways/backend/platform/database";
import { after, DAY } from "@fourways/domain/time";

/*
 * Ways in which real processors are harder to work with.
 *
 *   late_results    a capture, a void or a refund responds `pending`, and its result comes later
 *   forgotten_keys  a hold, a refund or a payout that is repeated after a day happens a second time
 *   early_expiry    a hold lasts two days
 *   delayed_funds   a payout is `pending` for two days, until its funds are available
 *   hosted_only     there is no `startCardEntry`; "all" leaves this one out
 */
const TIMING_QUIRKS = ["late_results", "forgotten_keys", "early_expiry", "delayed_funds"];
const QUIRKS = [...TIMING_QUIRKS, "hosted_only"];

const LATE_METHODS = ["capture", "void", "refund"];
const CREATING_METHODS = ["authorize", "refund", "payOut"];
const KEY_LIFETIME = DAY;

/** `setting` is a comma-separated list of QUIRKS, in which "all" stands for TIMING_QUIRKS. */
export function parseQuirks(setting = "") {
  const names = setting
    .split(/[\s,]+/)
    .filter(Boolean)
    .flatMap((name) => (name === "all" ? TIMING_QUIRKS : name));
  const unknownName = names.find((name) => !QUIRKS.includes(name));
  if (unknownName) {
    throw new Error(`PROCESSOR_QUIRKS has "${unknownName}". Use all, or ${QUIRKS.join(", ")}.`);
  }
  return new Set(names);
}

/** Resolves to "new", "known" or "expired". */
async function registerKey({ db, clock }, key) {
  const insertedCount = await db.run(sql`
    insert into processor.keys values (${key}, ${clock.now()}) on conflict do nothing`);
  if (insertedCount > 0) return "new";

  const expiredCount = await db.run(sql`
    update processor.keys set first_used_at = ${clock.now()}
    where key = ${key} and first_used_at <= ${after(clock.now(), -KEY_LIFETIME)}`);
  return expiredCount > 0 ? "expired" : "known";
}

/** Applies the quirks that depend on whether a call is a repeat. */
export const withQuirks = (parts, method, call) => async (args, isRefused) => {
  const isLate = parts.quirks.has("late_results") && LATE_METHODS.includes(method);
  const forgetsKeys = parts.quirks.has("forgotten_keys") && CREATING_METHODS.includes(method);
  if (!isLate && !forgetsKeys) return call(args, isRefused);

  const keyField = method === "refund" ? "refundRef" : "ref";
  const keyStatus = await registerKey(parts, `${method} ${args[keyField]}`);
  if (forgetsKeys && keyStatus === "expired") {
    return call({ ...args, [keyField]: randomUUID() }, isRefused);
  }

  const response = await call(args, isRefused);
  return isLate && keyStatus === "new" ? { state: "pending" } : response;
};
