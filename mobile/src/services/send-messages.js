import { removeFromOutbox, updateInOutbox, useChatOutbox } from "#src/state/chat-outbox";

import { startTasks } from "./task-runner.js";
import { uploadPhoto } from "./upload-photo.js";

// A socket error has a code but no status. These are no verdict on the message itself.
const TRANSIENT_ERROR_CODES = ["internal", "unavailable", "not_ready", "unauthenticated"];

/** Sends each thread's unsent messages in the order written. Returns a function that stops. */
export const startMessageSender = (ports) =>
  startTasks(useChatOutbox, ({ messages }) =>
    getThreadHeads(messages).map((message) => createMessageTask(ports, message)),
  );

/** The oldest message of each thread, apart from refused ones. */
function getThreadHeads(messages) {
  const queued = messages.filter((message) => !message.failure);
  return queued.filter(
    (message) => message === queued.find(({ request_id }) => request_id === message.request_id),
  );
}

function createMessageTask(ports, message) {
  const { id, request_id, text, photo, image_key } = message;
  const errorHandlers = {
    onTransientError: () => updateInOutbox(id, { isDelayed: true }),
    onRefusal: (error) => updateInOutbox(id, { failure: error.message }),
  };

  if (photo && !image_key) {
    return {
      id: `${id}/upload`,
      run: (signal) => uploadPhoto(ports, request_id, photo, { kind: "chat", signal }),
      onSuccess: ({ storage_key }) => updateInOutbox(id, { image_key: storage_key }),
      ...errorHandlers,
    };
  }
  return {
    id,
    run: (signal) => sendMessage(ports.realtime, { id, request_id, text, image_key }, signal),
    onSuccess: () => removeFromOutbox(ports.camera, message),
    ...errorHandlers,
  };
}

/** Resolves on the server's echo. The message is repeated on each new socket, which its id makes safe. */
const sendMessage = (realtime, message, signal) =>
  new Promise((resolve, reject) => {
    const sendFrame = () => realtime.send({ type: "message", ...message });
    const unsubscribe = realtime.onEvent(({ type, id, error }) => {
      if (type === "connected") sendFrame();
      if (id !== message.id) return;
      unsubscribe();
      if (type === "message") resolve();
      else reject(TRANSIENT_ERROR_CODES.includes(error.code) ? { ...error, status: 0 } : error);
    });
    signal.addEventListener("abort", unsubscribe);
    sendFrame();
  });
