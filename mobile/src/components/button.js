import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radius, space, touch } from "#src/design/tokens";

import { AccentFill } from "./accent-fill.js";
import { Icon } from "./icon.js";
import { CountBadge } from "./pill.js";
import { Tap } from "./tap.js";
import { Text } from "./text.js";

const TONES = { primary: "ink", secondary: "text", danger: "danger", link: "accent" };
const OFFLINE_REASON = "No connection";
const SIZES = {
  compact: { minHeight: touch.min, text: "heading", icon: 20 },
  main: { minHeight: touch.main, text: "heading", icon: 20 },
  hero: { minHeight: touch.hero, text: "price", icon: 24 },
};

/**
 * `offline` is for actions that need a connection: the button turns off and says why. `caption` is
 * a second line.
 */
export function Button({
  label,
  spokenLabel = label,
  caption,
  icon,
  variant = "primary",
  size = variant === "link" ? "compact" : "main",
  tone: labelTone,
  busy,
  offline,
  disabled,
  grow,
  style,
  ...rest
}) {
  const isUnavailable = offline || (disabled && !busy);
  const appearance = isUnavailable && variant === "primary" ? "secondary" : variant;
  const tone = isUnavailable ? "muted" : (labelTone ?? TONES[appearance]);
  const { minHeight, text, icon: iconSize } = SIZES[size];

  return (
    <Tap
      label={offline ? `${spokenLabel} · ${OFFLINE_REASON}` : spokenLabel}
      testID={`${appearance}-button`}
      aria-busy={busy}
      disabled={disabled || busy || offline}
      style={[styles.base, styles[appearance], { minHeight }, grow && styles.grow, style]}
      {...rest}
    >
      {appearance === "primary" && <AccentFill />}
      {busy && <ActivityIndicator aria-label="Working" color={colors[tone]} />}
      {icon && !busy && !offline && <Icon name={icon} tone={tone} size={iconSize} />}
      <View style={styles.label}>
        <Text
          variant={appearance === "link" ? "label" : text}
          weight={appearance === "primary" ? "bold" : "semibold"}
          tone={tone}
          align="center"
        >
          {label}
        </Text>
        {caption && !offline && (
          <Text variant="caption" weight="semibold" tone={tone} align="center">
            {caption}
          </Text>
        )}
        {offline && (
          <Text variant="caption" tone="amber" align="center">
            {OFFLINE_REASON}
          </Text>
        )}
      </View>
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
    // Overrides Tap's disabled opacity, so that the label keeps its contrast.
    opacity: 1,
  },
  secondary: outlined,
  danger: outlined,
  link: { paddingHorizontal: 0, gap: space.xxs, minWidth: touch.min },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  square: { ...centered, width: touch.min, height: touch.min },
  count: { position: "absolute", top: -6, right: -6 },
});
