import { StyleSheet, View } from "react-native";

import { Icon } from "#src/components/icon";
import { colors, radius } from "#src/design/tokens";

import { PhotoImage } from "./photo-image.js";

export const PhotoThumb = ({ photo, size = 76 }) => (
  <View style={[styles.frame, { width: size, height: size }]}>
    <Icon name="images" tone="muted" />
    <PhotoImage photo={photo} size="thumb" />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.control,
    overflow: "hidden",
  },
});
