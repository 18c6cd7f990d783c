import { TEST_CARDS } from "@fourways/dev/test-cards";

import { newPhone } from "#test/support/people";

import { expect, test } from "./support/fixtures.js";
import { signInByCode } from "./support/sign-in.js";

async function signUp(world, phone, role) {
  await signInByCode(phone, world, newPhone());
  await phone.tapOn(role);
}

async function signUpTrucker(world, phone) {
  await signUp(world, phone, "Trucker");
  await phone.enter("Your name", "Dana Reyes");
  await phone.tapOn("Save");
}

test("check 1: a new trucker's Home says No requests yet", async ({ world, openPhone }) => {
  const phone = await openPhone(null);

  await signUpTrucker(world, phone);

  await phone.sees("No requests yet");
});

test("two newcomers take a tow from request to paid and rated, with no reload", async ({
  world,
  openPhone,
}) => {
  const [trucker, shop] = await Promise.all([openPhone(null), openPhone(null)]);
  const reloads = [];
  for (const phone of [trucker, shop]) phone.on("load", () => reloads.push(phone.url()));

  await signUpTrucker(world, trucker);
  await signUp(world, shop, "Provider");
  await shop.enter("Business name", "Big River Wrecker");
  await shop.tapOn("Towing");
  await shop.enter("Base address", "davenport ia");
  await shop.tapOn("Davenport, IA");
  await shop.tapOn("Save");
  await shop.sees("No leads in your area right now");

  for (const name of ["Get Help", "Towing", "Confirm location", "Won't move", "Review", "Submit"]) {
    await trucker.tapOn(name);
  }
  await trucker.sees("1 provider notified");

  await shop.tapOn(/^Towing · emergency/);
  await shop.enter("Price", "$1,250.5");
  await shop.tapOn("60 minutes");
  await shop.tapOn("Send quote");

  await trucker.tapOn("Accept quote");
  await trucker.tapOn("Add a card");
  await trucker.enter("Card number", TEST_CARDS.visa.number);
  await trucker.enter("Expiration", "12/34");
  await trucker.enter("Security code", "123");
  await trucker.enter("Billing ZIP", "52773");
  await trucker.tapOn("Save card");
  await trucker.tapOn("Confirm and hold $1,250.50");
  await trucker.sees("$1,250.50 held on Visa");

  for (const name of ["En route", "On site", "Complete", "Complete job"]) await shop.tapOn(name);

  await trucker.sees("$1,250.50 paid with Visa •••• 4242");
  await trucker.tapOn("5 stars");
  await trucker.enter("Comment", "Careful and quick.");
  await trucker.tapOn("Submit rating");

  await shop.sees("Careful and quick.");
  expect(reloads).toEqual([]);
});
