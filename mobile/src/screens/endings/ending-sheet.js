import { canTake } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { Button } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Divider, Row } from "#src/components/layout";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useEndJob } from "#src/hooks/use-end-job";

import { endingTerms } from "./ending-terms.js";

/** True once the provider has set out, which ends the free Cancel. */
export const isOvertaken = (action, request) => action === "cancel" && canTake("call_off", request);

function Cost({ request, action, feeCents }) {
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

/**
 * States what `action` costs, then asks. The values of a `form`, drawn by `children`, go with it.
 * Both faces share one Sheet, since iOS drops a modal that opens while another is closing.
 */
export function EndingSheet({ request, action, form, onCallOff, onClose, children }) {
  const end = useEndJob(request);
  const isOffline = useIsOffline();

  if (isOvertaken(action, request)) {
    // A thumb may be on its way down to the free Cancel, so no tap on this face costs money.
    const choices = (
      <>
        <Button label="Keep the job" onPress={onClose} />
        <Button
          label={endingTerms("call_off", request).label}
          variant="danger"
          onPress={() => {
            end.reset();
            onCallOff();
          }}
        />
      </>
    );
    return (
      <Sheet
        title={`${request.provider.business_name} just left`}
        footer={choices}
        onClose={onClose}
      >
        <Text tone="soft">
          They set out before you cancelled. The job is still on, and nothing was charged.
        </Text>
      </Sheet>
    );
  }

  const { title, message, feeCents, confirmLabel, dismissLabel } = endingTerms(action, request);
  const send = (fields) => end.mutate({ action, feeCents, ...fields }, { onSuccess: onClose });
  const choices = (
    <>
      <ErrorNotice error={end.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        busy={end.isPending}
        offline={isOffline}
        onPress={form ? form.handleSubmit(send) : () => send()}
      />
      <Button label={dismissLabel} variant="link" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={choices} onClose={onClose}>
      <Text tone="soft">{message}</Text>
      <Cost request={request} action={action} feeCents={feeCents} />
      {children}
    </Sheet>
  );
}
