import { StyleSheet, View } from "react-native";

import { MARKER_SIZE } from "#src/design/map";
import { colors, radius, space, tint } from "#src/design/tokens";

import { Icon } from "./icon.js";

/** A bright disc in a halo. A map puts its center on the spot. */
export const MapMarker = ({ icon = "truck", tone = "amber" }) => (
  <View collapsable={false} style={[styles.halo, { backgroundColor: tint(tone, 0.2) }]}>
    <View style={[styles.disc, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} tone="ink" size={19} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  halo: { width: MARKER_SIZE, height: MARKER_SIZE, padding: space.xs, borderRadius: radius.round },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
