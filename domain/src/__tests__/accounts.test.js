import assert from "node:assert/strict";
import { test } from "node:test";

import { emailAddress, truckerProfileSchema } from "../schemas/accounts.js";

const parseProfile = (fields) =>
  truckerProfileSchema.safeParse({
    role: "trucker",
    display_name: "Dana",
    phone: "563-555-0142",
    ...fields,
  });

test("a name of invisible characters is an empty one", () => {
  for (const display_name of ["\u200b\u200b", "\u200d \u2060", "\u3164", "\u2800", "\u00ad"]) {
    assert.equal(parseProfile({ display_name }).error?.issues[0].message, "Enter your name.");
  }
});

test("optional text of invisible characters is null", () => {
  assert.equal(parseProfile({ truck_unit: "\u200b" }).data.truck_unit, null);
});

test("a joiner inside a visible name is kept", () => {
  const display_name = "Dana 👩\u200d🔧";
  assert.equal(parseProfile({ display_name }).data.display_name, display_name);
});

test("an email address can hold the punctuation that mail allows", () => {
  for (const address of ["j&b@example.com", "o'neil+tow@example.com", "a/p=1#2@shop.example.co"]) {
    assert.equal(emailAddress.safeParse(address).data, address);
  }
});

test("what is not exactly one email address is refused", () => {
  for (const typed of [
    "a@b",
    "a..b@example.com",
    "a,b@example.com",
    "a@example.com;b@example.com",
    "A <a@example.com>",
  ]) {
    assert.equal(emailAddress.safeParse(typed).success, false, typed);
  }
});
