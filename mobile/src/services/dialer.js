import { openURL } from "expo-linking";

// iOS rejects when the person dismisses its own "Call?" prompt.
export const dial = (number) => openURL(`tel:${number}`).catch(() => {});
