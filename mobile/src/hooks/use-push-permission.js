import { useEffect } from "react";
import { create } from "zustand";

import { useUser } from "./use-account.js";
import { useIsForeground } from "./use-is-foreground.js";
import { usePorts } from "./use-ports.js";

const usePermission = create(() => ({ status: null, putOffBy: null }));
const setStatus = (status) => usePermission.setState({ status });

/** The `status` is null until known, and is read again on each return from the phone's settings. */
export function usePushPermission() {
  const { push, notifier } = usePorts();
  const { status, putOffBy } = usePermission();
  const userId = useUser()?.id;
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) push.permissionStatus().then(setStatus);
  }, [push, isForeground]);

  return {
    status,
    isPutOff: putOffBy === userId,
    ask: () => push.register().then(setStatus),
    putOff: () => usePermission.setState({ putOffBy: userId }),
    openSettings: () => notifier.openSettings().then(push.permissionStatus).then(setStatus),
  };
}
