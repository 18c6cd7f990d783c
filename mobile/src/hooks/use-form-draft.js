import { useEffect, useEffectEvent } from "react";

import { pickChangedFields } from "#src/services/changed-fields";
import { readFormDraft, writeFormDraft } from "#src/state/form-drafts";

/**
 * Keeps the edited fields of a react-hook-form `form` across leaving the screen and restarts, so it
 * is never for card details. Other fields take the current default values, except those named in
 * `alwaysSaved`. Returns a function that deletes the draft, to call once the form is sent.
 */
export function useFormDraft(key, { getValues, reset, subscribe }, { alwaysSaved = [] } = {}) {
  const saveEdits = useEffectEvent((values, defaultValues) => {
    const edits = pickChangedFields(values, defaultValues);
    if (Object.keys(edits).length === 0) return writeFormDraft(key);
    for (const name of alwaysSaved) edits[name] = values[name];
    writeFormDraft(key, edits);
  });

  useEffect(() => {
    const saved = readFormDraft(key);
    if (saved)
      reset({ ...getValues(), ...saved }, { keepDefaultValues: true, keepDirtyValues: false });

    // The form also reports when nothing was typed, which must not save a draft or bring one back.
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        const json = JSON.stringify(values);
        if (json !== previousJson) saveEdits(JSON.parse(json), defaultValues);
        previousJson = json;
      },
    });
  }, [key, getValues, reset, subscribe]);

  return () => writeFormDraft(key);
}
