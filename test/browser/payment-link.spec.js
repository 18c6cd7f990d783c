import { setTimeout as sleep } from "node:timers/promises";

import { TEST_CARDS } from "@fourways/dev/test-cards";
import { MINUTE, SECOND } from "@fourways/domain/time";

import { chargesOf, sweepAfter } from "#test/support/books";
import { accept, advanceTo, proposeExtra, quotedJob } from "#test/support/jobs";
import { createCompanyJob, listPayerMessages, shareLink } from "#test/support/payers";
import { reread, sendQuote } from "#test/support/requests";

import { detailPath, fillCard, loseResponse, payPath } from "./support/checkout.js";
import { DESKTOP_VIEWPORT } from "./support/console.js";
import { expect, test } from "./support/fixtures.js";
import { fillPayer, openPayerPage } from "./support/payer.js";

const MAX_SCRIPT_BYTES = 150_000;
const QUOTE = "Quad Cities Tire, $250.00";
const CONFIRM = "Confirm and hold $250.00";

/** A quoted job, and its link's `page` with the quote picked and the payer's details filled in. */
async function openFilledLink(world, openPhone, options) {
  const job = await quotedJob(world);
  const page = await openPayerPage(openPhone, await shareLink(world, job), options);
  await page.tapOn(QUOTE);
  await fillPayer(page);
  return { ...job, page };
}

async function payWith(page, card) {
  await fillCard(page, card);
  await page.tapOn(CONFIRM);
}

test("a job goes from the driver's link to the dispatcher's receipt", async ({
  world,
  openPhone,
}) => {
  const job = await quotedJob(world);
  const email = `${job.request.id}@ozark.example`;
  const driver = await openPhone(job.trucker, payPath(job));
  await driver.evaluate(() => {
    navigator.share = async ({ text }) => void (window.sharedText = text);
  });
  await driver.tapOn(/^Ask my company to pay/);
  await driver.sees("Waiting for your company");
  const url = (await driver.evaluate(() => window.sharedText)).split("\n").at(-1);

  const desk = await openPhone(null, url, { viewport: DESKTOP_VIEWPORT });
  await desk.tapOn(QUOTE);
  await fillPayer(desk, email);
  await payWith(desk, TEST_CARDS.mastercard);
  await driver.sees("Ozark Freight is paying");

  await expect.poll(() => listPayerMessages(world, { email })).toHaveLength(1);
  const [privateUrl] = listPayerMessages(world, { email })[0].text.match(/http\S+/);
  const dispatcher = await openPhone(null, privateUrl);
  job.request = await reread(job.trucker, job.request);
  await advanceTo(job, "on_site");
  await proposeExtra(job);
  await driver.sees("Waiting for Ozark Freight");
  await dispatcher.tapOn("Approve");
  await dispatcher.sees("$295.00 is held");

  await advanceTo(job, "paid");
  await dispatcher.sees("Mastercard •••• 4444: $250.00 + $45.00");
  const download = dispatcher.waitForEvent("download");
  await dispatcher.tapOn("Download PDF");
  expect((await download).suggestedFilename()).toBe(`fourways-receipt-${job.request.number}.pdf`);
});

test("the quotes show after at most 150 KB of compressed script", async ({ world, openPhone }) => {
  const scripts = [];
  let hasCalledApi = false;
  const page = await openPayerPage(openPhone, await shareLink(world, await quotedJob(world)), {
    async prepare(newPage) {
      newPage.on("request", (request) => (hasCalledApi ||= request.resourceType() === "fetch"));
      // Later scripts are left pending, which proves that the quotes do not need them.
      await newPage.route(/\.js$/, (route) => {
        if (hasCalledApi) return undefined;
        scripts.push(route.request());
        return route.continue();
      });
    },
  });
  await page.sees("$250.00");
  const sizes = await Promise.all(scripts.map((request) => request.sizes()));
  const byteCount = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(byteCount).toBeGreaterThan(10_000);
  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});

test("a new quote joins the end, and keeps the pick and the form", async ({ world, openPhone }) => {
  const { page, request } = await openFilledLink(world, openPhone);
  await sendQuote(await world.provider({ business_name: "Exit 284" }), request, {
    price_cents: 9900,
  });
  await expect(page.getByRole("radio").last()).toHaveAccessibleName("Exit 284, $99.00");
  await expect(page.control(QUOTE)).toBeChecked();
  await expect(page.field("Company")).toHaveValue("Ozark Freight");
});

