import { useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, gutter, radius, space, touch } from "#src/design/tokens";

import { photoName, PhotoViewer } from "./photo-viewer.js";
import { PickerProblem } from "./picker-problem.js";
import { UploadTile } from "./upload-tile.js";

const SOURCES = [
  { source: "camera", label: "Camera", icon: "camera" },
  { source: "library", label: "Library", icon: "images" },
];
const ACROSS = 3;
const LARGEST_TILE = 128;

function useTileSize() {
  const room = useWindowDimensions().width - 2 * gutter - (ACROSS - 1) * space.xs;
  return Math.min(Math.floor(room / ACROSS), LARGEST_TILE);
}

/** Photos that are being sent, and with a `picker` the buttons that add more, up to `limit`. */
export function PhotoField({
  label,
  hint = "Optional",
  photos,
  limit,
  picker,
  onRemove,
  children,
}) {
  const [viewed, setViewed] = useState(null);
  const size = useTileSize();
  const isPreparing = picker?.preparing > 0;
  const room = limit - photos.length;
  const slot = [styles.slot, { flexBasis: size }];

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label" tone="soft">
          {label}
        </Text>
        <Text variant="caption" figures>
          {photos.length > 0 && limit > 1 ? `${photos.length} of ${limit}` : hint}
        </Text>
      </Row>
      <Row gap="xs" align="stretch" wrap>
        {photos.map((photo, index) => (
          <UploadTile
            key={photo.id}
            photo={photo}
            name={photoName(photos, index)}
            size={size}
            onView={() => setViewed(index)}
            onRemove={onRemove && (() => onRemove(photo))}
          />
        ))}
        {isPreparing && (
          <View style={slot}>
            <ActivityIndicator aria-label="Preparing the photo" color={colors.accent} />
          </View>
        )}
        {picker &&
          !isPreparing &&
          room > 0 &&
          SOURCES.map(({ source, ...button }) => (
            <Tap
              key={source}
              label={button.label}
              onPress={() => picker.pick(source, room)}
              style={slot}
            >
              <Icon name={button.icon} />
              <Text variant="label" weight="medium" tone="soft">
                {button.label}
              </Text>
            </Tap>
          ))}
      </Row>
      <PickerProblem problem={picker?.problem} />
      {children}
      {photos[viewed] && (
        <PhotoViewer photos={photos} startAt={viewed} onClose={() => setViewed(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    minHeight: touch.hero,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.leadingBorder,
    borderRadius: radius.control,
  },
});
