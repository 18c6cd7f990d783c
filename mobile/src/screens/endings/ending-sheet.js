import { getEndingRefusal } from "@fourways/domain/endings";

import { Button } from "#src/components/button";
import { ErrorNotice } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useEndJob } from "#src/hooks/use-end-job";

import { EndingCost } from "./ending-cost.js";
import { getEndingTerms } from "./ending-terms.js";

/** By ending: what to say when it stops being possible while its sheet is open. */
const OVERTAKEN_WORDS = {
  cancel: (name) => ({
    title: `${name} just left`,
    message: "They set out before you cancelled. The job is still on, and nothing was charged.",
  }),
  no_show: (name) => ({
    title: `${name} just marked On site`,
    message: `The job is still on. If they aren't with you, answer "Nobody's here".`,
  }),
  call_off: (name) => ({
    title: "It's too late to call off",
    message: `${name} is marked on site, so the work counts as started. If something is wrong, report a problem.`,
  }),
};

/**
 * States what `action` costs at `now`, then asks. The values of a `form`, drawn by `children`, go
 * with it. Both faces share one Sheet, since iOS drops a modal that opens while another is closing.
 */
export function EndingSheet({ request, action, now, form, onCallOff, onClose, children }) {
  const end = useEndJob(request);
  const isOffline = useIsOffline();

  if (OVERTAKEN_WORDS[action] && getEndingRefusal(action, request, now)) {
    const { title, message } = OVERTAKEN_WORDS[action](request.provider.business_name);
    // A thumb may be on its way down to the free ending, so no tap on this face costs money.
    const choices = (
      <>
        <Button label="Keep the job" onPress={onClose} />
        {!getEndingRefusal("call_off", request, now) && (
          <Button
            label={getEndingTerms("call_off", request, now).label}
            variant="danger"
            onPress={() => {
              end.reset();
              onCallOff();
            }}
          />
        )}
      </>
    );
    return (
      <Sheet title={title} footer={choices} onClose={onClose}>
        <Text tone="soft">{message}</Text>
      </Sheet>
    );
  }

  const { title, message, feeCents, confirmLabel, dismissLabel } = getEndingTerms(
    action,
    request,
    now,
  );
  const send = (fields) => end.mutate({ action, feeCents, ...fields }, { onSuccess: onClose });
  const choices = (
    <>
      <ErrorNotice error={end.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        busy={end.isPending}
        offline={isOffline}
        guardKey={`${action}/${feeCents}`}
        onPress={form ? form.handleSubmit(send) : () => send()}
      />
      <Button label={dismissLabel} variant="link" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={choices} onClose={onClose}>
      <EndingCost request={request} feeCents={feeCents} />
      <Text tone="soft">{message}</Text>
      {children}
    </Sheet>
  );
}
