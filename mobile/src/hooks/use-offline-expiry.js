import { asOf } from "@fourways/domain/lifecycle";
import { SECOND } from "@fourways/domain/time";
import { useEffect, useState } from "react";

import { useIsOffline } from "./use-connection.js";

const CHECK_INTERVAL = 15 * SECOND;

/**
 * Returns a function that gives a request as it stands now. Offline, the phone's clock decides that
 * one has expired. Online the server does, since that clock can be wrong.
 */
export function useOfflineExpiry() {
  const isOffline = useIsOffline();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isOffline) return;
    const updateNow = () => setNow(Date.now());
    const timeout = setTimeout(updateNow);
    const interval = setInterval(updateNow, CHECK_INTERVAL);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [isOffline]);

  return (request) => (isOffline && request ? asOf(request, now) : request);
}
