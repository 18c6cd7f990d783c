import { createAccountStore } from "./account-store.js";

/** What was typed into forms that have not been sent, as `{ [form]: { values, savedAt } }`. */
export const useFormDrafts = createAccountStore({
  name: "form-drafts",
  version: 1,
  initial: { forms: {} },
});
