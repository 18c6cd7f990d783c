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
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => writeFormDraft(key, values),
    });
  }, [key, getValues, reset, subscribe]);

  return () => writeFormDraft(key);
}
