import { sql } from "@fourways/backend/platform/database";
import { after, MINUTE } from "@fourways/domain/time";

const TRANSIT_TIME = MINUTE;

export function createPayouts({ db, clock, pagesUrl }) {
  const state = () => sql`case when arrives_at is null then 'failed'
    when arrives_at <= ${clock.now()} then 'paid' else 'in_transit' end as state`;

  const lookupAccount = async ({ accountRef }) =>
    (await db.first(sql`
      select ready from processor.payout_accounts where account_ref = ${accountRef}`)) ?? {
      ready: false,
    };

  const lookup = async ({ ref }) =>
    (await db.first(sql`select ${state()} from processor.payouts where ref = ${ref}`)) ?? {
      state: "not_found",
    };

  return {
    async startSetup({ userId }) {
      const accountRef = `acct_${userId}`;
      await db.run(sql`
        insert into processor.payout_accounts values (${accountRef}) on conflict do nothing`);
      return { accountRef, url: `${pagesUrl}/payout-setup/${accountRef}` };
    },

    finishSetup: (accountRef) =>
      db.run(sql`
        update processor.payout_accounts set ready = true where account_ref = ${accountRef}`),

    async payOut({ ref, accountRef, amountCents }, isRefused) {
      const { ready } = await lookupAccount({ accountRef });
      const arrivesAt = ready && !isRefused ? after(clock.now(), TRANSIT_TIME) : null;
      await db.run(sql`
        insert into processor.payouts values (${ref}, ${accountRef}, ${amountCents}, ${arrivesAt})
        on conflict do nothing`);
      return lookup({ ref });
    },

    /** The bank returns a payout, whatever its state was. */
    returnPayout: (ref) =>
      db.run(sql`update processor.payouts set arrives_at = null where ref = ${ref}`),

    lookupAccount,
    lookup,
    list: () =>
      db.all(sql`select ref, account_ref, amount_cents, ${state()} from processor.payouts`),
  };
}
