import { TEST_CARDS } from "@fourways/dev/test-cards";
import { MINUTE } from "@fourways/domain/time";

import { chargesOf, sweepAfter } from "#test/support/books";
import { advanceTo, bookJob, proposeExtra } from "#test/support/jobs";
import { reread } from "#test/support/requests";

import { answerBank, detailPath, loseResponse, saveCard } from "./support/checkout.js";
import { expect, test } from "./support/fixtures.js";

async function createJobOnSite(world) {
  const job = await bookJob(world, { quote: { price_cents: 61_200 } });
  await advanceTo(job, "on_site");
  return job;
}

test("an extra whose response was lost is proposed once", async ({ world, openPhone }) => {
  const job = await createJobOnSite(world);
  const phone = await openPhone(job.provider, detailPath(job));
  await phone.route("**/extras", loseResponse, { times: 1 });
  await phone.tapOn("Add extra work");
  await phone.enter("What needs doing", "Replace torn mud flap");
  await phone.enter("Amount, tax included", "$48");
  await phone.tapOn("Ask for approval");
  await expect(phone.getByRole("dialog").getByRole("alert")).toBeVisible();

  for (const name of ["Close", "Add extra work", "Ask for approval"]) await phone.tapOn(name);

  await phone.doesNotSee("What needs doing");
  await phone.sees("Waiting for OK");
  expect((await reread(job.trucker, job.request)).extras).toMatchObject([{ amount_cents: 4800 }]);
});

test("only the extra that the trucker approves is charged", async ({ world, openPhone }) => {
  const job = await createJobOnSite(world);
  const providerPhone = await openPhone(job.provider, detailPath(job));
  const truckerPhone = await openPhone(job.trucker, detailPath(job));

  await proposeExtra(job, { amount_cents: 4800 });
  await truckerPhone.tapOn("Approve");
  await providerPhone.sees("$660.00 is held");
  await truckerPhone.doesNotSee("Extra work needs your OK");
  await proposeExtra(job);
  await truckerPhone.tapOn("Decline");
  await providerPhone.sees(/^Declined$/);
  await advanceTo(job, "paid");

  await providerPhone.sees("You earned $594.00 after the 10% fee");
  expect(await chargesOf(world, job.request)).toEqual(["captured 61200", "captured 4800"]);
});

test("a delayed capture shows as processing until the sweep settles it", async ({
  world,
  openPhone,
}) => {
  const job = await createJobOnSite(world);
  const phone = await openPhone(job.trucker, detailPath(job));

  world.processor.faults.add("capture", "fail", Infinity);
  await advanceTo(job, "completed");
  await phone.sees("Payment processing");

  world.processor.faults.clear();
  await sweepAfter(world, MINUTE);
  await phone.doesNotSee("Payment processing");
});

test("an extra that one card declines goes on another", async ({ world, openPhone }) => {
  const job = await bookJob(world);
  await advanceTo(job, "on_site");
  await proposeExtra(job, { amount_cents: 4800 });
  const phone = await openPhone(job.trucker, detailPath(job));

  world.processor.faults.add("authorize", "decline");
  await phone.tapOn("Approve");
  await phone.sees("Your card was declined.");
  await phone.tapOn("Change card");
  await saveCard(phone, TEST_CARDS.bankCheck);
  await phone.tapOn("Back");
  await phone.tapOn("Approve");
  await answerBank(phone, "Approve");

  await phone.sees(/^Approved$/);
  expect(await chargesOf(world, job.request)).toEqual([
    "authorized 25000",
    "declined 4800",
    "authorized 4800",
  ]);
});
