import { APP_RETURN_URL } from "@fourways/domain/schemas/payments";

import { invalid } from "#src/platform/errors";

export const RETURN_PATHS = { app: "/payments/return", web: "/pay" };

/**
 * Where a processor's page sends the browser afterwards. A caller names a target and never a URL,
 * so this cannot redirect to another site. A 1.0 client names none, and could not handle a return.
 */
export function getReturnUrl({ publicUrl }, returnTo) {
  if (!returnTo) return undefined;
  if (publicUrl) return publicUrl + RETURN_PATHS[returnTo];
  if (returnTo === "app") return APP_RETURN_URL;
  throw invalid({ return_to: "This server has no web page to return to." });
}

/**
 * Forwards to the app, for processors that accept only an HTTPS return URL. The link is for a
 * browser that opens no app without a tap.
 */
export function renderAppReturnPage({ token }) {
  // URLSearchParams percent-encodes every character that is special in HTML.
  const url = token ? `${APP_RETURN_URL}?${new URLSearchParams({ token })}` : APP_RETURN_URL;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=${url}">
<title>Back to Fourways</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #060a13 }
  a { padding: 18px 36px; border-radius: 12px; color: #06101f; text-decoration: none;
    background: linear-gradient(90deg, #9d7bff, #5b8cff, #22ddf5); font: 700 17px system-ui }
</style>
<main><a href="${url}">Back to Fourways</a></main>
</html>`;
}
