import { builtPreview } from "@fourways/dev/built-preview";

import { readThread } from "#test/support/chat";
import { manifest, readFixture, startUpgradedWorld } from "#test/upgrade/fixture";

import { test as base, expect } from "./support/fixtures.js";

const test = base.extend({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      const world = await startUpgradedWorld({ preview: builtPreview });
      await provide(world);
      await world.close();
    },
    { scope: "worker" },
  ],
});

const phoneData = JSON.parse(readFixture("phone.json"));
const chatRequest = { id: manifest.requestIds.enRoute };

/** Starts this release's app on the storage that 1.0's app left. */
function openUpgradedPhone({ world, openPhone }, path) {
  world.clock.set(manifest.capturedAt);
  const areas = { ...phoneData, keychain: { token: manifest.accounts.trucker.token } };
  const entries = Object.entries(areas).flatMap(([area, values]) =>
    Object.entries(values).map(([key, value]) => [`/${area}/${key}`, value]),
  );
  return openPhone(null, path, {
    async prepare(page) {
      await page.clock.setSystemTime(manifest.capturedAt);
      await page.addInitScript((items) => {
        for (const [key, value] of items) sessionStorage.setItem(key, value);
      }, entries);
    },
  });
}

test("a request submitted offline on 1.0 is sent with its photo", async ({ world, openPhone }) => {
  const { trucker } = world.accounts;
  const { draft } = JSON.parse(phoneData.storage[`${trucker.id}/request-draft`]).state;

  await openUpgradedPhone({ world, openPhone }, "/");

  await expect
    .poll(async () => (await trucker.send("GET", `/requests/${draft.id}`)).body)
    .toMatchObject({
      description: "Had a blowout.",
      answers: { problem: "blowout" },
      lat: draft.place.lat,
      photos: [{ id: draft.photos[0].id }],
    });
});

test("a text and a photo left in 1.0's chat outbox are sent", async ({ world, openPhone }) => {
  await openUpgradedPhone({ world, openPhone }, "/settings");

  await expect
    .poll(async () => (await readThread(world.accounts.provider, chatRequest)).slice(3))
    .toMatchObject([{ text: "Flashers are on" }, { image_key: expect.any(String) }]);
});

test("text typed into a form on 1.0 is still there", async ({ world, openPhone }) => {
  const phone = await openUpgradedPhone({ world, openPhone }, `/request/${chatRequest.id}/chat`);

  await expect(phone.field("Message")).toHaveValue("Half a thought");
});
