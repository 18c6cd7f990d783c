import { ConfirmSheet } from "#src/components/sheet";
import { countOf } from "#src/design/format";
import { isAboutQuotes } from "#src/hooks/use-account";

/** Asks before a `change` (see useAccountChange) costs the provider quotes that they have sent. */
export function WithdrawQuotesSheet({ change, title, action }) {
  if (!isAboutQuotes(change.error)) return null;
  return (
    <ConfirmSheet
      title={title}
      message={`This withdraws ${countOf(change.error.quotes, "pending quote")}, since you would no longer match. Jobs you already have are not affected.`}
      confirm={{
        label: action,
        variant: "danger",
        onPress: () => change.mutate({ ...change.variables, keep_quotes: false }),
      }}
      onClose={change.reset}
    />
  );
}
