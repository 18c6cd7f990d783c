import { amendSubmission, refuseDraft } from "#src/state/draft-submission";
import { updateDraft } from "#src/state/request-draft";

import { pinFromMatch } from "./pin.js";
import { changePlace } from "./place-change.js";

const UNCLEAR_MESSAGE = "Not sent yet: we couldn't tell which place this is.";

const askForPlace = () =>
  refuseDraft({ fields: { address: UNCLEAR_MESSAGE }, message: UNCLEAR_MESSAGE });

/** The sender's task that pins a draft to `address`. Of several matches, only the driver can pick. */
export const createGeocodeTask = ({ api }, address) => ({
  id: "geocode",
  run: (signal) => api.post("/geocode", { query: address }, { signal }),
  onSuccess({ items }) {
    if (items.length !== 1) return askForPlace();
    updateDraft((draft) => ({
      ...changePlace(draft, pinFromMatch(items[0])),
      editedAt: draft.editedAt,
    }));
  },
  onTransientError: () => amendSubmission({ isDelayed: true }),
  onRefusal: askForPlace,
});
