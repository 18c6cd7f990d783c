import { FlashList } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState } from "react";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";

import { Button } from "#src/components/button";
import { Chip } from "#src/components/chip";
import { Text } from "#src/components/text";
import { countOf } from "#src/design/format";
import { colors, gutter, radius, space, touch } from "#src/design/tokens";
import { PhotoViewer } from "#src/screens/photos/photo-viewer";

import { MessageRow } from "./message-row.js";
import { useSeen } from "./use-seen.js";

// Within this share of its height from the end, the list follows new messages.
const NEAR_THE_END = 0.25;
const KEEP_PLACE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_THE_END,
  animateAutoScrollToBottom: false,
};

const isNearTheEnd = ({ contentOffset, contentSize, layoutMeasurement: { height } }) =>
  contentSize.height - contentOffset.y - height <= height * NEAR_THE_END;

export function MessageList({ listRef, requestId, rows, older, otherName, now, timeZone }) {
  const [isAtEnd, setAtEnd] = useState(true);
  const [photo, setPhoto] = useState(null);
  const unseen = useSeen(requestId, rows, isAtEnd);
  const hasOlder = rows[0].seq > 1;

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });
  // FlashList does not follow a message that arrives while it is still scrolling to the end.
  const followLastMessage = useEffectEvent(() => isAtEnd && scrollToEnd());
  const lastMessageId = rows.at(-1).id;
  useEffect(() => {
    followLastMessage();
  }, [lastMessageId]);

  return (
    <>
      <FlashList
        ref={listRef}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={(message) => message.id}
        getItemType={(message) => (message?.text ? "text" : "photo")}
        renderItem={({ item }) => (
          <MessageRow
            message={item}
            otherName={otherName}
            now={now}
            timeZone={timeZone}
            onViewPhoto={setPhoto}
          />
        )}
        ListHeaderComponent={<ThreadStart hasOlder={hasOlder} older={older} />}
        maintainVisibleContentPosition={KEEP_PLACE}
        onStartReached={() => hasOlder && !older.isPending && older.mutate()}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAtEnd(isNearTheEnd(nativeEvent))}
        // FlashList keeps its top offset when the keyboard shrinks it, which hides the last rows.
        onLayout={() => isAtEnd && scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.select({ ios: "on-drag" })}
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <Chip
          role="button"
          icon="arrow-down"
          grow={false}
          label={unseen > 0 ? countOf(unseen, "new message") : "Latest"}
          selected={unseen > 0}
          onPress={() => {
            setAtEnd(true);
            scrollToEnd();
          }}
          style={styles.jump}
        />
      )}
      {photo && <PhotoViewer photos={[photo]} onClose={() => setPhoto(null)} />}
    </>
  );
}

// Its height never changes, so that the messages below it hold still.
const ThreadStart = ({ hasOlder, older }) => (
  <View style={styles.start}>
    {!hasOlder && (
      <Text variant="caption" align="center">
        This chat stays open until a day after the job.
      </Text>
    )}
    {hasOlder && older.isPending && (
      <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />
    )}
    {hasOlder && !older.isPending && (
      <Button label="Load earlier messages" variant="link" onPress={() => older.mutate()} />
    )}
  </View>
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter },
  start: { minHeight: touch.min, alignItems: "center", justifyContent: "center" },
  jump: {
    position: "absolute",
    bottom: space.xs,
    alignSelf: "center",
    borderRadius: radius.round,
    backgroundColor: colors.sheet,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
