import { IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { ChatButton } from "#src/screens/chat/chat-button";
import { dial } from "#src/services/dialer";

/** Call and Chat. A deleted account has no phone. */
export const ContactButtons = ({ request, name, phone }) => (
  <Row gap="xs">
    {phone && <IconButton icon="phone" label={`Call ${name}`} onPress={() => dial(phone)} />}
    <ChatButton request={request} />
  </Row>
);
