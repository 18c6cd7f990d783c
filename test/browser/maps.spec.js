import { WALCOTT } from "#test/support/people";
import { postRequest } from "#test/support/requests";

import { expect, test } from "./support/fixtures.js";

test("a provider's circle follows the radius, and a lead opens from the map", async ({
  world,
  openPhone,
}) => {
  const provider = await world.provider();
  const request = await postRequest(await world.trucker(), { lat: 41.636, lng: -91.03 });
  const phone = await openPhone(provider, "/edit-profile");
  const map = phone.getByRole("group", { name: "Map" });
  const circleWidth = async () =>
    (await map.locator(".leaflet-overlay-pane path").boundingBox())?.width;

  await test.step("a base that is typed but not picked blocks Save", async () => {
    await phone.enter("Base address", "des moines ia");
    await expect(phone.control("Des Moines, IA")).toBeInViewport();
    await phone.tapOn("Save");
    await phone.sees("Pick a suggestion");
  });

  await phone.tapOn("Use my location");
  await phone.sees("2.3 mi N of Walcott, IA");
  const atFiftyMiles = await circleWidth();
  await phone.tapOn("Larger radius");
  await expect.poll(async () => (await circleWidth()) / atFiftyMiles).toBeCloseTo(55 / 50, 1);

  await phone.tapOn("Save");
  await expect
    .poll(async () => (await provider.get("/me")).provider)
    .toMatchObject({
      base_lat: WALCOTT.lat,
      base_address: "2.3 mi N of Walcott, IA",
      radius_miles: 55,
    });

  await phone.goto("/leads");
  await map.getByRole("button").click();
  await expect(phone).toHaveURL(`/request/${request.id}`);
});
