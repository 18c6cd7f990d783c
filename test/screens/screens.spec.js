import { inRepo } from "@fourways/dev/expo";
import { seedSamplePlaces } from "@fourways/dev/seed/sample-places";

import { loseSignal } from "#test/browser/support/drafts";
import { expect, test as browserTest } from "#test/browser/support/fixtures";

import { SCREEN_CASES } from "./cases/index.js";
import { auditScreen } from "./support/audit-screen.js";
import { runWithLargeText } from "./support/large-text.js";
import { openScreen } from "./support/open-screen.js";
import { MAXIMUM_DATA } from "./support/sample-data.js";
import { findAxeViolations } from "./support/violations.js";

const OUTPUT_DIRECTORY = inRepo(".cache/screens");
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
  expect.soft(await auditScreen(phone, `${OUTPUT_DIRECTORY}/${fileStem}`), fileStem).toEqual([]);
}

async function expectAccessibleScreen(phone, fileStem) {
  await expectValidLayout(phone, fileStem);
  expect.soft(await findAxeViolations(phone), fileStem).toEqual([]);
}

for (const screenCase of SCREEN_CASES) {
  const { name, substates, hasNetworkStates } = screenCase;
  const states = [
    { stateName: name, actions: [] },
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

  test(`${name} is accessible while loading`, async ({ world, openPhone }) => {
    const { phone } = await openScreen({ world, openPhone }, screenCase, {
      beforeLoad: (page) => page.route(SCREEN_DATA_URL, () => {}),
      staysLoading: true,
    });
    await expectAccessibleScreen(phone, `loading/${name}`);
  });

  test(`${name} is accessible after a server error`, async ({ world, openPhone }) => {
    const { phone } = await openScreen({ world, openPhone }, screenCase, {
      beforeLoad: (page) => page.route(SCREEN_DATA_URL, (route) => route.fulfill(SERVER_ERROR)),
    });
    await expectAccessibleScreen(phone, `error/${name}`);
  });

  test(`${name} is accessible offline`, async ({ world, openPhone }) => {
    const { phone, runActions } = await openScreen({ world, openPhone }, screenCase);
    await runActions([loseSignal]);
    await expectAccessibleScreen(phone, `offline/${name}`);
  });
}
