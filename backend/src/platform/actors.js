import { ApiError, wrongRole } from "./errors.js";

/*
 * An actor is whoever causes an operation, as `{ kind, id }`. An account's kind is its role, or
 * "newcomer" until it has chosen one.
 */

/** For sweeps, and for outcomes that the payment processor decides. */
export const SYSTEM_ACTOR = Object.freeze({ kind: "system", id: null });

export const COMMAND_LINE_ACTOR = Object.freeze({ kind: "operator", id: null });

/** Throws a 403 unless `kinds` lists the kind of `actor`. */
export function assertActorKind(actor, kinds) {
  if (kinds.includes(actor.kind)) return;
  if (kinds.includes("operator")) throw wrongRole("Only an operator can do this.");
  if (actor.kind === "newcomer") throw wrongRole("Finish setting up your profile first.");
  throw wrongRole(`Only a ${kinds.join(" or ")} can do this.`);
}

/** Throws a 403 if `actor` is a suspended account, or pays for one. Only the account is told why. */
export function assertNotSuspended({ suspension_reason, is_trucker_suspended }) {
  if (is_trucker_suspended) {
    throw new ApiError(403, "suspended", "This request can't be booked. Check with the driver.");
  }
  if (!suspension_reason) return;
  throw new ApiError(403, "suspended", `Your account is suspended: ${suspension_reason}`);
}
