import { DECLINED_CENTS, TEST_CARDS } from "@fourways/dev/test-cards";
import { MINUTE, SECOND } from "@fourways/domain/time";

import { chargesOf, sweepAfter } from "#test/support/books";
import { addCard, addExtra, advanceTo, bookJob, quotedJob } from "#test/support/jobs";
import { reread, sendQuote } from "#test/support/requests";

import { answerBank, detailPath, payPath, saveCard } from "./support/checkout.js";
import { expect, test } from "./support/fixtures.js";

const CONFIRM = "Confirm and hold $250.00";
const ONE_HOLD = "authorized 25000";

const statusOf = async (job) => (await reread(job.trucker, job.request)).status;

async function expectBooked(phone, job) {
  await expect(phone).toHaveURL(detailPath(job));
  expect(await statusOf(job)).toBe("assigned");
}

test("$13.00 is declined, and another quote and card go through", async ({ world, openPhone }) => {
  const job = await quotedJob(world, { quote: { price_cents: DECLINED_CENTS, eta_minutes: 20 } });
  await sendQuote(await world.provider({ business_name: "Exit 284 Road Service" }), job.request);
  const phone = await openPhone(job.trucker, detailPath(job));
  const quotes = phone.control(/^Accept quote/);

  await quotes.first().click();
  await phone.tapOn("Confirm and hold $13.00");
  await phone.sees("Your card was declined. Try another card.");
  expect(await statusOf(job)).toBe("open");

  await phone.tapOn("Back");
  await quotes.last().click();
  await saveCard(phone, TEST_CARDS.noFunds);
  await phone.tapOn(CONFIRM);
  await phone.sees("That card doesn't have enough funds.");
  await phone.tapOn(/^Visa ending in 4242/);
  await phone.doesNotSee("enough funds");
  await phone.tapOn(CONFIRM);

  await expectBooked(phone, job);
  expect(await chargesOf(world, job.request)).toEqual([
    "declined 1300",
    "declined 25000",
    ONE_HOLD,
  ]);
});

test("after the processor times out, a retry leaves one hold", async ({ world, openPhone }) => {
  const job = await quotedJob(world);
  const phone = await openPhone(job.trucker, payPath(job));

  world.processor.faults.add("authorize", "lose_response");
  await phone.tapOn(CONFIRM);
  await phone.sees("Not charged, try again");
  expect(await statusOf(job)).toBe("open");
  await phone.tapOn(CONFIRM);
  await expectBooked(phone, job);

  await sweepAfter(world, MINUTE);
  expect(await chargesOf(world, job.request)).toEqual(["voided 25000", ONE_HOLD]);
});

async function openPaymentWithClock(openPhone, job) {
  const phone = await openPhone(job.trucker, payPath(job), {
    prepare: (page) => page.clock.install(),
  });
  await expect(phone.control(CONFIRM)).toBeEnabled();
  return phone;
}

