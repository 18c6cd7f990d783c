import { APP_RETURN_URL } from "@fourways/domain/schemas/payments";

/**
 * Android gives the browser's return link to the router too, which must stay on the screen that
 * waits for it. `initial` means that the link started the app, so no screen is waiting.
 */
export function redirectSystemPath({ path, initial }) {
  if (!path.startsWith(APP_RETURN_URL)) return path;
  return initial ? "/" : null;
}
