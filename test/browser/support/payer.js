import { DESKTOP_VIEWPORT, reportPolicyViolations } from "./console.js";

/** Opens the page of a link's or a payer's `token`. `options` are those of `openPhone`. */
export const openPayerPage = (openPhone, { token }, { prepare, ...options } = {}) =>
  openPhone(null, `/api/pay#${token}`, {
    viewport: DESKTOP_VIEWPORT,
    ...options,
    async prepare(page) {
      await reportPolicyViolations(page);
      await prepare?.(page);
    },
  });

export async function fillPayer(page, contact = "(417) 555-0142") {
  await page.enter("Your name", "Lee Okafor");
  await page.enter("Company", "Ozark Freight");
  await page.enter("Phone or email", contact);
  await page.enter("PO number", "88214");
}
