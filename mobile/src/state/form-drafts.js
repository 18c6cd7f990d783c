import { DAY } from "@fourways/domain/time";
import * as z from "zod";

import { createAccountStore } from "./account-store.js";

const KEPT_FOR = 7 * DAY;

/** What was typed into forms that have not been sent, as `{ [form]: { values, savedAt } }`. */
export const useFormDrafts = createAccountStore({
  name: "form-drafts",
  version: 1,
  schema: z.object({
    forms: z.record(z.string(), z.object({ values: z.looseObject({}), savedAt: z.number() })),
  }),
  initial: { forms: {} },
});

export const readFormDraft = (key) => useFormDrafts.getState().forms[key]?.values;

/** Saves a form's `values`, or forgets them when given none. Old forms drop out along the way. */
export function writeFormDraft(key, values) {
  const now = Date.now();
  const kept = Object.entries(useFormDrafts.getState().forms).filter(
    ([other, { savedAt }]) => other !== key && now - savedAt < KEPT_FOR,
  );
  if (values) kept.push([key, { values, savedAt: now }]);
  useFormDrafts.setState({ forms: Object.fromEntries(kept) });
}
