import { formatMoney } from "@fourways/domain/money";

import { selectStrandedBalances } from "./audit-sql.js";

/** A sentence for each refund, payout or balance that is stuck or differs. It changes nothing. */
export async function auditEarnings({ db }) {
  return (await selectStrandedBalances(db)).map(
    ({ user_id, cents }) =>
      `Deleted account ${user_id} has a balance of ${formatMoney(cents)} that no payout can settle.`,
  );
}
