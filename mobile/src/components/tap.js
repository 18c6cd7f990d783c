import { Pressable, StyleSheet } from "react-native";

/** The base of everything that can be pressed. It takes a label, and shows that it was pressed. */
export function Tap({ label, role = "button", disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.5 },
});
