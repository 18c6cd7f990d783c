import { TEST_CARDS } from "@fourways/dev/test-cards";
import { MINUTE } from "@fourways/domain/time";

import { chargesOf, sweepAfter } from "#test/support/books";
import { advanceTo, bookJob, proposeExtra } from "#test/support/jobs";
import { reread } from "#test/support/requests";

import { answerBank, detailPath, loseResponse, saveCard } from "./support/checkout.js";
import { expect, test } from "./support/fixtures.js";

test("only the extra that the trucker approves is charged", async ({ world, openPhone }) => {
  const job = await bookJob(world, { quote: { price_cents: 61_200 } });
  await advanceTo(job, "on_site");
  const shop = await openPhone(job.provider, detailPath(job));
  const phone = await openPhone(job.trucker, detailPath(job));

  await test.step("proposed once, though its response is lost and it is sent again", async () => {
    await shop.route("**/extras", loseResponse, { times: 1 });
    await shop.tapOn("Add extra work");
    await shop.enter("What needs doing", "Replace torn mud flap");
    await shop.enter("Amount, tax included", "$48");
    await shop.tapOn("Ask for approval");
    await expect(shop.getByRole("dialog").getByRole("alert")).toBeVisible();
    await shop.tapOn("Close");
    await shop.tapOn("Add extra work");
    await shop.tapOn("Ask for approval");
    await shop.doesNotSee("What needs doing");
    await shop.sees("Waiting for OK");
    expect((await reread(job.trucker, job.request)).extras).toHaveLength(1);
  });

  await phone.tapOn("Approve");
  await shop.sees("$660.00 is held");
  await phone.doesNotSee("Extra work needs your OK");
  await proposeExtra(job);
  await phone.tapOn("Decline");
  await shop.sees(/^Declined$/);

  world.processor.faults.add("capture", "fail", Infinity);
  await advanceTo(job, "completed");
  await phone.sees("Payment processing");
  world.processor.faults.clear();
  await sweepAfter(world, MINUTE);

  await shop.sees("You earned $594.00 after the 10% fee");
  expect(await chargesOf(world, job.request)).toEqual(["captured 61200", "captured 4800"]);
});

test("an extra that one card declines goes on another", async ({ world, openPhone }) => {
  const job = await bookJob(world);
  await advanceTo(job, "on_site");
  await proposeExtra(job, { amount_cents: 4800 });
  const phone = await openPhone(job.trucker, detailPath(job));

  world.processor.faults.add("authorize", "decline");
  await phone.tapOn("Approve");
  await phone.sees("Your card was declined.");
  await phone.tapOn("Use another card");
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
