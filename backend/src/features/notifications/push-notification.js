import { createBatcher } from "#src/platform/batcher";

import { deleteUntriedAlerts } from "./alert-sql.js";

const takenByServer = new WeakMap();

// Hundreds of apps take one lead within moments of each other.
function takenAt(context) {
  const callOffAlerts = (ids) =>
    deleteUntriedAlerts(context.db, ids).catch((err) =>
      context.log.warn({ err }, "alerts not called off"),
    );
  if (!takenByServer.has(context)) takenByServer.set(context, createBatcher(callOffAlerts));
  return takenByServer.get(context);
}

export function pushNotification(context, { connection, event }) {
  const user_id = connection.actor.id;
  const notification = { id: event.idsByUser[user_id], user_id, read: false, ...event.shared };
  connection.send({ type: "notification", request_id: notification.request_id, notification });
  // A locked phone can leave its socket open, so only an answer shows that an app took the news.
  if (event.urgent) connection.whenReceived(() => takenAt(context).add(notification.id));
}
