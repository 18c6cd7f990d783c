import { sql } from "#src/platform/database";

import { balanceOfProvider } from "./balance-sql.js";

export const selectStrandedBalances = (db) =>
  db.all(sql`
    select p.user_id, balance.cents
    from provider_profiles p join users u on u.id = p.user_id,
      lateral (select ${balanceOfProvider} as cents) balance
    where u.deleted_at is not null
      and (balance.cents < 0 or (balance.cents > 0 and not p.payouts_ready))`);
