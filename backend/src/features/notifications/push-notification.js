import { NO_REQUEST_ID } from "@fourways/domain/events";

/** One event for all recipients keeps a lead small on its way between servers. */
export const publishNotifications = ({ events }, { shared, idsByUser }) =>
  events.publish(Object.keys(idsByUser), { type: "notification", shared, idsByUser });

export function pushNotification(_context, { connection, event: { shared, idsByUser } }) {
  const user_id = connection.actor.id;
  const notification = {
    id: idsByUser[user_id],
    user_id,
    request_id: NO_REQUEST_ID,
    topic: null,
    is_emergency_lead: false,
    read: false,
    ...shared,
  };
  connection.send({ type: "notification", request_id: notification.request_id, notification });
}
