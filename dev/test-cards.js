const card = (name, brand, number, label, behavior) => ({
  token: `tok_${name}`,
  brand,
  number,
  label,
  behavior,
  exp_month: 12,
  exp_year: 2034,
  cvc: "123",
  postal_code: "52773",
});

/**
 * Cards that the stand-in processor knows. Type a `number` into the card form, or save its `token`
 * directly. Any other valid number is approved.
 */
export const TEST_CARDS = {
  visa: card("visa", "Visa", "4242424242424242", "Approved"),
  mastercard: card("mastercard", "Mastercard", "5555555555554444", "Approved"),
  wallet: card("wallet", "Visa", "4000056655665556", "Approved; the test wallet holds it"),
  bankCheck: card("bank_check", "Visa", "4000002500003155", "The bank wants a check", "bank_check"),
  declined: card("declined", "Visa", "4000000000000002", "Declined", "declined"),
  noFunds: card("no_funds", "Visa", "4000000000009995", "Not enough funds", "insufficient_funds"),
  expired: card("expired", "Visa", "4000000000000069", "Expired", "expired_card"),
  wrongDetails: card("wrong", "Visa", "4000000000000127", "Wrong details", "incorrect_details"),
  timeout: card("timeout", "Visa", "4000000000000119", "The response is lost", "lose_response"),
  captureFails: card("no_capture", "Visa", "4000000000000341", "Fails on Complete", "no_capture"),
};

/** The stand-ins decline exactly this amount, on any card. */
export const DECLINED_CENTS = 1300;
