import { TEST_CARDS } from "@fourways/dev/test-cards";

import { fillCard } from "#test/browser/support/checkout";
import { DESKTOP_VIEWPORT } from "#test/browser/support/console";
import { test } from "#test/browser/support/fixtures";
import { fillPayer, openPayerPage } from "#test/browser/support/payer";
import { PHONE } from "#test/browser/support/phone";
import { answerArrival, sendPosition } from "#test/support/jobs";
import { revokeLink } from "#test/support/payers";
import { northOf } from "#test/support/people";
import { verify } from "#test/support/trust";

import { fillField, tapControls, waitForText } from "./support/actions.js";
import { addLink, bookAsCompany } from "./support/payer-setup.js";
import { MAXIMUM_DATA, TYPICAL_DATA } from "./support/sample-data.js";
import {
  addCheaperQuote,
  addPendingExtra,
  callOffJob,
  createFixture,
  createPastJobs,
  createQuotedRequest,
  createTireRequest,
} from "./support/setup.js";
import { expectAccessiblePage, trackLoading } from "./support/web-pages.js";

const VIEWPORTS = { desktop: DESKTOP_VIEWPORT, phone: PHONE.viewport };

const verifyProvider = ({ world, provider }) => verify(world, provider);

const reportPosition = (fixture) =>
  sendPosition(fixture, { ...northOf(fixture.request, 5), recorded_at: fixture.world.clock.now() });

const QUOTED = [createPastJobs, verifyProvider, createQuotedRequest, addCheaperQuote, addLink];
const EXTRA = [bookAsCompany("on_site"), (job) => answerArrival(job, true), addPendingExtra];

const FILL_FORM = [
  (page) => page.getByRole("radio").first().click(),
  (page) => fillPayer(page),
  (page) => fillCard(page, TEST_CARDS.mastercard),
];

/** Each opens with the payer's token if `setup` made one, unless it `usesLink`. */
const CASES = {
  "no-quotes": {
    setup: [createTireRequest, addLink],
    actions: [tapControls("Confirm and hold"), waitForText("Pick a quote first.")],
  },
  booking: { setup: QUOTED, actions: FILL_FORM },
  "booking-maximum": { data: MAXIMUM_DATA, setup: QUOTED, actions: FILL_FORM },
  revoked: {
    setup: [createTireRequest, addLink, revokeLink],
    actions: [waitForText("no longer works")],
  },
  booked: { setup: [bookAsCompany("assigned")], usesLink: true },
  "en-route": { setup: [bookAsCompany("en_route"), reportPosition] },
  extra: { setup: EXTRA, actions: [(page) => page.control("Approve").click({ trial: true })] },
  "extra-maximum": { data: MAXIMUM_DATA, setup: EXTRA, actions: [tapControls("Use another card")] },
  "called-off": { setup: [bookAsCompany("en_route"), callOffJob] },
  unpaid: { setup: [bookAsCompany("completed", TEST_CARDS.captureFails)] },
  receipt: {
    setup: [bookAsCompany("paid")],
    actions: [
      tapControls("Edit billing"),
      fillField("PO number", "88215"),
      tapControls("Save"),
      waitForText("88215"),
    ],
  },
  "forms-maximum": {
    data: MAXIMUM_DATA,
    setup: [bookAsCompany("paid")],
    actions: [tapControls("Edit billing", "Report a problem")],
  },
  disputed: {
    setup: [bookAsCompany("on_site")],
    actions: [
      tapControls("Report a problem", "Overcharged"),
      fillField("What happened", "We were quoted for a new tire, and this is a retread."),
      tapControls("Send report", "Withdraw my report"),
    ],
  },
};

for (const [name, { data = TYPICAL_DATA, setup, actions = [], usesLink }] of Object.entries(
  CASES,
)) {
  test(`payer page ${name} is accessible on a desktop and a phone`, async ({
    world,
    openPhone,
  }) => {
    const fixture = await createFixture(world, data);
    for (const step of setup) await step(fixture);

    let waitUntilLoaded;
    const page = await openPayerPage(openPhone, (!usesLink && fixture.payer) || fixture.link, {
      async prepare(newPage) {
        waitUntilLoaded = trackLoading(newPage);
        await newPage.clock.setSystemTime(world.clock.now());
      },
    });
    for (const action of actions) await action(page);

    for (const [size, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await waitUntilLoaded();
      await expectAccessiblePage(page, `payer/${size}/${name}`);
    }
  });
}
