import { MINUTE, SECOND } from "@fourways/domain/time";

import { PRUNE_EVERY, pruneLeadNotifications, pruneNotifications } from "./prune-notifications.js";
import { pushNotification } from "./push-notification.js";
import { sendAlerts } from "./send-alerts.js";
import { sendLeadAlerts } from "./send-lead-alerts.js";
import { startWaves } from "./start-waves.js";

export const notifications = {
  socketEvents: [{ type: "notification", deliver: pushNotification }],
  sweeps: [
    { name: "send alerts", every: SECOND, run: sendAlerts },
    { name: "start waves", every: 2 * SECOND, run: startWaves },
    { name: "send lead alerts", every: SECOND, run: sendLeadAlerts },
    { name: "prune lead notifications", every: MINUTE, run: pruneLeadNotifications },
    { name: "prune notifications", every: PRUNE_EVERY, run: pruneNotifications },
  ],
};
