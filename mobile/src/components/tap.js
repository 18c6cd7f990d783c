import { Pressable, StyleSheet } from "react-native";

import { recordTap } from "./double-tap-guard.js";

/** The base of every pressable control. A double tap counts once, unless it `isRepeatable`. */
export function Tap({ label, role = "button", disabled, isRepeatable, onPress, style, ...rest }) {
  function handlePress(event) {
    if (!isRepeatable) recordTap(event);
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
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
