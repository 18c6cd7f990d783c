import { StyleSheet, View } from "react-native";

import { colors, radius } from "#src/design/tokens";

import { ListRow } from "./list-row.js";

/** The whole card is the switch, which suits a gloved thumb. */
export function SwitchRow({ value, onChange, ...row }) {
  return (
    <ListRow
      role="switch"
      label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...row}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.track },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.soft },
  thumbOn: { backgroundColor: colors.ink },
});
