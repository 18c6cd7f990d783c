import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";
import { useEffect, useEffectEvent } from "react";

import { addDraftPhoto, updateDraft, useRequestDraft } from "#src/state/request-draft";

import { usePhotoPicker } from "./use-photo-picker.js";

/**
 * The photo picker of the request draft. Android may kill the app behind the camera, so the draft
 * notes that it `isPicking`, and claims the shot when its form next opens.
 */
export function useDraftPicker() {
  const picker = usePhotoPicker(addDraftPhoto);

  const recover = useEffectEvent(() => {
    const { draft } = useRequestDraft.getState();
    if (!draft?.isPicking) return;
    updateDraft({ isPicking: false });
    picker.recover(MAX_REQUEST_PHOTOS - draft.photos.length);
  });
  useEffect(() => recover(), []);

  async function pick(source, limit) {
    updateDraft({ isPicking: true });
    await picker.pick(source, limit);
    updateDraft({ isPicking: false });
  }
  return { ...picker, pick };
}
