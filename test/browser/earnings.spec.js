import { readFile } from "node:fs/promises";

import { DAY, HOUR } from "@fourways/domain/time";
import { extractText } from "unpdf";

import { sweepAfter } from "#test/support/books";
import { paidJob } from "#test/support/earnings";

import { expect, test } from "./support/fixtures.js";

async function downloadBy(phone, control) {
  const [download] = await Promise.all([phone.waitForEvent("download"), phone.tapOn(control)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test("a provider refunds part of a job, and the trucker's receipt shows it", async ({
  world,
  openPhone,
}) => {
  const job = await paidJob(world, { quote: { price_cents: 150_000 } });
  const path = `/request/${job.request.id}`;
  const [provider, trucker] = await Promise.all([
    openPhone(job.provider, path),
    openPhone(job.trucker, path),
  ]);

  await provider.tapOn(/^Give a refund/);
  await provider.enter("Amount", "1,500.01");
  await provider.tapOn("Refund $1,500.01");
  await provider.sees("Enter an amount from $0.01 to $1,500.00.");
  await provider.sees("Give a reason for the refund.");

  world.processor.faults.add("refund", "decline");
  await provider.enter("Amount", "$250");
  await provider.enter("Reason", "Arrived late");
  await provider.tapOn("Refund $250.00");
  await expect(provider.getByRole("dialog").getByText(/No money moved/)).toBeVisible();

  // The second try goes through, but its response never reaches the phone.
  await provider.route("**/refunds", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await provider.tapOn("Refund $250.00");
  await provider.sees("All or part of $1,250.00");
  await expect(provider.getByRole("dialog")).toHaveCount(0);

  await trucker.sees(/^\$250\.00 refund$/);
  await trucker.tapOn(/^Receipt/);
  await trucker.sees("Total after refunds");
  await trucker.sees("$1,250.00");
  const pdf = await downloadBy(trucker, "Share PDF");
  expect(pdf.name).toMatch(/^fourways-receipt-\d+\.pdf$/);
  const { text } = await extractText(new Uint8Array(pdf.bytes), { mergePages: true });
  expect(text).toMatch(/Arrived late .* C[SD]T/);
});

test("a provider sets up payouts, sees a job paid out, and exports an earlier month", async ({
  world,
  openPhone,
}) => {
  world.clock.set("2026-02-25T18:00:00Z");
  const { provider } = await paidJob(world, { quote: { price_cents: 10_005 } });
  world.clock.set("2026-03-05T18:00:00Z");
  await paidJob(world, { provider });
  const phone = await openPhone(provider, "/earnings");

  async function comeBackAfter(time) {
    await phone.tapOn("Jobs");
    await sweepAfter(world, time);
    await phone.tapOn("Earnings");
  }

  await expect(
    phone.control("Towing, Mar 5 · $250.00 – $25.00 fee, $225.00, Pending"),
  ).toBeVisible();
  await phone.sees("$315.04 is waiting for you");
  await phone.tapOn("Set up payouts");
  const bank = phone.frameLocator("iframe[title=Browser]");
  await bank.getByRole("button", { name: "Finish set-up" }).click();
  await expect(bank.getByRole("heading")).toHaveText("Payouts are set up");
  await phone.tapOn("Done");
  await phone.sees("Next payout");

  await comeBackAfter(DAY);
  await phone.sees("In transit");
  await comeBackAfter(HOUR);
  await phone.sees("Paid out");
  await phone.tapOn(/^Payouts/);
  await phone.sees("$315.04");
  await phone.tapOn("Close");

  await phone.tapOn("Month, March 2026");
  await phone.tapOn("February 2026");
  await phone.sees("Total for February 2026, after fees");
  await phone.tapOn("Export");
  const csv = await downloadBy(phone, "Export February 2026");
  expect(csv.name).toBe("fourways-earnings-2026-02.csv");
  expect(String(csv.bytes)).toMatch(/\r\n2026-02-25,.*,100\.05,0\.00,10\.01,90\.04,Paid out\r\n$/);
});
