import { memo } from "react";
import { View } from "react-native";

import { icons } from "#src/design/icons";
import { colors, radius, tint } from "#src/design/tokens";

export const Icon = memo(function Icon({ name, tone = "soft", size = 20, filled }) {
  // Service types name their own icons, and a new type can name one that this release lacks.
  const Glyph = Object.hasOwn(icons, name) ? icons[name] : icons.wrench;
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} fill={filled ? colors[tone] : "none"} />
    </View>
  );
});

export const IconBadge = memo(function IconBadge({ name, tone = "accent", size = 44 }) {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: tint(tone, 0.35),
        backgroundColor: tint(tone, 0.12),
      }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.47)} />
    </View>
  );
});
