import { formatJobClock } from "@fourways/domain/job-time";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "#src/components/announce";
import { Button } from "#src/components/button";
import { Icon } from "#src/components/icon";
import { Column, Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { currentTimeZone } from "#src/design/time-zone";
import { colors, radius, space, tint } from "#src/design/tokens";
import { retryMessage } from "#src/hooks/use-chat-outbox";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePorts } from "#src/hooks/use-ports";
import { useLink } from "#src/hooks/use-realtime";
import { PhotoThumb } from "#src/screens/photos/photo-thumb";
import { removeFromOutbox } from "#src/state/chat-outbox";

import { dayLabel } from "./thread-rows.js";

export const MessageRow = memo(function MessageRow({
  message,
  otherName,
  now,
  timeZone,
  onViewPhoto,
}) {
  const { isOwn, text, image_key, failure, endsRun } = message;
  const photo = message.photo ?? (image_key && { storage_key: image_key });
  const sender = isOwn ? "you" : otherName;
  const side = isOwn ? own : theirs;
  const bubble = [styles.bubble, side.bubble, endsRun && side.tail, failure && styles.failed];

  return (
    <Column gap="xxs" style={[side.row, endsRun ? styles.afterRun : styles.inRun]}>
      {message.startsDay && <DaySeparator label={dayLabel(message.created_at, now, timeZone)} />}
      {photo ? (
        <Tap label={`Photo from ${sender}`} onPress={() => onViewPhoto(photo)} style={bubble}>
          <PhotoThumb photo={photo} size={200} />
        </Tap>
      ) : (
        <View style={[bubble, styles.words]}>
          <Text
            selectable
            accessibilityHint={`From ${sender}`}
            variant="heading"
            weight="medium"
            tone={text ? "text" : "muted"}
          >
            {text ?? "Message removed"}
          </Text>
        </View>
      )}
      {failure ? (
        <Failure message={message} />
      ) : (
        endsRun && <Standing message={message} timeZone={timeZone} />
      )}
      {/* Later messages wait behind this one, so there must be a way to give up on it. */}
      {message.isDelayed && !failure && <DeleteButton message={message} />}
    </Column>
  );
});

const DaySeparator = ({ label }) => (
  <Row style={styles.day}>
    <View style={styles.rule} />
    <Text role="heading" variant="caption" weight="semibold">
      {label}
    </Text>
    <View style={styles.rule} />
  </Row>
);

function Standing({ message: { seq, isOwn, isDelayed, created_at }, timeZone }) {
  const isOffline = useIsOffline();
  const isStuck = !useLink() || isOffline;
  const clock = formatJobClock(created_at, timeZone, { viewerZone: currentTimeZone() });
  const sent = { words: clock, icon: isOwn && "check", tone: "muted" };
  const unsent = isStuck
    ? { words: "Sends when you have signal", icon: "wifi-off", tone: "amber" }
    : { words: isDelayed ? "Sending… still trying" : "Sending…", icon: "clock", tone: "muted" };
  const { words, icon, tone } = seq ? sent : unsent;

  return (
    <Row gap="xxs" style={styles.standing}>
      <Text variant="caption" tone={tone}>
        {words}
      </Text>
      {icon && <Icon name={icon} tone={tone} size={14} />}
    </Row>
  );
}

function DeleteButton({ message }) {
  const { camera } = usePorts();
  return (
    <Button
      label="Delete"
      icon="trash-2"
      variant="link"
      guardKey={message.id}
      onPress={() => removeFromOutbox(camera, message)}
    />
  );
}

function Failure({ message }) {
  const errorText = `Not sent. ${message.failure}`;
  useAnnouncement(errorText);
  return (
    <Column gap="none" align="flex-end" style={styles.standing}>
      <Text role="alert" variant="caption" tone="danger" align="right">
        {errorText}
      </Text>
      <Row gap="lg">
        <DeleteButton message={message} />
        <Button
          label="Retry"
          icon="refresh-cw"
          variant="link"
          onPress={() => retryMessage(message)}
        />
      </Row>
    </Column>
  );
}

const own = StyleSheet.create({
  row: { alignItems: "flex-end" },
  bubble: { borderColor: tint("blue", 0.55), backgroundColor: tint("blue", 0.42) },
  tail: { borderBottomRightRadius: space.xxs },
});

const theirs = StyleSheet.create({
  row: { alignItems: "flex-start" },
  bubble: { borderColor: colors.border, backgroundColor: tint("track", 0.5) },
  tail: { borderBottomLeftRadius: space.xxs },
});

const styles = StyleSheet.create({
  inRun: { paddingBottom: space.xxs },
  afterRun: { paddingBottom: space.sm },
  bubble: { maxWidth: "84%", padding: 3, borderWidth: 1, borderRadius: radius.panel },
  words: { paddingHorizontal: 14, paddingVertical: 9 },
  failed: { borderColor: tint("danger", 0.55), backgroundColor: tint("danger", 0.1) },
  standing: { paddingHorizontal: space.xxs },
  day: { alignSelf: "stretch", paddingTop: space.xxs, paddingBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
