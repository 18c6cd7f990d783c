import { randomUUID } from "expo-crypto";

import { createAccountStore } from "./account-store.js";

export const STEP = { service: 1, location: 2, details: 3, review: 4 };

/** The request that a trucker is writing. `errors` are the fields that were last refused. */
export const useRequestDraft = createAccountStore({
  name: "request-draft",
  version: 1,
  initial: { draft: null, errors: {} },
});

export function startDraft(fields) {
  const draft = {
    id: randomUUID(),
    step: STEP.service,
    service_type: null,
    place: null,
    answers: {},
    description: "",
    isDescriptionEdited: false,
    urgency: "emergency",
    scheduled_for: null,
    photos: [],
    ...fields,
  };
  useRequestDraft.setState({ draft, errors: {} });
}

/** `change` is a patch, or a function from the draft to one. */
export function updateDraft(change) {
  const { draft } = useRequestDraft.getState();
  if (!draft) return;
  const patch = typeof change === "function" ? change(draft) : change;
  useRequestDraft.setState({ draft: { ...draft, ...patch } });
}
