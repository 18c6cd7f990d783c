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

    lookup: async ({ refundRef }) =>
      (await db.first(
        sql`select state from processor.refunds where refund_ref = ${refundRef}`,
      )) ?? {
        state: "not_found",
      },

    /** The cardholder's bank sends a finished refund back. */
    reverse: (refundRef) =>
      db.run(sql`
        with refund as (
          update processor.refunds set state = 'failed'
          where refund_ref = ${refundRef} and state = 'refunded' returning ref, amount_cents
        )
        update processor.charges charge set refunded_cents = refunded_cents - refund.amount_cents
        from refund where charge.ref = refund.ref`),

    list: () => db.all(sql`select refund_ref, ref, amount_cents, state from processor.refunds`),
  };
}
