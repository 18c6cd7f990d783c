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

function wayOutOf(error, offersCards) {
  if (error?.code === "balance_due") {
    return { label: "Pay the earlier job", href: `/request/${error.request_id}/pay` };
  }
  if (error?.status === 402 && offersCards) {
    return { label: "Use another card", href: "/payment-methods" };
  }
}

/** Where a `useCharge` stands, when that needs saying. `offersCards` is for screens that list none. */
export function ChargeNotice({ charge: { isChecking, error, forget }, offersCards }) {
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

  const wayOut = wayOutOf(error, offersCards);
  function takeWayOut() {
    forget();
    router.push(wayOut.href);
  }
  return (
    <ErrorNotice error={error} {...(error?.code === "action_required" && UNFINISHED_CHECK)}>
      {wayOut && (
        <Button label={wayOut.label} variant="secondary" size="compact" onPress={takeWayOut} />
      )}
    </ErrorNotice>
  );
}
