import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";

import { Screen } from "#src/components/screen";

export const returnToRequest = (id) => router.dismissTo(`/request/${id}`);

/**
 * Takes Payment off the stack once there is nothing to pay, so that Back cannot lead to it. An
 * earlier job that was paid in the middle of a booking returns to that booking.
 */
export function LeavePayment() {
  const { id, during } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (during === "booking" && router.canGoBack()) router.back();
      else returnToRequest(id);
    }, [id, during]),
  );
  return <Screen />;
}
