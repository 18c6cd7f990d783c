import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "#src/components/icon";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, radius, space, tint } from "#src/design/tokens";

import { PhotoImage } from "./photo-image.js";
import { PhotoViewer } from "./photo-viewer.js";

const LABEL = "Final photo";

/** The provider's photo of the finished work, at the page's width. Nothing if there is none. */
export function FinalPhotoCard({ request }) {
  const [isViewing, setViewing] = useState(false);
  const photo = request.photos.find(({ kind }) => kind === "completion");
  if (!photo) return null;

  return (
    <>
      <Tap label={LABEL} style={styles.card} onPress={() => setViewing(true)}>
        <Icon name="images" tone="muted" size={28} />
        <PhotoImage photo={photo} size="full" />
        <View style={styles.label}>
          <Text variant="label">{LABEL}</Text>
        </View>
      </Tap>
      {isViewing && <PhotoViewer photos={[photo]} onClose={() => setViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 16 / 10,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.control,
    overflow: "hidden",
  },
  label: {
    position: "absolute",
    bottom: space.xs,
    left: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: tint("page", 0.88),
  },
});
