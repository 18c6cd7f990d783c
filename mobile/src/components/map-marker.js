import { StyleSheet, View } from "react-native";

import { MARKER_CAPTION_SIZE, MARKER_SIZE } from "#src/design/map";
import { colors, radius, space, tint } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Text } from "./text.js";

/**
 * A bright disc in a halo, which it loses if it `isStale`. A map puts its center on the
 * spot. `caption` is a `{ text, side }` that overflows the marker, "above" or "below" it.
 */
export const MapMarker = ({ icon = "truck", isStale, tone = "amber", caption }) => (
  <View collapsable={false} style={[styles.halo, !isStale && { backgroundColor: tint(tone, 0.2) }]}>
    <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} tone="ink" size={19} />
    </View>
    {caption && (
      <View style={[styles.caption, styles[caption.side]]}>
        <View style={[styles.captionPill, { borderColor: tint(tone, 0.5) }]}>
          <Text variant="tiny" tone={tone} allowFontScaling={false}>
            {caption.text}
          </Text>
        </View>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  halo: { width: MARKER_SIZE, height: MARKER_SIZE, padding: space.xs, borderRadius: radius.round },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  caption: {
    ...MARKER_CAPTION_SIZE,
    position: "absolute",
    left: (MARKER_SIZE - MARKER_CAPTION_SIZE.width) / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  above: { bottom: MARKER_SIZE },
  below: { top: MARKER_SIZE },
  captionPill: {
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
