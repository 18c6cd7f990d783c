import { router } from "expo-router";

import { IconButton } from "#src/components/button";

export const ChatButton = ({ request }) => (
  <IconButton
    icon="message-circle"
    label="Chat"
    count={request.unread_messages}
    onPress={() => router.push(`/request/${request.id}/chat`)}
  />
);
