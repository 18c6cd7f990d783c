import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { colors } from "#src/design/tokens";

const OPTIONS = { toolbarColor: colors.page, controlsColor: colors.accent };

/** The browser port: `open(url)` opens the in-app browser, and resolves when it is closed. */
export const browser = {
  // On Android, `openBrowserAsync` resolves when the tab opens; only an auth session waits.
  open: (url) =>
    Platform.OS === "android"
      ? openAuthSessionAsync(url, null, OPTIONS)
      : openBrowserAsync(url, OPTIONS),
};
