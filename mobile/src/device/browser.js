import { APP_RETURN_URL } from "@fourways/domain/schemas/payments";
import { openAuthSessionAsync } from "expo-web-browser";

import { colors } from "#src/design/tokens";

// Unless the session is ephemeral, iOS first asks whether the app may "sign in" to the site.
const OPTIONS = { toolbarColor: colors.page, preferEphemeralSession: true };

/** The browser port, for the processor's own pages. */
export const browser = {
  /** Resolves to the URL on which the page returned to the app, or to null if it was closed. */
  async open(url) {
    const result = await openAuthSessionAsync(url, APP_RETURN_URL, OPTIONS);
    return result.type === "success" ? result.url : null;
  },
};
