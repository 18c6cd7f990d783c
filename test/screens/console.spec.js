import { seed } from "@fourways/dev/seed/index";
import { signInOperator } from "@fourways/dev/sign-in-without-code";
import { TEST_OPERATOR } from "@fourways/dev/test-logins";

import { DESKTOP_VIEWPORT, openConsole } from "#test/browser/support/console";
import { expect, test as browserTest } from "#test/browser/support/fixtures";
import { PHONE } from "#test/browser/support/phone";
import { operator as runCommand } from "#test/support/books";
import { reportProblem } from "#test/support/disputes";
import { paidJob } from "#test/support/earnings";

import { expectAccessiblePage, trackLoading } from "./support/web-pages.js";

const SERVER_ERROR = {
  status: 500,
  json: { error: { code: "internal", message: "Something went wrong on our end. Try again." } },
};
const LONG_NAME = "Greater Mississippi Valley Heavy Duty Towing, Recovery and Tire Service of Iowa";

/** A `test` whose world is its own, and is prepared by `setUp`. */
const createTest = (setUp) =>
  browserTest.extend({
    world: [
      async ({ world }, provide) => {
        await setUp?.(world);
        // Later tests read the same open requests.
        await provide({ ...world, clearMarket() {} });
      },
      { scope: "worker", timeout: 120_000 },
    ],
  });

const emptyTest = createTest();
const seededTest = createTest(async (world) => {
  await seed(world);
  const job = await paidJob(world, {
    trucker: await world.trucker({ display_name: LONG_NAME }),
    provider: await world.provider({ business_name: LONG_NAME }),
    quote: { price_cents: 10_000_000 },
  });
  await reportProblem(job, { reason: "overcharged" });
  await world.processor.books.chargeBack(job.request.payment.id, 250_000);
  await runCommand(world, "payments reconcile");
});

const click = (name) => (page) => page.control(name).first().click();
const fill = (name, value) => (page) => page.enter(name, value);

/** Each is a path, and the actions that lead on from it. */
const SEEDED_CASES = {
  queue: [""],
  "queue-report": ["", click(/^Chat reported/)],
  jobs: ["/jobs"],
  "jobs-search": ["/jobs?q=marcus"],
  "job-disputed": [
    "",
    click(/^Not fixed/),
    fill("Amount", "86"),
    fill("Note", "The old stem caused the leak. With the $67.00 already refunded, this covers it."),
    click("Open chat"),
    fill("Why are you opening it?", "Dispute"),
    click("Open chat"),
  ],
  "job-maximum": ["", click(/^Overcharged/), click("All")],
  "job-late": ["", click(/^Big River/), click("Complete")],
  "job-unquoted": ["", click(/Brooklyn/)],
  "job-unpaid": ["/money", click("Lena Fischer")],
  "job-paid": ["/jobs?q=bright", click(/^\d+ · /), click("Refund")],
  accounts: ["/accounts"],
  "account-provider": ["/accounts", click("Quad Cities Tire")],
  "account-ratings": ["/accounts", click("Quad Cities Tire"), click(/^Pick the rating/)],
  "account-driver": ["/accounts", click("Lena Fischer")],
  "account-maximum": ["/accounts?filter=providers", click(LONG_NAME)],
  money: ["/money"],
  activity: ["/activity"],
};

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const PAGE_PATHS = {
  queue: "",
  jobs: "/jobs",
  job: `/jobs/${UNKNOWN_ID}`,
  accounts: "/accounts",
  account: `/accounts/${UNKNOWN_ID}`,
  money: "/money",
  activity: "/activity",
};

for (const [name, [path, ...actions]] of Object.entries(SEEDED_CASES)) {
  seededTest(
    `console ${name} is accessible on a desktop and a phone`,
    async ({ world, openPhone }) => {
      let waitUntilLoaded;
      const operator = await signInOperator(world.context, TEST_OPERATOR);
      const page = await openConsole(openPhone, operator, path, {
        prepare: (newPage) => void (waitUntilLoaded = trackLoading(newPage)),
      });
      for (const action of actions) await action(page);
      for (const [size, viewport] of Object.entries({
        desktop: DESKTOP_VIEWPORT,
        phone: PHONE.viewport,
      })) {
        await page.setViewportSize(viewport);
        await waitUntilLoaded();
        await expectAccessiblePage(page, `console/${size}/${name}`);
      }
    },
  );
}

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  emptyTest(
    `console ${name} is accessible while loading, failed and empty`,
    async ({ world, openPhone }) => {
      let failRequests;
      const errorResponse = new Promise((resolve) => (failRequests = () => resolve(SERVER_ERROR)));
      const page = await openConsole(openPhone, await world.operator(), path, {
        prepare: (newPage) =>
          newPage.route(/\/console\/api\//, async (route) => route.fulfill(await errorResponse)),
      });
      await expect(page.getByRole("status", { name: "Loading" })).toBeVisible();
      await expectAccessiblePage(page, `console/loading/${name}`);

      failRequests();
      await page.sees(SERVER_ERROR.json.error.message);
      await expectAccessiblePage(page, `console/error/${name}`);

      await page.unrouteAll();
      // A real log always has the entry that added its first operator.
      await page.route(/\/api\/activity/, (route) =>
        route.fulfill({ json: { items: [], next: null } }),
      );
      await page.tapOn("Retry");
      await page.sees(/^Nothing is waiting|^No \w+ yet|Nobody owes|was not found/);
      await expectAccessiblePage(page, `console/empty/${name}`);
    },
  );
}

emptyTest("console sign-in is accessible", async ({ openPhone }) => {
  const page = await openConsole(openPhone, null);
  await page.enter("Phone or email", "sam@fourways.example");
  await expectAccessiblePage(page, "console/desktop/sign-in");
  await page.tapOn("Send code");
  await page.enter("Code", "123");
  await page.tapOn("Sign in");
  await page.sees("Enter the six digits.");
  await expectAccessiblePage(page, "console/desktop/sign-in-code");
});
