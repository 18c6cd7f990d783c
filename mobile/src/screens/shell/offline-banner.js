import { StyleSheet } from "react-native";

import { useAnnouncement } from "#src/components/announce";
import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { Text } from "#src/components/text";
import { colors, gutter, space } from "#src/design/tokens";
import { useConnectionWatch } from "#src/hooks/use-connection";
import { useStorageTrouble } from "#src/state/account-store";
import { useConnection } from "#src/state/connection";

function outageOf({ isOnline, isServerDown }) {
  if (isOnline) return null;
  return isServerDown
    ? "Can't reach Fourways. Still trying…"
    : "You're offline. Waiting for signal…";
}

export function OfflineBanner() {
  useConnectionWatch();
  const outage = useConnection(outageOf);
  const cannotSave = useStorageTrouble((trouble) => trouble.cannotSave);

  return (
    <>
      {outage && <Banner icon="wifi-off" message={outage} />}
      {cannotSave && (
        <Banner
          icon="triangle-alert"
          message="Drafts can't be saved. Free some space on this phone."
        />
      )}
    </>
  );
}

function Banner({ icon, message }) {
  useAnnouncement(message);
  return (
    <Row role="status" gap="xs" justify="center" style={styles.banner}>
      <Icon name={icon} tone="ink" size={18} />
      <Text variant="label" tone="ink" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: gutter, paddingVertical: space.xs, backgroundColor: colors.amber },
  message: { flexShrink: 1 },
});
