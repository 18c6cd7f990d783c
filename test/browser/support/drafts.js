import { expect } from "@playwright/test";

import { SMALL_JPEG } from "#test/support/photos";

export const REQUEST_PAGE = /\/request\/[0-9a-f-]{36}$/;
export const UPLOADS = "**/api/requests/*/photos";
export const POSTS = "**/api/requests";

/** Answers the picker behind the button `source` with `pictures`, all of them named .jpg. */
export async function pickPhotos(phone, source, pictures = [SMALL_JPEG]) {
  const [chooser] = await Promise.all([phone.waitForEvent("filechooser"), phone.tapOn(source)]);
  await chooser.setFiles(
    pictures.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

/** From Home to the details step, with enough filled in to submit. */
export async function describeBlowout(phone) {
  for (const name of ["Tire", "Confirm location", "Blowout"]) await phone.tapOn(name);
}

export async function reviewAndSubmit(phone) {
  await phone.tapOn("Review");
  await phone.tapOn("Submit");
}

/** Stops the next call to `address` on its way, and resolves to its route for the test to answer. */
export function holdNextCall(phone, address) {
  let calls = 0;
  return new Promise((resolve) =>
    phone.route(address, (route) => (calls++ === 0 ? resolve(route) : route.fallback())),
  );
}

export async function loseSignal(phone) {
  await phone.context().setOffline(true);
  await phone.sees("You're offline");
}

export async function regainSignal(phone) {
  await phone.context().unroute("**/api/**");
  await phone.context().setOffline(false);
  await phone.evaluate(() => window.dispatchEvent(new Event("online")));
  await phone.doesNotSee("You're offline");
}

/** A phone has its app installed, so only calls to the API fail while the page loads. */
export async function restartWithoutSignal(phone, path = "/") {
  await phone.context().route("**/api/**", (route) => route.abort());
  await phone.context().setOffline(false);
  await phone.goto(path);
  await phone.sees("You're offline");
}

export const setDevice = (phone, key, value) =>
  phone.evaluate((entry) => sessionStorage.setItem(...entry), [`dev/${key}`, value]);

/** Everything that the phone has saved under a key that includes `name`, as `{ key: text }`. */
export const savedOn = (phone, name) =>
  phone.evaluate(
    (part) =>
      Object.fromEntries(Object.entries(sessionStorage).filter(([key]) => key.includes(part))),
    name,
  );

/** The trucker's one request. Fails if they have none, or more. */
export async function onlyRequestOf(trucker) {
  const { items } = await trucker.get("/requests");
  expect(items).toHaveLength(1);
  return trucker.get(`/requests/${items[0].id}`);
}
