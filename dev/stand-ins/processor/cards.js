import { randomUUID } from "node:crypto";

import { sql } from "@fourways/backend/platform/database";
import cardValidator from "card-validator";

import { TEST_CARDS } from "../../test-cards.js";

const testCardWith = (field, value) =>
  Object.values(TEST_CARDS).find((card) => card[field] === value);

/** All that the books keep of a card. */
const summarize = ({ number, exp_month, exp_year }) => ({
  brand: cardValidator.number(number).card.niceType,
  last4: number.slice(-4),
  expMonth: Number(exp_month),
  expYear: 2000 + (exp_year % 100),
  behavior: testCardWith("number", number)?.behavior,
});

function problemWith({ number, exp_month, exp_year, cvc }) {
  if (!cardValidator.number(number).isValid) return { number: "Check the card number." };
  if (!cardValidator.expirationDate(`${exp_month}/${exp_year}`).isValid) {
    return { exp_month: "Check the expiration date." };
  }
  if (!cardValidator.cvv(String(cvc), [3, 4]).isValid) return { cvc: "Check the security code." };
  return null;
}

export function createCards({ db, pagesUrl }) {
  async function cardBehind(token) {
    const testCard = testCardWith("token", token);
    if (testCard) return summarize(testCard);
    return (await db.first(sql`select card from processor.tokens where token = ${token}`))?.card;
  }

  return {
    /** Resolves to `{ token }` for the details of a card, or to the `{ fields }` that are wrong. */
    async tokenize(typed) {
      const details = { ...typed, number: String(typed.number).replace(/[ -]/g, "") };
      const fields = problemWith(details);
      if (fields) return { fields };

      const token = `tok_${randomUUID()}`;
      await db.run(sql`insert into processor.tokens values (${token}, ${summarize(details)})`);
      return { token };
    },

    async startHostedEntry({ returnUrl }) {
      const id = randomUUID();
      await db.run(sql`insert into processor.entry_sessions values (${id}, ${returnUrl})`);
      return { url: `${pagesUrl}/entry/${id}` };
    },

    findEntrySession: (id) =>
      db.first(sql`select return_url from processor.entry_sessions where id = ${id}`),

    async save({ userId, token }) {
      const card = await cardBehind(token);
      if (!card) return null;

      const methodRef = `card_${userId}_${token}`;
      await db.run(sql`
        insert into processor.cards values (${methodRef}, ${userId}, ${card}) on conflict do nothing`);
      const { behavior: _behavior, ...shown } = card;
      return { methodRef, ...shown };
    },

    async remove({ methodRef }) {
      await db.run(sql`delete from processor.cards where method_ref = ${methodRef}`);
    },

    find: async (methodRef) =>
      (await db.first(sql`select card from processor.cards where method_ref = ${methodRef}`))?.card,

    list: () => db.all(sql`select method_ref, user_id from processor.cards`),
  };
}
