import { useEffect } from "react";

import { readFormDraft, writeFormDraft } from "#src/state/form-drafts";

/**
 * Keeps what is typed into a react-hook-form `form` across leaving the screen and restarts, so it
 * is never for card details. Returns a function that forgets it, to call once the form is sent.
 */
export function useFormDraft(key, { getValues, reset, subscribe }) {
  useEffect(() => {
    const saved = readFormDraft(key);
    if (saved) reset({ ...getValues(), ...saved }, { keepDefaultValues: true });

    // The form also reports when nothing was typed, which must not save a draft or bring one back.
    let lastSeen = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const seen = JSON.stringify(values);
        if (seen !== lastSeen) writeFormDraft(key, JSON.parse(seen));
        lastSeen = seen;
      },
    });
  }, [key, getValues, reset, subscribe]);

  return () => writeFormDraft(key);
}
