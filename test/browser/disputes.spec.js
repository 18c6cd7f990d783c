import { signInWithoutCode } from "@fourways/dev/sign-in-without-code";

import { createDisputedJob, resolveDispute } from "#test/support/disputes";
import { createUnpaidJob, paidJob } from "#test/support/earnings";
import { quotedJob } from "#test/support/jobs";

import { detailPath, payPath } from "./support/checkout.js";
import { test } from "./support/fixtures.js";
import { openLivePhone } from "./support/live-phone.js";

test("a dispute runs from report to refund on both phones", async ({ world, openPhone }) => {
  const job = await paidJob(world, { quote: { price_cents: 64_000 } });
  const driver = await openLivePhone(openPhone, job.trucker, detailPath(job));
  const provider = await openLivePhone(openPhone, job.provider, detailPath(job));

  await driver.tapOn("Report a problem");
  await driver.tapOn("Not fixed");
  await driver.enter("What happened", "Flat again by Des Moines.");
  await driver.tapOn("Send report");
  await provider.sees("“Flat again by Des Moines.”");

  await provider.tapOn("Respond");
  await provider.enter("Your side", "We did reuse the stem.");
  await provider.tapOn("Send response");
  await driver.sees("“We did reuse the stem.”");

  await provider.tapOn("Refund");
  await provider.enter("Amount", "67");
  await provider.enter("Reason", "The mounting");
  await provider.tapOn("Refund $67.00");
  await driver.sees("none of the other $573.00");

  await resolveDispute(world, job, "153", "The second repair is refunded.");
  await provider.sees("“The second repair is refunded.”");
  await driver.sees("$640.00 paid · $220.00 refunded");
});

test("a driver withdraws a report", async ({ world, openPhone }) => {
  const job = await createDisputedJob(world);
  const phone = await openPhone(job.trucker, detailPath(job));

  await phone.tapOn("Withdraw my report");
  await phone.tapOn("Withdraw report");

  await phone.sees("You withdrew the report");
  await phone.doesNotSee("Report a problem");
});

test("a new account pays an inherited debt, and returns to its booking", async ({
  world,
  openPhone,
}) => {
  const { trucker: deleted } = await createUnpaidJob(world, { quote: { price_cents: 320_000 } });
  await deleted.delete("/me");
  const trucker = world.client(await signInWithoutCode(world.context, deleted.phone));
  await trucker.put("/me/profile", deleted.profile);
  const phone = await openPhone(trucker, payPath(await quotedJob(world, { trucker })));

  await phone.tapOn("Confirm and hold $250.00");
  await phone.tapOn("Pay the earlier job");
  await phone.tapOn("Pay $3,200.00");
  await phone.tapOn("Confirm and hold $250.00");

  await phone.sees("Assigned");
});
