import { expect, test } from "./support/fixtures.js";

test("each role gets its own tabs", async ({ world, openPhone }) => {
  const trucker = await openPhone(await world.trucker());
  const provider = await openPhone(await world.provider());

  await expect(trucker.getByRole("tab")).toHaveText(["Home", "Notifications", "Settings"]);
  await expect(provider.getByRole("tab")).toHaveText([
    "Leads",
    "Jobs",
    "Earnings",
    "Notifications",
    "Settings",
  ]);
});

test("a link to someone else's screen leads to one's own start", async ({ world, openPhone }) => {
  await expect(await openPhone(null, "/home")).toHaveURL("/welcome");
  await expect(await openPhone(await world.newcomer(), "/leads")).toHaveURL("/role");
  await expect(await openPhone(await world.provider(), "/new-request")).toHaveURL("/leads");
});

test("an unknown link shows a way back", async ({ world, openPhone }) => {
  const phone = await openPhone(await world.trucker(), "/no/such/page");

  await phone.sees("This road doesn't go through");
  await phone.tapOn("Back to Fourways");

  await expect(phone).toHaveURL("/home");
});
