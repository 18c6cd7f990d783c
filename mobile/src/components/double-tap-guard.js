import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

import { touch } from "#src/design/tokens";

const DOUBLE_TAP_TIMEOUT_MS = 500;

const useLastTap = create(() => ({ position: null }));

/** Activates the guard at the position of a press `event`. A screen reader's press has none. */
export function recordTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX !== undefined) useLastTap.setState({ position: { left: pageX, top: pageY } });
}

/**
 * Absorbs the second touch of a double tap, which would otherwise reach whatever replaced the tapped
 * control: "On site" after "En route", or the map after a service card. Render it last in a window.
 */
export function DoubleTapGuard() {
  const position = useLastTap((lastTap) => lastTap.position);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => useLastTap.setState({ position: null }), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return position && <View collapsable={false} style={[styles.guard, position]} />;
}

const styles = StyleSheet.create({
  guard: { position: "absolute", width: touch.main, height: touch.main, margin: -touch.main / 2 },
});
