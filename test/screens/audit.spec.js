// Verifies that the checks in screens.spec.js report each kind of violation.

import { expect, test } from "@playwright/test";

import { auditScreen } from "./support/audit-screen.js";
import { runWithLargeText } from "./support/large-text.js";
import { findAxeViolations } from "./support/violations.js";

const INVALID_PAGES = {
  'control "Go" has no label': '<div role="button" style="height: 48px">Go</div>',
  'control "Close" is 48x44':
    '<div role="button" aria-label="Close" style="width: 48px; height: 44px"></div>',
  'text "Notifications" overflows its container': '<div style="width: 30px">Notifications</div>',
  'text "Two lines" overflows its container':
    '<div style="width: min-content; height: 20px">Two lines</div>',
  'text "$100,000.00" overflows its container':
    '<div style="width: 40px; overflow: hidden; text-overflow: ellipsis">$100,000.00</div>',
  'word "Mastercard" is split across lines':
    '<div style="width: 40px; overflow-wrap: break-word">Mastercard</div>',
  'text "Last row" stays behind the tab bar':
    '<div role="tablist" style="position: fixed; inset: 0"></div><div>Last row</div>',
  'text "Faint" has contrast 2.85':
    '<div style="color: #FFF; background: linear-gradient(#999, #999)">Faint</div>',
  "screen has 2 leading cards: Paid, Late":
    '<div data-testid="leading-card">Paid</div><div data-testid="leading-card">Late</div>',
  "screen has 2 primary buttons: Pay, Rate":
    '<div data-testid="primary-button">Pay</div><div data-testid="primary-button">Rate</div>',
};

for (const [expected, html] of Object.entries(INVALID_PAGES)) {
  test(`auditScreen reports that ${expected}`, async ({ page }, testInfo) => {
    await page.setContent(html);
    expect(await auditScreen(page, testInfo.outputPath("page"))).toEqual([expected]);
  });
}

test("findAxeViolations reports an input without a label", async ({ page }) => {
  await page.setContent('<html lang="en"><title>Form</title><input></html>');
  expect(await findAxeViolations(page)).toEqual(["axe rule label fails on <input>"]);
});

test("runWithLargeText scales text to 150% only while its callback runs", async ({ page }) => {
  await page.setContent("<style>h1 { font-size: 16px }</style><h1>Body</h1>");
  const text = page.getByText("Body");
  await runWithLargeText(page, () => expect(text).toHaveCSS("font-size", "24px"));
  await expect(text).toHaveCSS("font-size", "16px");
});
