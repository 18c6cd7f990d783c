import { sql } from "@fourways/backend/platform/database";
import { after, DAY, MINUTE } from "@fourways/domain/time";

const TRANSIT_TIME = MINUTE;
const FUNDING_DELAY = 2 * DAY;

export function createPayouts({ db, clock, pagesUrl, quirks }) {
  const state =
    () => sql`case when arrives_at is null then 'failed' when is_returned then 'returned'
    when funded_at > ${clock.now()} then 'pending'
    when arrives_at <= ${clock.now()} then 'paid' else 'in_transit' end as state`;

  const lookupAccount = async ({ accountRef }) =>
    (await db.first(sql`
      select ready from processor.payout_accounts where account_ref = ${accountRef}`)) ?? {
      ready: false,
    };

  const lookup = async ({ ref }) =>
    (await db.first(sql`
      select ${state()}, amount_cents as "amountCents" from processor.payouts where ref = ${ref}`)) ?? {
      state: "not_found",
    };

  return {
    async startSetup({ userId, returnUrl }) {
      const accountRef = `acct_${userId}`;
      await db.run(sql`
        insert into processor.payout_accounts (account_ref, return_url)
        values (${accountRef}, ${returnUrl})
        on conflict (account_ref) do update set return_url = excluded.return_url`);
      return { accountRef, url: `${pagesUrl}/payout-setup/${accountRef}` };
    },

    /** New bank details also release the payouts that were returned to the account. */
    finishSetup: (accountRef) =>
      db.first(sql`
        with resent as (
          update processor.payouts set is_returned = false
          where account_ref = ${accountRef} and is_returned
        )
        update processor.payout_accounts set ready = true where account_ref = ${accountRef}
        returning return_url`),

    async payOut({ ref, accountRef, amountCents }, isRefused) {
      const { ready } = await lookupAccount({ accountRef });
      const fundedAt = quirks.has("delayed_funds") ? after(clock.now(), FUNDING_DELAY) : null;
      const arrivesAt = ready && !isRefused ? after(fundedAt ?? clock.now(), TRANSIT_TIME) : null;
      await db.run(sql`
        insert into processor.payouts (ref, account_ref, amount_cents, arrives_at, funded_at)
        values (${ref}, ${accountRef}, ${amountCents}, ${arrivesAt}, ${fundedAt})
        on conflict do nothing`);
      return lookup({ ref });
    },

    /** The bank returns a payout to the platform, whatever its state was. */
    returnPayout: (ref) =>
      db.run(sql`update processor.payouts set arrives_at = null where ref = ${ref}`),

    /** The bank returns a payout, and the money stays in the provider's account here. */
    returnToAccount: (ref) =>
      db.run(sql`update processor.payouts set is_returned = true where ref = ${ref}`),

    lookupAccount,
    lookup,
    list: () =>
      db.all(sql`select ref, account_ref, amount_cents, ${state()} from processor.payouts`),
  };
}
