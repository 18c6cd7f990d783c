import { Button } from "#src/components/button";
import { ConfirmSheet } from "#src/components/sheet";
import { useIsOffline } from "#src/hooks/use-connection";
import { useHostedEntry } from "#src/hooks/use-payment-methods";

/** Opens the processor's page for a card or a wallet, and saves what was entered there. */
export function HostedEntryButton({ onAdded, ...button }) {
  const entry = useHostedEntry();
  const isOffline = useIsOffline();
  const startEntry = () => entry.mutate(null, { onSuccess: (method) => method && onAdded?.() });

  return (
    <>
      <Button busy={entry.isPending} offline={isOffline} onPress={startEntry} {...button} />
      {entry.isError && (
        <ConfirmSheet
          title="The card wasn't saved"
          message={entry.error.message}
          confirm={{ label: "Try again", offline: isOffline, onPress: startEntry }}
          onClose={entry.reset}
        />
      )}
    </>
  );
}
