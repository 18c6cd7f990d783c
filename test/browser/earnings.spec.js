import { readFile } from "node:fs/promises";

import { DAY, HOUR } from "@fourways/domain/time";
import { extractText } from "unpdf";

import { sweepAfter } from "#test/support/books";
import { createPayableJob, giveRefund, paidJob, setUpPayouts } from "#test/support/earnings";

import { detailPath, loseResponse } from "./support/checkout.js";
import { expect, test } from "./support/fixtures.js";

async function downloadBy(phone, control) {
  const [download] = await Promise.all([phone.waitForEvent("download"), phone.tapOn(control)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function openRefundSheet({ world, openPhone }) {
  const job = await paidJob(world, { quote: { price_cents: 150_000 } });
  const phone = await openPhone(job.provider, detailPath(job));
  await phone.tapOn(/^Give a refund/);
  return phone;
}

test("a refund needs a reason and an amount within the charge", async ({ world, openPhone }) => {
  const phone = await openRefundSheet({ world, openPhone });

  await phone.enter("Amount", "1,500.01");
  await phone.tapOn("Refund $1,500.01");

  await phone.sees("Enter an amount from $0.01 to $1,500.00.");
  await phone.sees("Give a reason for the refund.");
});

test("a declined refund can be sent again, even if that response is lost", async ({
  world,
  openPhone,
}) => {
  const phone = await openRefundSheet({ world, openPhone });
  world.processor.faults.add("refund", "decline");
  await phone.enter("Amount", "$250");
  await phone.enter("Reason", "Arrived late");
  await phone.tapOn("Refund $250.00");
  await expect(phone.getByRole("dialog").getByText(/No money moved/)).toBeVisible();

  await phone.route("**/refunds", loseResponse, { times: 1 });
  await phone.tapOn("Refund $250.00");

  await phone.sees("All or part of $1,250.00");
  await expect(phone.getByRole("dialog")).toHaveCount(0);
});

test("the trucker's job and receipt show a refund", async ({ world, openPhone }) => {
  const job = await paidJob(world, { quote: { price_cents: 150_000 } });
  const phone = await openPhone(job.trucker, detailPath(job));

  await giveRefund(job, 25_000);

  await phone.sees(/^\$250\.00 refund$/);
  await phone.tapOn(/^Receipt/);
  await phone.sees("Total after refunds");
  await phone.sees("$1,250.00");
  const pdf = await downloadBy(phone, "Share PDF");
  expect(pdf.name).toMatch(/^fourways-receipt-\d+\.pdf$/);
  const { text } = await extractText(new Uint8Array(pdf.bytes), { mergePages: true });
  expect(text).toMatch(/Arrived late .* C[SD]T/);
});

/** Resolves to a provider with one paid job in February 2026 and one in March. */
async function createProviderWithEarnings(world) {
  world.clock.set("2026-02-25T18:00:00Z");
  const { provider } = await createPayableJob(world, { quote: { price_cents: 10_005 } });
  world.clock.set("2026-03-05T18:00:00Z");
  await createPayableJob(world, { provider });
  return provider;
}

test("a provider with earnings sets up payouts", async ({ world, openPhone }) => {
  const phone = await openPhone(await createProviderWithEarnings(world), "/earnings");
  await expect(
    phone.control("Towing, Mar 5 · $250.00 – $25.00 fee, $225.00, Pending"),
  ).toBeVisible();
  await phone.sees("$315.04 is waiting for you");

  await phone.tapOn("Set up payouts");
  const bank = phone.frameLocator("iframe[title=Browser]");
  await bank.getByRole("button", { name: "Finish set-up" }).click();

  await phone.sees("Next payout");
});

test("Earnings follows a payout each time it comes into view", async ({ world, openPhone }) => {
  const provider = await createProviderWithEarnings(world);
  await setUpPayouts(provider);
  const phone = await openPhone(provider, "/earnings");
  async function reopenEarningsAfter(milliseconds) {
    await phone.tapOn("Jobs");
    await sweepAfter(world, milliseconds);
    await phone.tapOn("Earnings");
  }

  await reopenEarningsAfter(DAY);
  await phone.sees("In transit");
  await reopenEarningsAfter(HOUR);
  await phone.sees("Paid out");
  await phone.tapOn(/^Payouts/);
  await phone.sees("$315.04");
});

test("a provider exports an earlier month", async ({ world, openPhone }) => {
  const provider = await createProviderWithEarnings(world);
  await setUpPayouts(provider);
  for (const milliseconds of [DAY, HOUR]) await sweepAfter(world, milliseconds);
  const phone = await openPhone(provider, "/earnings");

  await phone.tapOn("Month, March 2026");
  await phone.tapOn("February 2026");
  await phone.sees("Total for February 2026, after fees");
  await phone.tapOn("Export");
  const csv = await downloadBy(phone, "Export February 2026");

  expect(csv.name).toBe("fourways-earnings-2026-02.csv");
  expect(String(csv.bytes)).toMatch(/\r\n2026-02-25,.*,100\.05,0\.00,10\.01,90\.04,Paid out\r\n$/);
});
