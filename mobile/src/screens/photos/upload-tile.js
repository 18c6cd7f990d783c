import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, radius, space, tint, touch } from "#src/design/tokens";
import { useIsOffline } from "#src/hooks/use-connection";

import { PhotoThumb } from "./photo-thumb.js";

const STATES = {
  queued: { label: "Waiting", tone: "amber", icon: "clock" },
  waiting: { label: "Uploading", tone: "soft" },
  uploaded: { label: "Uploaded", tone: "success", icon: "check" },
  failed: { label: "Failed", tone: "danger", icon: "circle-alert" },
};

/** A photo on its way to the server. It has a Remove button if it is given `onRemove`. */
export function UploadTile({ photo, name, size, onView, onRemove }) {
  const isQueued = useIsOffline() && photo.status === "waiting";
  const { label, tone, icon } = STATES[isQueued ? "queued" : photo.status];

  return (
    <Column gap="none">
      <Tap label={`${name}, ${label}`} onPress={onView} style={styles.tile}>
        <PhotoThumb photo={photo} size={size} />
        <Row gap="xxs" justify="center" style={styles.state}>
          {icon ? (
            <Icon name={icon} tone={tone} size={14} />
          ) : (
            <ActivityIndicator aria-hidden color={colors[tone]} style={styles.spinner} />
          )}
          <Text variant="caption" weight="semibold" tone={tone} allowFontScaling={false}>
            {label}
          </Text>
        </Row>
      </Tap>
      {onRemove && (
        <Tap label={`Remove ${name.toLowerCase()}`} onPress={onRemove} style={styles.remove}>
          <View style={styles.cross}>
            <Icon name="x" tone="text" size={16} />
          </View>
        </Tap>
      )}
    </Column>
  );
}

const shade = { backgroundColor: tint("page", 0.88) };

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, overflow: "hidden" },
  state: { ...shade, position: "absolute", left: 0, right: 0, bottom: 0, height: 24 },
  spinner: { width: 14, transform: [{ scale: 0.7 }] },
  // It overhangs the corner, so that a tap in the middle of a small tile never removes the photo.
  remove: {
    position: "absolute",
    top: -space.xs,
    right: -space.xs,
    width: touch.min,
    height: touch.min,
    alignItems: "flex-end",
    padding: space.sm,
  },
  cross: { ...shade, padding: 5, borderRadius: radius.round },
});
