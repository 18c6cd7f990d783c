import { SECOND } from "@fourways/domain/time";

import { PRUNE_EVERY, pruneNotifications } from "./prune-notifications.js";
import { pushNotification } from "./push-notification.js";
import { sendAlerts } from "./send-alerts.js";

export const notifications = {
  socketEvents: [{ type: "notification", deliver: pushNotification }],
  sweeps: [
    { name: "send alerts", every: 2 * SECOND, run: sendAlerts },
    { name: "prune notifications", every: PRUNE_EVERY, run: pruneNotifications },
  ],
};