test("a declined card is reported, and another books", async ({ world, openPhone }) => {
  const { page } = await openFilledLink(world, openPhone);
  await payWith(page, TEST_CARDS.declined);
  await page.sees("Your card was declined.");
  await payWith(page, TEST_CARDS.visa);
  await page.sees("$250.00 is held");
});

test("a bank check returns and books, with no token in any URL or Referer", async ({
  world,
  openPhone,
}) => {
  const sent = [];
  const { page } = await openFilledLink(world, openPhone, {
    prepare: (newPage) =>
      void newPage.on("request", (request) =>
        sent.push(request.url().split("#")[0], request.headers().referer),
      ),
  });
  await payWith(page, TEST_CARDS.bankCheck);
  await page.tapOn("Approve");
  await page.sees("$250.00 is held");
  expect(sent.join()).not.toMatch(/(link|payer)\.[\w-]{43}/);
  expect(page.url()).not.toContain("payer.");
});

test("a bank check books though its page takes longer to load than a poll", async ({
  world,
  openPhone,
}) => {
  const { page } = await openFilledLink(world, openPhone);
  await page.route("**/bank/*", (route) => sleep(3 * SECOND).then(() => route.continue()), {
    times: 1,
  });
  await payWith(page, TEST_CARDS.bankCheck);
  await page.tapOn("Approve");
  await page.sees("$250.00 is held");
});

test("going back from the bank keeps the details, and books nothing", async ({
  world,
  openPhone,
}) => {
  const { page } = await openFilledLink(world, openPhone);
  await payWith(page, TEST_CARDS.bankCheck);
  await page.sees("Is this you?");
  await page.goBack();
  await page.sees("Your bank's check wasn't finished");
  await expect(page.field("Phone or email")).toHaveValue("(417) 555-0142");
});

test("coming back after a bank check has expired starts no new payment", async ({
  world,
  openPhone,
}) => {
  const { page, request } = await openFilledLink(world, openPhone);
  await payWith(page, TEST_CARDS.bankCheck);
  await page.sees("Is this you?");
  await sweepAfter(world, 16 * MINUTE);
  await page.goBack();
  await page.sees("Your bank's check wasn't finished");
  expect(await chargesOf(world, request)).toHaveLength(1);
});

test("a wallet on the processor's page books", async ({ world, openPhone }) => {
  const { page } = await openFilledLink(world, openPhone);
  await page.tapOn("Use a wallet instead");
  await page.waitForURL(/processor\/entry/);
  await page.tapOn(/wallet/i);
  await page.sees("Visa •••• 5556");
});

test("a lost response leaves one hold, and shows the job", async ({ world, openPhone }) => {
  const { page, request } = await openFilledLink(world, openPhone);
  await page.route(/\/accept$/, loseResponse);
  await payWith(page, TEST_CARDS.visa);
  await page.sees("$250.00 is held");
  expect(await chargesOf(world, request)).toEqual(["authorized 25000"]);
});

test("a payer's page says so when the driver books first", async ({ world, openPhone }) => {
  const job = await openFilledLink(world, openPhone);
  await payWith(job.page, TEST_CARDS.declined);
  await job.page.sees("Your card was declined.");
  await accept(job);
  await job.page.sees("This job is already booked");
});

test("the page says so when the driver revokes the link", async ({ world, openPhone }) => {
  const job = await openFilledLink(world, openPhone);
  const driver = await openPhone(job.trucker, detailPath(job));
  await driver.tapOn("Revoke link");
  await driver.sees("Revoke this link?");
  await driver.tapOn("Revoke link");
  await job.page.sees("This link no longer works");
});

test("a payer pays again after a failed charge", async ({ world, openPhone }) => {
  const job = await createCompanyJob(world, { payer: { card: TEST_CARDS.captureFails } });
  await advanceTo(job, "completed");
  const page = await openPayerPage(openPhone, job.payer);
  await fillCard(page, TEST_CARDS.mastercard);
  await page.tapOn("Pay $250.00");
  await page.sees("Total paid");
});

test("the dev stage opens a shared link beside the phone", async ({ world, openPhone }) => {
  const job = await quotedJob(world);
  const stage = await openPhone(job.trucker, detailPath(job), { viewport: DESKTOP_VIEWPORT });
  await stage
    .frameLocator("[name=phone]")
    .getByRole("button", { name: /^Ask my company/ })
    .click();
  await expect(stage.frameLocator("[name=dispatcher]").getByText("1. Pick a quote")).toBeVisible();
});
