import { messageSchema } from "@fourways/domain/schemas/chat";
import { id } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { deliverMessage, joinThread } from "./feeds.js";
import { sendMessage } from "./send-message.js";

export const socketEvents = [
  {
    type: "join",
    actors: ["newcomer", "trucker", "provider"],
    body: z.object({ request_id: id }),
    handle: (context, { body, connection }) => joinThread(context, connection, body.request_id),
  },
  {
    type: "message",
    actors: ["newcomer", "trucker", "provider"],
    body: messageSchema,
    async handle(context, { actor, body, connection }) {
      const lastSent = await joinThread(context, connection, body.request_id);
      const message = await sendMessage(context, actor, body);
      // The feed is already past a message that is sent again, and its sender still needs the echo.
      if (message.seq <= lastSent) connection.send({ type: "message", ...message });
    },
    deliver: deliverMessage,
  },
];
