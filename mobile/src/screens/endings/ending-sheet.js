import { formatMoney } from "@fourways/domain/money";

import { Fact } from "#src/components/facts";
import { Divider, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { ConfirmSheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useEndJob } from "#src/hooks/use-end-job";

function Cost({ request, terms: { action, feeCents } }) {
  const releasedCents = request.held_cents - feeCents;
  const isProvider = action === "back_out";
  return (
    <Panel>
      <Row justify="space-between">
        <Text variant="heading">{isProvider ? "You earn" : "You pay"}</Text>
        <Text variant="price">{formatMoney(feeCents)}</Text>
      </Row>
      {releasedCents > 0 && (
        <>
          <Divider />
          <Fact
            label={isProvider ? "Released to the driver" : "Released to your card"}
            value={formatMoney(releasedCents)}
          />
        </>
      )}
    </Panel>
  );
}

/** States an ending's cost, then asks. The values of a `form`, drawn by `children`, go with it. */
export function EndingSheet({ request, terms, form, onClose, children }) {
  const end = useEndJob(request);
  const isOffline = useIsOffline();
  const send = (fields) => end.mutate({ ...terms, ...fields }, { onSuccess: onClose });

  return (
    <ConfirmSheet
      title={terms.title}
      message={terms.message}
      error={end.error}
      confirm={{
        label: terms.confirmLabel,
        variant: "danger",
        busy: end.isPending,
        offline: isOffline,
        onPress: form ? form.handleSubmit(send) : () => send(),
      }}
      dismissLabel={terms.dismissLabel}
      onClose={onClose}
    >
      <Cost request={request} terms={terms} />
      {children}
    </ConfirmSheet>
  );
}
