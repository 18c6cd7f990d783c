// An action is `async (phone, fixture)`, and does what a user would do in the open app.

import { pickPhotos, POSTS } from "#test/browser/support/drafts";
import { advanceTo } from "#test/support/jobs";

import { TIRE_PHOTO } from "./setup.js";

/** Returns an action that taps the controls with these accessible `names`, in order. */
export const tapControls =
  (...names) =>
  async (phone) => {
    for (const name of names) await phone.tapOn(name);
  };

export const fillField = (name, value) => (phone) => phone.enter(name, value);

export const waitForText = (text) => (phone) => phone.sees(text);

export const pickPhotoFrom = (buttonName) => (phone) => pickPhotos(phone, buttonName, [TIRE_PHOTO]);

export const abortRequests = (urlPattern) => (phone) =>
  phone.route(urlPattern, (route) => route.abort());

/** The next POST /requests succeeds on the server, and the phone goes offline before the response. */
export const dropSubmitResponse = (phone) =>
  phone.route(
    POSTS,
    async (route) => {
      await route.fetch();
      await phone.context().setOffline(true);
      await route.abort();
    },
    { times: 1 },
  );

/** The job moves to `en_route` just before the trucker's cancellation reaches the server. */
export const departBeforeCancellation = (phone, fixture) =>
  phone.route("**/api/payments/void", async (route) => {
    await advanceTo(fixture, "en_route");
    await route.continue();
  });

export const declineAuthorization = (_phone, { world }) =>
  world.processor.faults.add("authorize", "decline");
