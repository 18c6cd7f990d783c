import { useIsFocused } from "expo-router";

import { useIsForeground } from "./use-is-foreground.js";

/** True while this screen is in front, in an app that is. */
export function useIsLooking() {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
