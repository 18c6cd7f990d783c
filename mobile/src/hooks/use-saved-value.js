import { readFormDraft, useFormDrafts, writeFormDraft } from "#src/state/form-drafts";

/**
 * As `useState`, for a value that outlasts the screen and a restart. The setter takes a value or a
 * function of the current one, and `undefined` deletes it.
 */
export function useSavedValue(key, initialValue) {
  const value = useFormDrafts(({ forms }) => forms[key]?.values.value);

  function setValue(change) {
    const current = readFormDraft(key)?.value ?? initialValue;
    const next = typeof change === "function" ? change(current) : change;
    writeFormDraft(key, next === undefined ? undefined : { value: next });
  }
  return [value ?? initialValue, setValue];
}
