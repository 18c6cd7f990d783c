import { router } from "expo-router";

import { Button } from "#src/components/button";
import { ErrorNotice, Notice } from "#src/components/notice";
import { useIsOffline } from "#src/hooks/use-connection";

const UNFINISHED_CHECK = {
  tone: "amber",
  icon: "landmark",
  title: "Your bank's check isn't finished",
  message: "Try again to reopen it, or use another card.",
};

/** Where a `useCharge` stands, when that needs saying. */
export function ChargeNotice({ charge }) {
  const { isChecking, wasInterrupted, error, forget } = charge;
  const isOffline = useIsOffline();

  if (isChecking) {
    const when = isOffline ? "as soon as you have signal" : "in a moment";
    return (
      <Notice
        icon="hourglass"
        title="Checking payment…"
        message={`It may have gone through. We'll know ${when}, and you won't be charged twice.`}
      />
    );
  }

  if (wasInterrupted) {
    return (
      <Notice
        icon="landmark"
        title="One more tap to finish"
        message="This stopped at your bank's check. You won't be charged twice."
      />
    );
  }

  function payEarlierJob() {
    forget();
    router.push(`/request/${error.request_id}/pay?during=booking`);
  }
  return (
    <ErrorNotice error={error} {...(error?.code === "action_required" && UNFINISHED_CHECK)}>
      {error?.code === "balance_due" && (
        <Button
          label="Pay the earlier job"
          variant="secondary"
          size="compact"
          onPress={payEarlierJob}
        />
      )}
    </ErrorNotice>
  );
}
