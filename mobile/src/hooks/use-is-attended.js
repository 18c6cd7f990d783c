import { SECOND } from "@fourways/domain/time";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";

import { useIsForeground } from "./use-is-foreground.js";

const IDLE_TIMEOUT = 30 * SECOND;

const useActivity = create(() => ({ lastActiveAt: null }));

export function recordActivity() {
  useActivity.setState({ lastActiveAt: Date.now() });
}

/** Counts navigation and a return to the foreground as activity, and ends it after IDLE_TIMEOUT. */
export function useIdleTimer() {
  const pathname = usePathname();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    let timer;
    const markIdle = () => useActivity.setState({ lastActiveAt: null });
    const unsubscribe = useActivity.subscribe(({ lastActiveAt }) => {
      clearTimeout(timer);
      if (lastActiveAt) timer = setTimeout(markIdle, IDLE_TIMEOUT);
    });
    return () => {
      markIdle();
      unsubscribe();
    };
  }, [isForeground]);

  useEffect(() => {
    if (isForeground) recordActivity();
  }, [pathname, isForeground]);
}

/**
 * Whether a person is using the app. Only then can anything count as read, because a read
 * notification has no alert.
 */
export const useIsAttended = () => useActivity(({ lastActiveAt }) => lastActiveAt !== null);
