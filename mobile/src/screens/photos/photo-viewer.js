import { Zoomable } from "@likashefqet/react-native-image-zoom";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Overlay } from "#src/components/overlay";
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
  const [selectedIndex, setSelectedIndex] = useState(startAt);
  const [loadStates, setLoadStates] = useState({});
  const padding = {
    paddingTop: useSafeAreaInsets().top + space.md,
    paddingBottom: useFootMargin(),
  };

  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const setLoadState = (state) => setLoadStates((states) => ({ ...states, [index]: state }));
  const renderPageButton = (step, icon, label) =>
    photos.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        isRepeatable
        disabled={!photos[index + step]}
        onPress={() => setSelectedIndex(index + step)}
      />
    );

  return (
    <Overlay label="Photo viewer" onClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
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
              onLoad={() => setLoadState("shown")}
              onError={() => setLoadState("failed")}
            />
          </Zoomable>
        </View>
        <Row style={styles.bar}>
          {renderPageButton(-1, "chevron-left", "Previous photo")}
          <Text variant="caption" align="center" grow>
            {CAPTIONS[loadStates[index] ?? "loading"]}
          </Text>
          {renderPageButton(1, "chevron-right", "Next photo")}
        </Row>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, backgroundColor: colors.page },
  bar: { minHeight: touch.min, paddingHorizontal: gutter },
  stage: { flex: 1, overflow: "hidden" },
});
