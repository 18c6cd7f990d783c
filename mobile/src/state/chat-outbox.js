import { createAccountStore } from "./account-store.js";

/**
 * Messages that the server has not echoed yet, oldest first. Each is `{ id, request_id, created_at }`
 * with `text` or a picked `photo`. It gains `image_key` once uploaded, `isDelayed` after a failed
 * attempt, and `failure` if refused.
 */
export const useChatOutbox = createAccountStore({
  name: "chat-outbox",
  version: 1,
  initial: { messages: [] },
});

const change = (edit) => useChatOutbox.setState(({ messages }) => ({ messages: edit(messages) }));

export const addToOutbox = (message) => change((messages) => [...messages, message]);

export const updateInOutbox = (id, patch) =>
  change((messages) => messages.map((held) => (held.id === id ? { ...held, ...patch } : held)));

/** Removes a message, and its photo's file. */
export function removeFromOutbox(camera, { id, photo }) {
  change((messages) => messages.filter((held) => held.id !== id));
  if (photo) camera.discard(photo.file);
}
