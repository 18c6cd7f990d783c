import { createApiClient } from "#shared/api-client.js";

import { dropPayerToken, getToken } from "./session.js";

export const api = createApiClient({
  // PUBLIC_URL can have a path, under which both this page and the API are served.
  basePath: location.pathname.replace(/\/pay\/?$/i, ""),
  getToken,
  onUnauthenticated: dropPayerToken,
});
