import { HOUR } from "@fourways/domain/time";

import { advanceTo, bookJob, quotedJob } from "#test/support/jobs";
import { northOf, WALCOTT } from "#test/support/people";
import { postRequest, reread, sendQuote } from "#test/support/requests";

import { expect, test } from "./support/fixtures.js";

const notificationTypes = async (person) =>
  (await person.get("/notifications")).items.map(({ type }) => type);

const reaches = (phone, step) =>
  expect(phone.getByRole("listitem", { name: new RegExp(`^${step}, \\d`) })).toBeVisible();

test("check 3: only the provider in range sees the lead and is notified", async ({
  world,
  openPhone,
}) => {
  const towShopAt = (miles) =>
    world.provider({ service_types: ["towing"], base: northOf(WALCOTT, miles) });
  const [near, far] = [await towShopAt(30), await towShopAt(80)];
  const [nearPhone, farPhone] = await Promise.all([openPhone(near), openPhone(far)]);
  await nearPhone.sees("No leads in your area right now");

  await postRequest(await world.trucker());

  await expect(nearPhone.control(/^Towing · emergency · About 31 mi/)).toBeVisible();
  await expect(nearPhone.control("Notifications, 1 unread")).toBeVisible();
  await farPhone.sees("No leads in your area right now");
  expect([await notificationTypes(near), await notificationTypes(far)]).toEqual([["new_lead"], []]);
});

test("check 4: a price of 0 is refused, and $250 in 45 minutes is pending", async ({
  world,
  openPhone,
}) => {
  const provider = await world.provider();
  const request = await postRequest(await world.trucker());
  const phone = await openPhone(provider, `/request/${request.id}`);

  await phone.enter("Price", "0");
  await phone.tapOn("Other arrival time");
  await phone.enter("Minutes", "45");
  await phone.tapOn("Send quote");
  await phone.sees("Enter an amount from $1.00 to $100,000.00.");
  await phone.enter("Price", "12,50");
  await phone.sees("Use a period for cents, like 12.50.");

  await phone.enter("Price", "250");
  await phone.tapOn("Send quote");

  await phone.sees("Pending");
  expect((await reread(provider, request)).quotes).toMatchObject([
    { price_cents: 25_000, eta_minutes: 45, status: "pending" },
  ]);
});

test("check 5: accepting one of two quotes holds the money and declines the other", async ({
  world,
  openPhone,
}) => {
  const { trucker, provider, request } = await quotedJob(world);
  await sendQuote(await world.provider({ business_name: "Exit 284" }), request, {
    price_cents: 30_000,
  });
  const [phone, winner] = await Promise.all([
    openPhone(trucker, `/request/${request.id}`),
    openPhone(provider),
  ]);
  await winner.sees("Quoted $250.00");

  await phone
    .getByRole("group", { name: "Quote from Quad Cities Tire" })
    .getByRole("button", { name: "Accept quote" })
    .click();
  await phone.tapOn("Confirm and hold $250.00");

  await expect(winner.control(/^Notification: /)).toBeVisible();
  await reaches(phone, "Assigned");
  expect(await reread(trucker, request)).toMatchObject({
    status: "assigned",
    payment: { status: "authorized" },
    quotes: [{ status: "accepted" }, { status: "declined" }],
  });
  expect(await notificationTypes(provider)).toContain("quote_accepted");
});

test("check 6: the trucker's timeline follows each step to paid", async ({ world, openPhone }) => {
  const { trucker, provider, request } = await bookJob(world);
  const [phone, shop] = await Promise.all([
    openPhone(trucker, `/request/${request.id}`),
    openPhone(provider, "/jobs"),
  ]);
  await shop.tapOn(/^Towing · Assigned/);

  for (const step of ["En route", "On site"]) {
    await shop.tapOn(step);
    await reaches(phone, step);
  }
  await shop.tapOn("Complete");
  await shop.tapOn("Complete job");

  await phone.sees("How did they do?");
  await phone.tapOn("Back");
  for (const step of ["Done", "Paid"]) await reaches(phone, step);
  await expect(shop.control("Directions")).toHaveCount(0);
  expect(await reread(trucker, request)).toMatchObject({
    status: "paid",
    payment: { status: "captured" },
  });
});

test("check 7: four stars count once, and a second rating is refused", async ({
  world,
  openPhone,
}) => {
  const job = await bookJob(world);
  await advanceTo(job, "paid");
  const phone = await openPhone(job.trucker, `/request/${job.request.id}`);

  await phone.tapOn("Rate provider");
  await phone.tapOn("Submit rating");
  await phone.sees("Pick 1 to 5 stars.");
  await phone.tapOn("4 stars");
  await phone.tapOn("Submit rating");
  await phone.tapOn("Done");

  await phone.sees("4.0 (1)");
  await expect(phone.control("Rate provider")).toHaveCount(0);
  const again = await job.trucker.send("POST", `/requests/${job.request.id}/rating`, { stars: 1 });
  expect(again.status).toBe(409);
  expect((await job.provider.get("/me")).provider).toMatchObject({
    rating_avg: 4,
    rating_count: 1,
  });
});

test("check 8: cancelling before the provider leaves voids the hold", async ({
  world,
  openPhone,
}) => {
  const { trucker, request } = await bookJob(world);
  const phone = await openPhone(trucker, `/request/${request.id}`);

  await phone.tapOn("Cancel");
  await phone.tapOn("Cancel request");

  await reaches(phone, "Cancelled");
  expect(await reread(trucker, request)).toMatchObject({
    status: "cancelled",
    payment: { status: "voided" },
  });
});

test("check 10: an emergency with no quotes expires after 2 hours", async ({
  world,
  openPhone,
}) => {
  const [trucker, provider] = [await world.trucker(), await world.provider()];
  const request = await postRequest(trucker);
  const [phone, shop] = await Promise.all([
    openPhone(trucker, `/request/${request.id}`),
    openPhone(provider),
  ]);
  await Promise.all([phone.sees("1 provider notified"), shop.sees("1 lead")]);

  world.clock.advance(2 * HOUR);
  await world.sweep();

  await reaches(phone, "Expired");
  await shop.sees("No leads in your area right now");
});
