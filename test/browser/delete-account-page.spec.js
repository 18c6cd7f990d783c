import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/fixtures.js";

test("anyone can read how to delete an account, with or without the app", async ({ openPhone }) => {
  const page = await openPhone(null, "/delete-account");

  await expect(page.getByRole("heading", { name: "Delete your account" })).toBeVisible();
  await expect(page.getByRole("link", { name: "support@fourways.example" })).toHaveAttribute(
    "href",
    "mailto:support@fourways.example?subject=Delete%20my%20account",
  );
  await expect(page.getByRole("link", { name: "Privacy Policy" })).toBeVisible();
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
});
