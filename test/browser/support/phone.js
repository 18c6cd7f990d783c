import { expect } from "@playwright/test";

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  timezoneId: "America/Chicago",
  reducedMotion: "reduce",
};

const PRESSABLE_ROLES = ["button", "tab", "radio", "checkbox", "switch", "link"];

/** A page with a person's verbs. A control's name is matched whole, unless it is a RegExp. */
export function asPhone(page) {
  // Screens behind the current one stay in the page, hidden from assistive technology.
  const inFront = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });
  const text = (words) => page.getByText(words).and(inFront);
  const control = (name) =>
    PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce((any, next) =>
      any.or(next),
    );
  const field = (name) => page.getByRole("textbox", { name, exact: true });

  return Object.assign(page, {
    text,
    control,
    field,
    // A sheet comes last in the page, so its button wins over one of the same name behind it.
    tapOn: (name) => control(name).last().click(),
    enter: (name, value) => field(name).last().fill(value),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    doesNotSee: (words) => expect(text(words)).toHaveCount(0),
  });
}
