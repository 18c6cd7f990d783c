import { SECOND } from "@fourways/domain/time";
import { startTransition, useEffect, useState } from "react";
import { AppState } from "react-native";

/** The time, kept fresh enough for ages and countdowns. */
export function useNow(interval = 15 * SECOND) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    // A tick renders whole lists, on hidden screens too, so a tap must be able to interrupt it.
    const updateNow = () => startTransition(() => setNow(Date.now()));
    const timer = setInterval(updateNow, interval);
    // Timers stop in the background, so the time would be old when the app comes back.
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [interval]);
  return now;
}
