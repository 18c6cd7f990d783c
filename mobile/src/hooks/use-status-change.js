import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Calls `handler(request)` when a request on screen takes a new status, or on coming back to it. */
export function useStatusChange(request, handler) {
  const seenStatus = useRef(request.status);
  useFocusEffect(
    useCallback(() => {
      if (seenStatus.current === request.status) return;
      seenStatus.current = request.status;
      handler(request);
    }, [request, handler]),
  );
}
