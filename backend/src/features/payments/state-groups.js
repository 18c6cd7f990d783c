import { raw, sql } from "#src/platform/database";

const collected = ["captured", "refunded"];
const charged = ["capturing", "uncollected", ...collected];

/** Sets of the payment states that payment-state.js defines. */
export const STATE_GROUPS = {
  // The processor has neither granted nor declined the hold.
  undecided: ["authorizing", "awaiting_bank"],
  // The payer is waiting for the processor's response.
  processing: ["authorizing", "capturing"],
  // The card may still be charged, so the processor must keep it.
  usingCard: ["authorizing", "authorized", "capturing"],
  // Counted in the job's total.
  approved: ["authorized", ...charged],
  // Due, whether or not it was collected.
  charged,
  collected,
};

/** The states are literals, so that PostgreSQL can use a partial index. */
export function isStateIn(column, group) {
  const literals = STATE_GROUPS[group].map((state) => `'${state}'`);
  return sql`${column} in (${raw(literals.join())})`;
}
