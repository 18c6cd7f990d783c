import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

import { useSession } from "#src/state/session";

import { useIsOffline } from "./use-connection.js";
import { useIsForeground } from "./use-is-foreground.js";
import { usePorts } from "./use-ports.js";
import { usePushPermission } from "./use-push-permission.js";

const useLinkStore = create(() => ({ link: null }));

/** Null while the socket is down, and a new value each time it connects. */
export const useLink = () => useLinkStore((store) => store.link);

export function useRealtimeEvents(listener) {
  const { realtime } = usePorts();
  const onEvent = useEffectEvent(listener);
  useEffect(() => realtime.onEvent((event) => onEvent(event)), [realtime]);
}

export function useStayConnected() {
  const { api, realtime } = usePorts();
  const token = useSession((session) => session.token);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  // An app that can show nothing closes its socket, to save battery.
  const canShowNews = usePushPermission().status === "granted" || isForeground;

  useRealtimeEvents((event) => {
    if (event.type !== "connected" && event.type !== "disconnected") return;
    useLinkStore.setState({ link: event.type === "connected" ? event : null });
    api.checkConnection();
  });

  useEffect(() => {
    if (isForeground && !isOffline) realtime.reconnect();
  }, [realtime, isForeground, isOffline]);

  useEffect(() => {
    if (!canShowNews) return;
    const disconnect = realtime.connect(token);
    return () => {
      disconnect();
      useLinkStore.setState({ link: null });
    };
  }, [realtime, token, canShowNews]);
}
