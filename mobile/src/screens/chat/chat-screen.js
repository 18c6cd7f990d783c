import { chatClosesAt, chatState, explainNoChat } from "@fourways/domain/chat";
import { isAwaitingArrival, STATUS_LABELS } from "@fourways/domain/lifecycle";
import { useLocalSearchParams } from "expo-router";
import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { IconButton } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { Header } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Divider } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { EmptyState, QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { dotted, formatJobMoment } from "#src/design/format";
import { gutter } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { useUnsentMessages } from "#src/hooks/use-chat-outbox";
import { useNow } from "#src/hooks/use-now";
import { useCachedRequest } from "#src/hooks/use-requests";
import { useThread } from "#src/hooks/use-thread";
import { ReportButton } from "#src/screens/reports/report-button";
import { isGone, RequestFallback } from "#src/screens/request/request-fallback";
import { dial } from "#src/services/dialer";

import { Composer } from "./composer.js";
import { MessageList } from "./message-list.js";
import { threadRows } from "./thread-rows.js";

const WHAT_TO_SAY = {
  trucker: "Tell them how to find your truck.",
  provider: "Tell the driver when to expect you.",
};

export function ChatScreen() {
  const { id } = useLocalSearchParams();
  const request = useCachedRequest(id);
  const thread = useThread(id);
  if (!request.data || isGone(request)) return <RequestFallback title="Chat" query={request} />;
  return <Chat request={request.data} {...thread} />;
}

function Chat({ request, query, older }) {
  const { id: userId, role } = useUser();
  const now = useNow();
  const listRef = useRef(null);
  const unsent = useUnsentMessages();
  const rows = useMemo(() => {
    const outbox = unsent.filter((message) => message.request_id === request.id);
    return threadRows({ thread: query.data ?? [], outbox, userId, timeZone: request.time_zone });
  }, [query.data, unsent, request.id, request.time_zone, userId]);

  const state = chatState(request, now);
  const other = role === "trucker" ? request.provider : request.trucker;
  const otherName = other?.business_name ?? other?.display_name;

  const header = (
    <>
      <Header
        title={otherName ?? "Chat"}
        subtitle={dotted(request.service_label, STATUS_LABELS[request.status])}
      >
        {other && (
          <ReportButton
            subject="chat"
            id={request.id}
            authorName={role === "trucker" ? "this provider" : "this driver"}
            isIconOnly
          />
        )}
        {other?.phone && <IconButton icon="phone" label="Call" onPress={() => dial(other.phone)} />}
      </Header>
      <LastUpdated query={query} />
    </>
  );
  const footer =
    state === "open" ? (
      <>
        {request.ended_at && (
          <Text variant="caption" align="center">
            This job has ended. Chat closes {formatJobMoment(chatClosesAt(request), request, now)}.
          </Text>
        )}
        <Composer
          request={request}
          onSent={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      </>
    ) : (
      <Notice tone="muted" icon="lock" message={explainNoChat(request)} />
    );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <Divider />
      {rows.length > 0 ? (
        <Deferred>
          <MessageList
            requestId={request.id}
            timeZone={request.time_zone}
            {...{ listRef, rows, older, otherName, now }}
          />
        </Deferred>
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          {query.data || state === "unopened" ? (
            <EmptyState
              icon="message-circle"
              title="No messages yet"
              message={isAwaitingArrival(request.status) && WHAT_TO_SAY[role]}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center", paddingHorizontal: gutter },
});
