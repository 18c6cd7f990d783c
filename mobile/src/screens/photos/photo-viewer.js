import { Zoomable } from "@likashefqet/react-native-image-zoom";
import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { useFootMargin } from "#src/components/screen";
import { Text } from "#src/components/text";
import { colors, gutter, space, touch } from "#src/design/tokens";

import { PhotoImage } from "./photo-image.js";

const CAPTIONS = {
  loading: "Loading the full photo…",
  shown: "Pinch or double-tap to zoom",
  failed: "The full photo didn't load",
};

export function photoName(photos, index) {
  if (photos[index].kind === "completion") return "Final photo";
  return photos.length === 1 ? "Photo" : `Photo ${index + 1} of ${photos.length}`;
}

/** Photos over the whole screen, with zoom. It is open for as long as it is rendered. */
export function PhotoViewer({ photos, startAt = 0, onClose }) {
  const [wanted, setWanted] = useState(startAt);
  const [loads, setLoads] = useState({});
  const padding = {
    paddingTop: useSafeAreaInsets().top + space.md,
    paddingBottom: useFootMargin(),
  };

  const index = Math.min(wanted, photos.length - 1);
  const photo = photos[index];
  const report = (load) => () => setLoads((known) => ({ ...known, [index]: load }));
  const turn = (step, icon, label) =>
    photos.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        disabled={!photos[index + step]}
        onPress={() => setWanted(index + step)}
      />
    );

  return (
    <Modal
      aria-label="Photo viewer"
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.page, padding]}>
        <Row style={styles.bar}>
          <Text role="heading" variant="section" grow>
            {photoName(photos, index)}
          </Text>
          <IconButton icon="x" label="Close" onPress={onClose} />
        </Row>
        <View style={styles.stage}>
          <Zoomable key={index} isDoubleTapEnabled>
            <PhotoImage photo={photo} size="thumb" contentFit="contain" />
            <PhotoImage
              photo={photo}
              size="full"
              contentFit="contain"
              accessibilityLabel={photoName(photos, index)}
              onLoad={report("shown")}
              onError={report("failed")}
            />
          </Zoomable>
        </View>
        <Row style={styles.bar}>
          {turn(-1, "chevron-left", "Previous photo")}
          <Text variant="caption" align="center" grow>
            {CAPTIONS[loads[index] ?? "loading"]}
          </Text>
          {turn(1, "chevron-right", "Next photo")}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, backgroundColor: colors.page },
  bar: { minHeight: touch.min, paddingHorizontal: gutter },
  stage: { flex: 1, overflow: "hidden" },
});
