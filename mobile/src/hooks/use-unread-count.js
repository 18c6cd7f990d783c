import { useNotifications } from "./use-notifications.js";

export const useUnreadCount = () => useNotifications().data?.unread ?? 0;
