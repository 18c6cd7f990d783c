import { sql } from "#src/platform/database";

// Both are for a query that has a request `r`.
export const totalOfRequest = sql`(select price_cents from quotes where id = r.accepted_quote_id)`;
export const moneyOfRequest = sql`json_build_object('total_cents', ${totalOfRequest})`;

/** The money fields of a request's reply. `money` is null for a viewer who may see none of it. */
export const presentMoney = (money) => ({
  payment: null,
  payment_pending: false,
  extras: [],
  total_cents: money?.total_cents ?? null,
});
