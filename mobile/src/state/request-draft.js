import { createAccountStore } from "./account-store.js";

export const useRequestDraft = createAccountStore({
  name: "request-draft",
  version: 1,
  initial: { draft: null },
});
