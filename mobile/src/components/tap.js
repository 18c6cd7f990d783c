import { Pressable, StyleSheet } from "react-native";

import { recordTap } from "./double-tap-guard.js";
import { useTapGuard } from "./use-tap-guard.js";

/**
 * The base of every pressable control. A double tap counts once, unless it `isRepeatable`. With a
 * `guardKey`, which names what a press agrees to, it takes no press just after it mounts or that
 * key changes: the press was aimed at whatever was there before.
 */
export function Tap({
  label,
  role = "button",
  disabled,
  guardKey,
  isRepeatable,
  onPress,
  style,
  ...rest
}) {
  const isGuarded = useTapGuard(guardKey);

  function handlePress(event) {
    if (!isRepeatable) recordTap(event);
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      // Android leaves a view disabled when this goes from true to undefined.
      disabled={Boolean(disabled || isGuarded)}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.5 },
});
