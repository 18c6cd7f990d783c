import { ConfirmSheet } from "#src/components/sheet";
import { isAboutQuotes } from "#src/hooks/use-account";

/** Says that a switch sprang back, which is easy to miss, and offers its `change` again. */
export function NotSavedSheet({ change }) {
  if (!change.error || isAboutQuotes(change.error)) return null;
  return (
    <ConfirmSheet
      title="That didn't save"
      error={change.error}
      confirm={{ label: "Try again", onPress: () => change.mutate(change.variables) }}
      onClose={change.reset}
    />
  );
}
