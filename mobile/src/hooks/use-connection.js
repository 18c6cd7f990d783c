import { SECOND } from "@fourways/domain/time";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useConnection } from "#src/state/connection";

import { useIsForeground } from "./use-is-foreground.js";
import { usePorts } from "./use-ports.js";

// One bar comes and goes without the system ever reporting a change.
const PROBE_EVERY = 4 * SECOND;

export const useIsOffline = () => useConnection((connection) => !connection.isOnline);

/** Keeps `useIsOffline` true to life, and has queries refetch on reconnecting and on coming forward. */
export function useConnectionWatch() {
  const { api, network } = usePorts();
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();

  useEffect(() => network.onChange(api.checkConnection), [api, network]);

  useEffect(() => {
    if (!isOffline || !isForeground) return;
    api.checkConnection();
    const timer = setInterval(api.checkConnection, PROBE_EVERY);
    return () => clearInterval(timer);
  }, [api, isOffline, isForeground]);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(
    () =>
      onlineManager.setEventListener((setOnline) =>
        useConnection.subscribe(({ isOnline }) => setOnline(isOnline)),
      ),
    [],
  );
}