test("a call that never arrives is not charged, once the server confirms it", async ({
  world,
  openPhone,
}) => {
  const job = await quotedJob(world);
  const phone = await openPaymentWithClock(openPhone, job);
  await phone.route(/\/api\/(payments|requests)\//, (route) => route.abort());
  await phone.tapOn(CONFIRM);
  await phone.sees("Checking payment…");
  await Promise.all([phone.waitForEvent("requestfailed"), phone.clock.fastForward(5 * SECOND)]);
  await phone.doesNotSee("Not charged");

  await phone.unrouteAll();

  await phone.sees("Not charged, try again");
  expect(await chargesOf(world, job.request)).toEqual([]);
});

test("a call that outlasts the phone's timeout still books the job", async ({
  world,
  openPhone,
}) => {
  const job = await quotedJob(world);
  const phone = await openPaymentWithClock(openPhone, job);
  const authorize = world.processor.faults.pause("authorize");
  await phone.tapOn(CONFIRM);
  await authorize.reached;
  await phone.clock.fastForward(15 * SECOND);
  await phone.sees("Checking payment…");
  await phone.doesNotSee("Not charged");

  authorize.release();

  await expectBooked(phone, job);
  expect(await chargesOf(world, job.request)).toEqual([ONE_HOLD]);
});

test("the bank's check can be left, denied and approved", async ({ world, openPhone }) => {
  const job = await quotedJob(world, { card: TEST_CARDS.bankCheck });
  const phone = await openPhone(job.trucker, payPath(job));

  await phone.tapOn(CONFIRM);
  await phone.tapOn("Done");
  await phone.sees("Your bank's check isn't finished");

  await phone.tapOn(CONFIRM);
  await answerBank(phone, "Deny");
  await phone.sees("Your bank couldn't confirm it was you.");
  expect(await statusOf(job)).toBe("open");

  await phone.tapOn(CONFIRM);
  await answerBank(phone, "Approve");
  await expectBooked(phone, job);
  expect(await chargesOf(world, job.request)).toEqual(["declined 25000", ONE_HOLD]);
});

test("two taps book a quote, and confirming again holds no more", async ({ world, openPhone }) => {
  const job = await quotedJob(world);
  const phone = await openPhone(job.trucker, detailPath(job));
  await phone.tapOn(/^Accept quote/);

  // The phone cannot refresh the request, so it goes on offering the quote.
  await phone.route(`**/api/requests/${job.request.id}`, (route) => route.abort());
  await phone.tapOn(CONFIRM);
  await expectBooked(phone, job);
  await phone.tapOn(/^Accept quote/);
  await phone.tapOn(CONFIRM);
  await expectBooked(phone, job);

  await phone.unrouteAll();
  await phone.goto(payPath(job));
  await expectBooked(phone, job);
  await expect(phone.control(/^Chat/)).toBeVisible();
  expect(await chargesOf(world, job.request)).toEqual([ONE_HOLD]);
});

test("a withdrawn quote closes, and the wallet pays the next", async ({ world, openPhone }) => {
  const job = await quotedJob(world);
  const phone = await openPhone(job.trucker, payPath(job));
  await phone.tapOn("Wallet");
  await phone.tapOn("Done");

  await job.provider.post(`/quotes/${job.quote.id}/withdraw`);
  await phone.sees("This quote is no longer available");
  await sendQuote(job.provider, job.request, { price_cents: 30_000 });
  await phone.tapOn("Back to request");
  await phone.tapOn(/^Accept quote/);
  await phone.tapOn("Wallet");
  await answerBank(phone, "Use test wallet");
  await phone.sees("on Visa •••• 5556");
  await phone.tapOn("Confirm and hold $300.00");

  await expectBooked(phone, job);
  expect((await reread(job.trucker, job.request)).payment.card.last4).toBe("5556");
  expect(await chargesOf(world, job.request)).toEqual(["authorized 30000"]);
});

test("a hold that cannot be renewed stops the shop until the driver picks a card", async ({
  world,
  openPhone,
}) => {
  const job = await bookJob(world);
  const shop = await openPhone(job.provider, detailPath(job));
  const phone = await openPhone(job.trucker, "/home");
  await world.processor.void({ ref: job.request.payment.id });
  await sweepAfter(world, 15 * MINUTE);
  await shop.sees("$250.00 isn't held");

  await phone.tapOn(/^Your job needs a card/);
  await phone.tapOn(CONFIRM);

  await shop.sees("$250.00 is held");
  expect(await chargesOf(world, job.request)).toEqual(["voided 25000", ONE_HOLD]);
});

test("after a failed capture, only what failed is paid again", async ({ world, openPhone }) => {
  const job = await bookJob(world, { card: TEST_CARDS.captureFails });
  await advanceTo(job, "on_site");
  await addCard(job.trucker);
  await addExtra(job, { amount_cents: 4800 });
  await advanceTo(job, "completed");
  const shop = await openPhone(job.provider, detailPath(job));
  const phone = await openPhone(
    job.trucker,
    payPath(await quotedJob(world, { trucker: job.trucker })),
  );

  await shop.sees("$250.00 is still owed");
  await phone.tapOn(CONFIRM);
  await phone.tapOn("Pay the earlier job");
  await phone.sees("Still to pay");

  await phone.goto(detailPath(job));
  await phone.tapOn("Pay again");
  await phone.tapOn("Pay $250.00");

  await shop.sees("You earned $268.20 after the 10% fee");
  await phone.sees("$298.00 paid");
  expect(await statusOf(job)).toBe("paid");
  const captured = (await chargesOf(world, job.request)).filter((charge) =>
    charge.startsWith("captured"),
  );
  expect(captured).toEqual(["captured 4800", "captured 25000"]);
});
