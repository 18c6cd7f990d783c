import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radius, space, touch } from "#src/design/tokens";

import { AccentFill } from "./accent-fill.js";
import { Icon } from "./icon.js";
import { CountBadge } from "./pill.js";
import { Tap } from "./tap.js";
import { Text } from "./text.js";

const TONES = { primary: "ink", secondary: "text", danger: "danger", link: "accent" };
const SIZES = {
  compact: { minHeight: touch.min, text: "heading", icon: 20 },
  main: { minHeight: touch.main, text: "heading", icon: 20 },
  hero: { minHeight: touch.hero, text: "price", icon: 24 },
};

/** `offline` is for actions that need a connection: the button turns off and says why. */
export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = "primary",
  size = variant === "link" ? "compact" : "main",
  busy,
  offline,
  disabled,
  grow,
  style,
  ...rest
}) {
  const look = offline && variant === "primary" ? "secondary" : variant;
  const tone = offline ? "muted" : TONES[look];
  const { minHeight, text, icon: iconSize } = SIZES[size];
  const reason = offline ? " · No connection" : "";

  return (
    <Tap
      label={spokenLabel + reason}
      aria-busy={busy}
      disabled={disabled || busy || offline}
      style={[
        styles.base,
        styles[look],
        { minHeight },
        (busy || offline) && styles.readable,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {look === "primary" && <AccentFill />}
      {busy && <ActivityIndicator aria-label="Working" color={colors[tone]} />}
      {icon && !busy && <Icon name={offline ? "wifi-off" : icon} tone={tone} size={iconSize} />}
      <Text
        variant={look === "link" ? "label" : text}
        weight={look === "primary" ? "bold" : "semibold"}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label + reason}
      </Text>
    </Tap>
  );
}

export function IconButton({ icon, label, tone, count = 0, style, ...rest }) {
  return (
    <Tap
      label={count ? `${label}, ${count} unread` : label}
      style={[styles.square, styles.secondary, style]}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.control };
const centered = { alignItems: "center", justifyContent: "center", borderRadius: radius.control };

const styles = StyleSheet.create({
  base: {
    ...centered,
    flexDirection: "row",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    overflow: "hidden",
  },
  secondary: outlined,
  danger: outlined,
  link: { paddingHorizontal: 0, gap: space.xxs, minWidth: touch.min },
  readable: { opacity: 1 },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  square: { ...centered, width: touch.min, height: touch.min },
  count: { position: "absolute", top: -6, right: -6 },
});
