import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { brandOf, shapeExpiry, spaceCardNumber, typedCardSchema } from "../card.js";

mock.method(Date, "now", () => new Date(2027, 0, 31, 23, 59).getTime());

const TYPED = { number: "4242 4242 4242 4242", expiry: "08/29", cvc: "123", postal_code: "52773" };
const AMEX = "378282246310005";

const read = (fields) => typedCardSchema.parse({ ...TYPED, ...fields });

function problemsOf(fields) {
  const issues = typedCardSchema.safeParse({ ...TYPED, ...fields }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

const keyByKey = (keys, shape) => [...keys].reduce((shown, key) => shape(shown + key), "");

test("a number is spaced as its brand prints it", () => {
  assert.equal(keyByKey("4242424242424242", spaceCardNumber), "4242 4242 4242 4242");
  assert.equal(keyByKey(AMEX, spaceCardNumber), "3782 822463 10005");
  assert.equal(brandOf("5555").niceType, "Mastercard");
  assert.equal(brandOf("").niceType, undefined);
});

test("backspace never sticks on a separator", () => {
  assert.equal(spaceCardNumber("4242 "), "4242");
  assert.equal(shapeExpiry("08/"), "08");
});

test("every usual spelling of a card reads the same", () => {
  const card = {
    number: "4242424242424242",
    exp_month: 8,
    exp_year: 2029,
    cvc: "123",
    postal_code: "52773",
  };
  for (const number of ["4242424242424242", " 4242-4242-4242-4242\n", "4242\u00a0424242424242"]) {
    assert.deepEqual(read({ number }), card);
  }
  for (const expiry of ["0829", "829", "8/29", "08 / 29", "08-2029", "8.2029", "2029-08"]) {
    assert.deepEqual(read({ expiry }), card, expiry);
  }
  assert.deepEqual(read({ cvc: "123 ", postal_code: " 52773" }), card);
});

test("an expiry can be typed key by key, with or without its zero, slash and century", () => {
  for (const keys of ["0130", "1/30", "130", "01/2030"]) {
    assert.equal(keyByKey(keys, shapeExpiry), "01/30", keys);
  }
  assert.equal(keyByKey("122034", shapeExpiry), "12/34");
});

test("a card is good through the last minute of its month", () => {
  assert.deepEqual(problemsOf({ expiry: "01/27" }), {});
  assert.deepEqual(problemsOf({ expiry: "12/26" }), { expiry: "This card has expired." });
});

test("ZIP+4 and Canadian postal codes pass", () => {
  assert.equal(read({ postal_code: "52773-1234" }).postal_code, "52773-1234");
  assert.equal(read({ postal_code: "l6t 5p9" }).postal_code, "L6T 5P9");
});

test("every field says what is wrong with it, all at once", () => {
  assert.deepEqual(problemsOf({ number: "", expiry: "", cvc: "", postal_code: "" }), {
    number: "Enter the card number.",
    expiry: "Use month and year, like 08/29.",
    cvc: "Enter the 3-digit code.",
    postal_code: "Enter the billing ZIP or postal code.",
  });
  assert.deepEqual(problemsOf({ number: "4242 4242" }), { number: "This number is too short." });
  assert.deepEqual(problemsOf({ number: "4242 4242 4242 4243" }), {
    number: "Check the number against your card.",
  });
  assert.deepEqual(problemsOf({ number: AMEX }), { cvc: "Enter the 4-digit code." });
  for (const expiry of ["13/29", "00/29", "12/9", "08/15/29"]) {
    assert.deepEqual(problemsOf({ expiry }), { expiry: "Use month and year, like 08/29." }, expiry);
  }
});
