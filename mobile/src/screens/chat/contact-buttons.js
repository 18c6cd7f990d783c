import { IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { dial } from "#src/services/dialer";

import { ChatButton } from "./chat-button.js";

/** Call and Chat. A deleted account has no phone. */
export const ContactButtons = ({ request, name, phone }) => (
  <Row gap="xs">
    {phone && <IconButton icon="phone" label={`Call ${name}`} onPress={() => dial(phone)} />}
    <ChatButton request={request} />
  </Row>
);
