import { ConfirmSheet } from "#src/components/sheet";
import { usePorts } from "#src/hooks/use-ports";
import { clearDraft, useRequestDraft } from "#src/state/request-draft";

const MAY_HAVE_ARRIVED =
  " An earlier try may have reached us. If so, it will show under Active, where you can cancel it.";

export function useDiscardWarning() {
  const mayHaveArrived = useRequestDraft((state) => state.mayHaveArrived);
  return `What you entered, and its photos, will be gone.${mayHaveArrived ? MAY_HAVE_ARRIVED : ""}`;
}

export function DiscardDraftSheet({ confirmLabel = "Discard request", onDiscarded, onClose }) {
  const { camera } = usePorts();
  const warning = useDiscardWarning();

  function discard() {
    onClose();
    clearDraft(camera);
    onDiscarded?.();
  }

  return (
    <ConfirmSheet
      title="Discard your unsent request?"
      message={warning}
      confirm={{ label: confirmLabel, variant: "danger", onPress: discard }}
      dismissLabel="Keep it"
      onClose={onClose}
    />
  );
}
