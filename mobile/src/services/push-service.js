export const createPushService = ({ realtime }) => ({
  onMessage: (handler) =>
    realtime.onEvent((event) => event.type === "notification" && handler(event.notification)),
});
