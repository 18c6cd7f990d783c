import { MINUTE } from "@fourways/domain/time";

import { chargesOf } from "#test/support/books";
import { advanceTo, bookJob, takeStep } from "#test/support/jobs";
import { WALCOTT } from "#test/support/people";
import { reread } from "#test/support/requests";

import { detailPath } from "./support/checkout.js";
import { expect, test } from "./support/fixtures.js";

const bookWithCallout = async (world) =>
  bookJob(world, {
    provider: await world.provider({ callout_fee_cents: 12_500 }),
    quote: { price_cents: 61_200, eta_minutes: 35 },
  });

/** Opens both phones on a job whose On site came from `position`, if there is one. */
async function openOnSiteJob({ world, openPhone }, position) {
  const job = await bookWithCallout(world);
  await advanceTo(job, "en_route");
  await takeStep(job, "on_site", { position });
  const [shop, phone] = await Promise.all([
    openPhone(job.provider, detailPath(job)),
    openPhone(job.trucker, detailPath(job), { prepare: (page) => page.clock.install() }),
  ]);
  return { job, shop, phone };
}

test("a Cancel that En route overtakes asks again before any fee", async ({ world, openPhone }) => {
  const job = await bookWithCallout(world);
  const phone = await openPhone(job.trucker, detailPath(job));
  const sheet = phone.getByRole("dialog");
  await phone.route("**/api/payments/void", async (route) => {
    await advanceTo(job, "en_route");
    await route.continue();
  });

  await phone.tapOn("Cancel");
  await expect(sheet).toContainText("You pay$0.00Released to your card$612.00");
  await phone.tapOn("Cancel request");

  await phone.sees("Quad Cities Tire just left");
  expect((await reread(job.trucker, job.request)).status).toBe("en_route");
  expect(await chargesOf(world, job.request)).toEqual(["authorized 61200"]);
});

test("calling off a job en route charges the callout fee", async ({ world, openPhone }) => {
  const job = await bookWithCallout(world);
  await advanceTo(job, "en_route");
  const phone = await openPhone(job.trucker, detailPath(job));
  const sheet = phone.getByRole("dialog");

  await phone.tapOn("Call off job · $125.00 fee");
  await expect(sheet).toContainText("You pay$125.00Released to your card$487.00");
  await phone.tapOn("Call off and pay $125.00");

  await phone.sees("You called off this job");
  await phone.sees("$125.00 paid");
  expect(await chargesOf(world, job.request)).toEqual(["captured 12500"]);
});

test("a no-show is offered 30 minutes late, and costs nothing", async ({ world, openPhone }) => {
  const job = await bookWithCallout(world);
  await advanceTo(job, "en_route");
  const phone = await openPhone(job.trucker, detailPath(job), {
    prepare: (page) => page.clock.install(),
  });
  await phone.sees("Call off job · $125.00 fee");
  await phone.doesNotSee("Report no-show");

  world.clock.advance(66 * MINUTE);
  await phone.clock.fastForward(66 * MINUTE);
  await phone.tapOn("Report no-show");
  await expect(phone.getByRole("dialog")).toContainText("You pay$0.00");
  await phone.tapOn("Report no-show");

  await phone.sees("You reported a no-show");
  await expect.poll(() => chargesOf(world, job.request)).toEqual(["voided 61200"]);
});

test("a provider backs out with a reason that the trucker reads", async ({ world, openPhone }) => {
  const job = await bookWithCallout(world);
  await advanceTo(job, "on_site");
  const shop = await openPhone(job.provider, detailPath(job));
  const phone = await openPhone(job.trucker, detailPath(job));

  await shop.tapOn("Can't finish?");
  await shop.tapOn("Back out");
  await expect(shop.getByRole("dialog")).toContainText("You earn$0.00");
  await shop.tapOn("Back out");
  await shop.sees("Tell the driver why.");
  await shop.tapOn("Don't have the part");
  await shop.tapOn("Back out");

  await shop.sees("You backed out");
  await phone.sees("The provider backed out");
  await phone.sees("“Don't have the part”");
  await expect.poll(() => chargesOf(world, job.request)).toEqual(["voided 61200"]);
});

test("authorized work can be reported, but not called off", async ({ world, openPhone }) => {
  const { shop, phone } = await openOnSiteJob({ world, openPhone });
  await shop.sees("No answer from the driver yet");

  await phone.tapOn("Yes, start work");

  await shop.sees("Work authorized");
  await phone.sees("Report a problem");
  await phone.doesNotSee("Call off job");
});

test("Nobody's here alerts the shop, and leads to a free no-show", async ({ world, openPhone }) => {
  const { job, shop, phone } = await openOnSiteJob({ world, openPhone });

  await phone.tapOn("Nobody's here");
  await shop.sees("The driver says nobody's there");
  await phone.sees("You said nobody's here");
  world.clock.advance(66 * MINUTE);
  await phone.clock.fastForward(66 * MINUTE);
  await phone.tapOn("Report no-show");
  await expect(phone.getByRole("dialog")).toContainText("You pay$0.00");
  await phone.tapOn("Report no-show");

  await shop.sees("The driver reported a no-show");
  await expect.poll(() => chargesOf(world, job.request)).toEqual(["voided 61200"]);
});

test("a shop whose customer drove off earns its callout fee", async ({ world, openPhone }) => {
  const { job, shop, phone } = await openOnSiteJob({ world, openPhone }, WALCOTT);

  await shop.tapOn("Can't finish?");
  await shop.tapOn("Truck is gone");
  await expect(shop.getByRole("dialog")).toContainText("$112.50");
  await shop.tapOn("End job and charge $125.00");

  await shop.sees("You reported the truck gone");
  await phone.sees("The provider couldn't find your truck");
  await expect.poll(() => chargesOf(world, job.request)).toEqual(["captured 12500"]);
});

test("a shop that can't repair earns nothing if unverified", async ({ world, openPhone }) => {
  const { job, shop, phone } = await openOnSiteJob({ world, openPhone });

  await shop.tapOn("Can't finish?");
  await shop.tapOn("Can't repair it");
  await shop.sees("neither GPS nor the driver confirmed your arrival");
  await shop.tapOn("Needs a tow");
  await shop.tapOn("End job");

  await phone.sees("The provider couldn't do the repair");
  await phone.sees("“Needs a tow”");
  await expect.poll(() => chargesOf(world, job.request)).toEqual(["voided 61200"]);
});

test("a shop completes for less than was approved", async ({ world, openPhone }) => {
  const { job, shop, phone } = await openOnSiteJob({ world, openPhone });
  await phone.sees("Is Quad Cities Tire with you?");

  await shop.tapOn("Complete");
  await shop.enter("Final amount", "$592");
  await shop.sees("$20.00 less");
  await shop.sees("You get $532.80 after the 10% fee");
  await shop.tapOn("Complete job");

  await phone.sees("$592.00 paid");
  expect(await chargesOf(world, job.request)).toEqual(["captured 59200"]);
});
