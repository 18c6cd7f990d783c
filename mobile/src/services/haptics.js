import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** The tap that marks a new quote, a payment or a finished job. A phone may lack the motor. */
export const buzz = () => notificationAsync(NotificationFeedbackType.Success).catch(() => {});
