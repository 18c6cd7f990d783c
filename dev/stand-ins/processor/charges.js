import { sql } from "@fourways/backend/platform/database";
import { DECLINE_REASONS } from "@fourways/domain/schemas/payments";
import { after, DAY } from "@fourways/domain/time";

import { DECLINED_CENTS } from "../../test-cards.js";

const HOLD_LIFETIME = 7 * DAY;
const SHORT_HOLD_LIFETIME = 2 * DAY;

function decide(card, amountCents, isRefused) {
  if (!card || isRefused || amountCents === DECLINED_CENTS) return ["declined", "declined"];
  if (card.behavior in DECLINE_REASONS) return ["declined", card.behavior];
  return [card.behavior === "bank_check" ? "requires_action" : "authorized", null];
}

/** Each call changes the books in one statement, so a killed process leaves them whole. */
export function createCharges({ db, clock, pagesUrl, quirks }, cards) {
  const isHeld = () => sql`(state = 'authorized' and expires_at > ${clock.now()})`;
  const columns = () => sql`
    ref, method_ref, amount_cents, captured_cents, refunded_cents, chargeback_cents, decline_code,
    return_url, expires_at,
    case when state <> 'authorized' or ${isHeld()} then state else 'expired' end as state`;

  const find = (ref) =>
    db.first(sql`select ${columns()} from processor.charges where ref = ${ref}`);

  const asCharge = (row) =>
    row
      ? {
          state: row.state,
          txnId: `txn_${row.ref}`,
          ...(row.state === "authorized" && { expiresAt: row.expires_at }),
          ...(row.state === "captured" && {
            capturedCents: row.captured_cents,
            refundedCents: row.refunded_cents,
            chargebackCents: row.chargeback_cents,
          }),
          ...(row.state === "declined" && { declineCode: row.decline_code }),
          ...(row.state === "requires_action" && { actionUrl: `${pagesUrl}/bank/${row.ref}` }),
        }
      : { state: "not_found" };

  /** Makes a change if the charge allows it, and either way answers with the charge as it stands. */
  const change = async (ref, statement) =>
    asCharge((await db.first(sql`${statement} returning ${columns()}`)) ?? (await find(ref)));

  return {
    async authorize({ ref, amountCents, methodRef, returnUrl }, isRefused) {
      const card = await cards.find(methodRef);
      const [state, declineCode] = decide(card, amountCents, isRefused);
      const lifetime = quirks.has("early_expiry") ? SHORT_HOLD_LIFETIME : HOLD_LIFETIME;
      const charge = await change(
        ref,
        sql`insert into processor.charges
            (ref, state, decline_code, amount_cents, method_ref, behavior, expires_at, return_url)
          values (${ref}, ${state}, ${declineCode}, ${amountCents}, ${methodRef}, ${card?.behavior},
            ${after(clock.now(), lifetime)}, ${returnUrl})
          on conflict do nothing`,
      );
      if (card?.behavior === "lose_response") throw new Error("This test card loses the response.");
      return charge;
    },

    capture({ ref, amountCents }, isRefused) {
      const goesThrough = sql`(not ${isRefused} and behavior is distinct from 'no_capture'
        and ${amountCents} between 1 and amount_cents)`;
      return change(
        ref,
        sql`update processor.charges
          set state = case when ${goesThrough} then 'captured' else 'declined' end,
            captured_cents = case when ${goesThrough} then ${amountCents} else 0 end,
            decline_code = case when not ${goesThrough} then 'declined' end
          where ref = ${ref} and ${isHeld()}`,
      );
    },

    void: ({ ref }) =>
      change(
        ref,
        sql`update processor.charges set state = 'voided'
          where ref = ${ref} and (${isHeld()} or state = 'requires_action')`,
      ),

    lookup: async ({ ref }) => asCharge(await find(ref)),

    answerBankCheck: (ref, isApproved) =>
      db.run(sql`
        update processor.charges
        set state = ${isApproved ? "authorized" : "declined"},
          decline_code = ${isApproved ? null : "authentication_failed"}
        where ref = ${ref} and state = 'requires_action'`),

    lapse: (ref) =>
      db.run(sql`update processor.charges set expires_at = '-infinity' where ref = ${ref}`),

    /** The cardholder's bank takes `cents` back. A lower amount later is a chargeback that was won. */
    chargeBack: (ref, cents) =>
      db.run(sql`update processor.charges set chargeback_cents = ${cents} where ref = ${ref}`),

    /** The card network rejects a capture that was reported as done. */
    failCapture: (ref) =>
      db.run(sql`
        with refunds as (update processor.refunds set state = 'failed' where ref = ${ref})
        update processor.charges
        set state = 'declined', decline_code = 'declined', captured_cents = 0, refunded_cents = 0
        where ref = ${ref}`),

    find,
    list: () => db.all(sql`select ${columns()} from processor.charges order by position`),
  };
}
