import { sql } from "@fourways/backend/platform/database";

export function createRefunds({ db }) {
  return {
    refund: ({ ref, refundRef, amountCents }, isRefused) =>
      db.transaction(async (books) => {
        await books.run(sql`select pg_advisory_xact_lock(hashtext(${refundRef}))`);
        const earlier = await books.first(sql`
          select state from processor.refunds where refund_ref = ${refundRef}`);
        if (earlier) return earlier;

        const wasReturned = await books.run(sql`
          update processor.charges set refunded_cents = refunded_cents + ${amountCents}
          where ref = ${ref} and not ${isRefused}
            and ${amountCents} between 1 and captured_cents - refunded_cents`);
        return books.first(sql`
          insert into processor.refunds
          values (${refundRef}, ${ref}, ${amountCents}, ${wasReturned ? "refunded" : "failed"})
          returning state`);
      }),

    list: () => db.all(sql`select refund_ref, ref, amount_cents, state from processor.refunds`),
  };
}
