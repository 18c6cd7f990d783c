import { createConsoleSessionScript } from "@fourways/dev/sign-in-without-code";

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

// A violation that a script catches is not logged, so it would not otherwise fail the test.
export const reportPolicyViolations = (page) =>
  page.addInitScript(() =>
    addEventListener("securitypolicyviolation", ({ violatedDirective }) =>
      console.error(`Content security policy violation: ${violatedDirective}`),
    ),
  );

/** Opens a console `path` as `operator`, or signed out for null. `options` are those of `openPhone`. */
export const openConsole = (openPhone, operator, path = "", { prepare, ...options } = {}) =>
  openPhone(null, `/console${path}`, {
    viewport: DESKTOP_VIEWPORT,
    ...options,
    async prepare(page) {
      await reportPolicyViolations(page);
      if (operator) await page.addInitScript(createConsoleSessionScript(operator));
      await prepare?.(page);
    },
  });
