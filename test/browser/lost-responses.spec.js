import { TEST_CARDS } from "@fourways/dev/test-cards";

import { chargesOf, newsFor } from "#test/support/books";
import { addCard } from "#test/support/jobs";

import {
  describeBlowout,
  onlyRequestOf,
  pickPhotos,
  REQUEST_PAGE,
  reviewAndSubmit,
} from "./support/drafts.js";
import { expect, test } from "./support/fixtures.js";

/** Each kind of write reaches the server, but the first time its response never comes back. */
async function dropFirstResponses(page, dropped) {
  const isFirst = (kind) => !dropped.has(kind) && dropped.add(kind);

  await page.route("**/api/**", async (route) => {
    const call = route.request();
    const name = call.url().split("/").at(-1);
    const kind = name === "status" ? call.postDataJSON().status : name;
    if (call.method() === "GET" || name === "entry" || !isFirst(kind)) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.routeWebSocket("**/api/ws*", (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (JSON.parse(frame).type === "message" && isFirst("message")) socket.close();
      else socket.send(frame);
    });
  });
}

/** Presses a button again for as long as the app still offers it, as a person would. */
const insist = (phone, name, isDone) =>
  expect(async () => {
    await phone
      .control(name)
      .last()
      .click({ timeout: 1000 })
      .catch(() => {});
    await expect(isDone.first()).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });

test("a whole job in which every kind of write loses its response once has no duplicate", async ({
  world,
  openPhone,
}) => {
  test.slow();
  const [trucker, provider] = [await world.trucker(), await world.provider()];
  await addCard(trucker, TEST_CARDS.mastercard);
  const dropped = new Set();
  const prepare = (page) => dropFirstResponses(page, dropped);

  const cab = await openPhone(trucker, "/", { prepare });
  await describeBlowout(cab);
  await pickPhotos(cab, "Camera");
  await reviewAndSubmit(cab);
  await expect(cab).toHaveURL(REQUEST_PAGE);
  const page = new URL(cab.url()).pathname;

  const shop = await openPhone(provider, page, { prepare });
  await shop.enter("Price", "250");
  await shop.tapOn("35 minutes");
  await insist(shop, "Send quote", shop.text("Quote sent"));

  await cab.tapOn(/^Accept quote/);
  await cab.tapOn("Add a card");
  // A sheet has no dialog role until it has faded in, which would read as closed below.
  await expect(cab.getByRole("dialog")).toBeVisible();
  await cab.enter("Card number", TEST_CARDS.visa.number);
  await cab.enter("Expiration", "12/39");
  await cab.enter("Security code", "123");
  await cab.enter("Billing ZIP", "52773");
  await insist(cab, "Save card", cab.locator('body:not(:has([role="dialog"]))'));
  await insist(cab, "Confirm and hold $250.00", cab.control("Chat"));

  await cab.tapOn("Chat");
  await cab.enter("Message", "Behind the scale house");
  await cab.tapOn("Send");
  await cab.sees("Behind the scale house");
  await cab.doesNotSee(/Sending|Waiting/);
  await cab.tapOn("Back");

  await insist(shop, "En route", shop.control("On site"));
  await insist(shop, "On site", shop.control("Complete"));
  await shop.tapOn(/^Add extra work/);
  await shop.enter("What needs doing", "Mud flap");
  await shop.enter("Amount, tax included", "48");
  await shop.tapOn("Ask for approval");
  await shop.sees("No connection");
  await shop.tapOn("Ask for approval");
  await insist(cab, /^Approve/, cab.text("$298.00"));

  await shop.tapOn("Complete");
  await insist(shop, "Complete job", shop.control(/^Give a refund/));
  await cab.tapOn("4 stars");
  await insist(cab, "Submit rating", cab.control("Done"));
  await shop.tapOn(/^Give a refund/);
  await shop.enter("Amount", "20");
  await shop.enter("Reason", "Arrived late");
  await insist(shop, "Refund $20.00", shop.text("All or part of $278.00"));

  expect([...dropped]).toEqual(
    expect.arrayContaining([
      ...["photos", "requests", "quotes", "payment-methods", "authorize", "message", "en_route"],
      ...["on_site", "extras", "approve", "completed", "rating", "refunds"],
    ]),
  );
  const request = await onlyRequestOf(trucker);
  expect(request).toMatchObject({
    photos: [{ kind: "request" }],
    quotes: [{ status: "accepted" }],
    extras: [{ status: "approved" }],
    refunds: [{ amount_cents: 2000 }],
    provider: { rating_count: 1 },
  });
  expect(request.timeline).toHaveLength(6);
  expect(await chargesOf(world, request)).toEqual(["captured 25000", "captured 4800"]);
  expect((await trucker.get("/payment-methods")).items).toHaveLength(2);
  expect((await trucker.get(`/requests/${request.id}/messages`)).items).toHaveLength(1);
  const news = await newsFor(trucker, request);
  expect(news).toEqual([...new Set(news)]);
});
