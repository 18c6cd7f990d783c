import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

// On Android the plain call returns as soon as the tab opens; only an auth session waits for it.
const openAndWait = Platform.select({ ios: openBrowserAsync, android: openAuthSessionAsync });

/** The browser port: `open(url)` shows a page over the app, and resolves when the person is back. */
export const browser = { open: (url) => openAndWait(url) };
