import { seedSamplePlaces } from "@fourways/dev/seed/sample-places";

import { loseSignal } from "#test/browser/support/drafts";
import { expect, test as browserTest } from "#test/browser/support/fixtures";

import { SCREEN_CASES } from "./cases/index.js";
import { auditScreen } from "./support/audit-screen.js";
import { runWithLargeText } from "./support/large-text.js";
import { openScreen } from "./support/open-screen.js";
import { MAXIMUM_DATA } from "./support/sample-data.js";
import { findAxeViolations } from "./support/violations.js";

const SMALL_VIEWPORT = { width: 320, height: 568 };
// The app needs /me to start, and /health to tell a server error from an outage.
const SCREEN_DATA_URL = /\/api\/(?!me$|health)/;
const SERVER_ERROR = {
  status: 500,
  json: { error: { code: "internal", message: "Something went wrong on our end. Try again." } },
};

const test = browserTest.extend({
  world: [
    async ({ world }, provide) => {
      await seedSamplePlaces(world.context);
      await provide(world);
    },
    { scope: "worker" },
  ],
});

async function expectValidLayout(phone, fileStem) {
  const pathPrefix = `${test.info().project.outputDir}/${fileStem}`;
  expect.soft(await auditScreen(phone, pathPrefix), fileStem).toEqual([]);
}

async function expectAccessibleScreen(phone, fileStem) {
  await expectValidLayout(phone, fileStem);
  expect.soft(await findAxeViolations(phone), fileStem).toEqual([]);
}

for (const screenCase of SCREEN_CASES) {
  const { name, substates, hasNetworkStates } = screenCase;
  const states = [
    { stateName: name, actions: screenCase.actions },
    ...Object.entries(substates).map(([suffix, actions]) => ({
      stateName: `${name}-${suffix}`,
      actions,
    })),
  ];

  test(`${name} is accessible with text at 100% and 150%`, async ({ world, openPhone }) => {
    const { phone, runActions } = await openScreen({ world, openPhone }, screenCase);
    for (const { stateName, actions } of states) {
      await runActions(actions);
      await expectAccessibleScreen(phone, `default/${stateName}`);
      await runWithLargeText(phone, () => expectValidLayout(phone, `large-text/${stateName}`));
    }
  });

  test(`${name} fits maximum values at 320x568`, async ({ world, openPhone }) => {
    const { phone, runActions } = await openScreen({ world, openPhone }, screenCase, {
      viewport: SMALL_VIEWPORT,
      data: MAXIMUM_DATA,
    });
    for (const { stateName, actions } of states) {
      await runActions(actions);
      await expectValidLayout(phone, `small/${stateName}`);
    }
  });

  if (!hasNetworkStates) continue;

  test(`${name} is accessible while loading and after it fails`, async ({ world, openPhone }) => {
    let failRequests;
    const errorResponse = new Promise((resolve) => (failRequests = () => resolve(SERVER_ERROR)));
    const { phone, runActions } = await openScreen({ world, openPhone }, screenCase, {
      beforeLoad: (page) =>
        page.route(SCREEN_DATA_URL, async (route) => route.fulfill(await errorResponse)),
    });
    await expectAccessibleScreen(phone, `loading/${name}`);
    await runActions([failRequests]);
    await expectAccessibleScreen(phone, `error/${name}`);
  });

  test(`${name} is accessible offline`, async ({ world, openPhone }) => {
    const { phone, runActions, waitUntilIdle } = await openScreen({ world, openPhone }, screenCase);
    await waitUntilIdle();
    await runActions([loseSignal]);
    await expectAccessibleScreen(phone, `offline/${name}`);
  });
}

test("Get Help stays above the tab bar at 320x568 with a draft", async ({ world, openPhone }) => {
  const screenCase = SCREEN_CASES.find(({ name }) => name === "home-draft");
  const { phone, runActions } = await openScreen({ world, openPhone }, screenCase, {
    viewport: SMALL_VIEWPORT,
  });
  await runActions(screenCase.actions);
  const button = await phone.control("Get Help").boundingBox();
  const tabBar = await phone.getByRole("tablist").boundingBox();
  expect(button.y + button.height).toBeLessThan(tabBar.y);
});

test("the large-text check scales the app's own text", async ({ openPhone }) => {
  const phone = await openPhone(null);
  const caption = phone.text("New here?");
  await expect(caption).toHaveCSS("font-size", "13px");
  await runWithLargeText(phone, () => expect(caption).toHaveCSS("font-size", "19.5px"));
});
