import { useInbox } from "./use-notifications.js";

export const useUnreadCount = () => useInbox()?.unread ?? 0;
