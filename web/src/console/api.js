import { createApiClient } from "#shared/api-client.js";

import { endSession, useSession } from "./session.js";

export const API_ROOT = "/console/api";

export const api = createApiClient({
  getToken: () => useSession.getState().token,
  onUnauthenticated: endSession,
});
