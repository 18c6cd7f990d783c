import { SECOND } from "@fourways/domain/time";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";

import { usePorts } from "./use-ports.js";

const PATIENCE = 10 * SECOND;

/**
 * `locate({ mayPrompt })` resolves to a fresh position or to null, and may take forever. `status`
 * is "undetermined", "locating", "found", "denied", or "unavailable" once the GPS fails or is slow.
 */
export function useGps(initialStatus = "undetermined") {
  const { location } = usePorts();
  const [state, setState] = useState({ position: null, status: initialStatus });
  const attempts = useRef(0);

  const locate = useCallback(
    async ({ mayPrompt }) => {
      const attempt = ++attempts.current;
      const report = (change) =>
        attempt === attempts.current && setState((last) => ({ ...last, ...change }));
      const giveUp = (status) => report({ status, position: null });

      let timer;
      try {
        const permission = await (mayPrompt
          ? location.requestPermission()
          : location.permissionStatus());
        if (permission === "granted") {
          report({ status: "locating" });
          timer = setTimeout(giveUp, PATIENCE, "unavailable");
          const position = await location.currentPosition({ mayPrompt });
          report({ status: "found", position });
          return position;
        }
        // A prompt that was waved away counts as a no.
        giveUp(mayPrompt ? "denied" : permission);
      } catch {
        giveUp("unavailable");
      } finally {
        clearTimeout(timer);
      }
      return null;
    },
    [location],
  );

  return { ...state, locate };
}

/** Where the phone is, read again whenever the screen comes back. Only `request` ever prompts. */
export function usePosition() {
  const { position, status, locate } = useGps("locating");

  useFocusEffect(
    useCallback(() => {
      locate({ mayPrompt: false });
      const watch = AppState.addEventListener("change", (appState) => {
        if (appState === "active") locate({ mayPrompt: false });
      });
      return () => watch.remove();
    }, [locate]),
  );

  return { position, status, request: () => locate({ mayPrompt: true }) };
}
