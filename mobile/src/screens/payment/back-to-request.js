import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { Screen } from "#src/components/screen";

export const returnToRequest = (id) => router.dismissTo(`/request/${id}`);

/** Takes Payment off the stack once there is nothing to pay, so that Back cannot lead to it. */
export function BackToRequest({ id }) {
  useFocusEffect(useCallback(() => returnToRequest(id), [id]));
  return <Screen />;
}
