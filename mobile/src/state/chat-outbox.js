import { createAccountStore } from "./account-store.js";

export const useChatOutbox = createAccountStore({
  name: "chat-outbox",
  version: 1,
  initial: { messages: [] },
});
