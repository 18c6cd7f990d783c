import { id } from "@fourways/domain/schemas/fields";

import { assertActorKind } from "./actors.js";
import { invalid, ApiError, toServerError, unauthenticated } from "./errors.js";
import { createRateLimit } from "./rate-limits.js";
import { SIGNED_OUT, TOO_FAST } from "./socket-connection.js";
import { validate } from "./validate.js";

const FRAMES_BY_ACCOUNT = { points: 600, seconds: 60 };
const CLOSINGS = { 401: SIGNED_OUT, 429: TOO_FAST };

function parse(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/** Answers what a client sends. A refusal goes back as an `error` that names the frame. */
export function createFrameHandler(context, { socketEvents, authenticate }) {
  const limitAccount = createRateLimit(context.config, FRAMES_BY_ACCOUNT);
  const accepted = socketEvents.filter((event) => event.handle);
  const unknownType = `Send a JSON object whose type is ${accepted.map(({ type }) => type).join(" or ")}.`;

  async function serve(connection, frame) {
    await limitAccount(connection.actor.id);
    // An app cannot see WebSocket's own pings, so it asks for a sign of life in this way.
    if (frame.type === "ping") return connection.send({ type: "pong" });

    const event = accepted.find(({ type }) => type === frame.type);
    if (!event) throw invalid({ type: unknownType });
    const body = validate(event.body, frame);
    const actor = await authenticate(context, connection.token);
    if (!actor) throw unauthenticated();
    assertActorKind(actor, event.actors);
    await event.handle(context, { actor, body, connection });
  }

  function toApiError(err) {
    if (err instanceof ApiError) return err;
    context.log.error({ err }, "frame failed");
    return toServerError(err);
  }

  return async (connection, data) => {
    const frame = parse(data);
    try {
      await serve(connection, frame);
    } catch (error) {
      const { status, code, message, details } = toApiError(error);
      connection.send({
        type: "error",
        id: id.safeParse(frame.id).data,
        request_id: id.safeParse(frame.request_id).data,
        error: { code, message, ...details },
      });
      if (CLOSINGS[status]) connection.close(CLOSINGS[status]);
    }
  };
}
