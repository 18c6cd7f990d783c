import { addCard, quotedJob } from "#test/support/jobs";
import { postRequest, reread, sendInquiry } from "#test/support/requests";

import { pickPhotos } from "./support/drafts.js";
import { expect, test } from "./support/fixtures.js";

async function askDriver(shop, question) {
  await shop.tapOn("Ask the driver");
  await shop.tapOn(question);
  await shop.sees(`You asked: ${question}`);
}

test("a bare tow request goes through two shops' questions to a booked quote", async ({
  world,
  openPhone,
}) => {
  const [trucker, provider, rival] = [
    await world.trucker(),
    await world.provider(),
    await world.provider(),
  ];
  await addCard(trucker);
  const request = await postRequest(trucker, {
    description: "Truck won't move.",
    answers: { problem: "wont_move" },
  });
  const [cab, shop, rivalShop] = await Promise.all(
    [trucker, provider, rival].map((person) => openPhone(person, `/request/${request.id}`)),
  );

  for (const name of ["Add line", "Towed miles"]) await shop.tapOn(name);
  await askDriver(shop, "Empty or loaded?");
  await askDriver(rivalShop, "Empty or loaded?");
  await askDriver(rivalShop, "Where to?");

  await cab.sees("2 providers need this to quote · 1 more");
  await cab.tapOn("Loaded");
  await cab.enter("Where to?", "davenport ia");
  await cab.tapOn(/^Davenport, IA/);
  await cab.tapOn("Send answer");

  await expect(shop.field("Towed miles quantity")).toHaveValue(/^\d+$/);
  await shop.enter("Towed miles quantity", "42");
  await shop.enter("Towed miles rate", "10");
  for (const name of ["Add line", "Sales tax"]) await shop.tapOn(name);
  await shop.enter("Sales tax percent", "8.25");
  for (const name of ["35 minutes", "Send quote"]) await shop.tapOn(name);

  await cab.tapOn("Accept quote");
  await cab.tapOn(/^Confirm and hold \$454\.65/);
  await expect(shop.control("En route")).toBeVisible();
});

test("a driver answers a request for a photo, and a question in a shop's own words", async ({
  world,
  openPhone,
}) => {
  const { trucker, provider, request } = await quotedJob(world);
  await sendInquiry(provider, request, { question_key: "photo" });
  await sendInquiry(provider, request, { text: "Air ride or springs?" });
  const cab = await openPhone(trucker, `/request/${request.id}`);

  await pickPhotos(cab, "Library");
  await cab.enter("Your answer", "Air ride");
  await cab.tapOn("Send answer");

  await cab.sees("Added after this quote · Photo · Air ride or springs? “Air ride”");
});

test("changing an answer warns the driver, and tells the shop what changed", async ({
  world,
  openPhone,
}) => {
  const { trucker, provider, request } = await quotedJob(world, {
    request: { answers: { load: "empty" } },
  });
  const cab = await openPhone(trucker, `/request/${request.id}`);
  const shop = await openPhone(provider, `/request/${request.id}`);

  await cab.tapOn("Add or change details");
  for (const name of ["Loaded", "Save changes"]) await cab.tapOn(name);
  await cab.sees("Withdraw 1 quote?");
  expect((await reread(trucker, request)).answers).toEqual({ load: "empty" });
  await cab.tapOn("Save and withdraw");

  await cab.sees("No quotes yet");
  await shop.sees("Load: Loaded");
});

test("Pass hides a lead, and Undo brings it back", async ({ world, openPhone }) => {
  const provider = await world.provider();
  await postRequest(await world.trucker());
  const shop = await openPhone(provider);

  await shop.tapOn(/^Towing · emergency/);
  await shop.tapOn("Pass");
  await shop.sees("No leads in your area right now");
  await shop.tapOn("Undo");

  await shop.sees("1 lead");
  await shop.doesNotSee("You passed on a lead");
});
