import { useSession } from "#src/state/session";

import { createApiClient } from "./api-client.js";
import { createAuth } from "./auth.js";
import { createPaymentGateway } from "./payment-gateway.js";
import { createPositionSharing } from "./position-sharing.js";
import { createPushService } from "./push-service.js";
import { createRealtime } from "./realtime.js";
import { createSession } from "./session.js";

/**
 * Everything that <App> is handed: the ports that talk to our server at `apiUrl`, and those of the
 * `device`, which are tokenStore, storage, network, openSocket, deviceName, notifier, alarm,
 * location, MapView, camera, files and browser.
 */
export function createPorts(apiUrl, device) {
  const session = createSession(device);
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => useSession.getState().token,
    onUnauthorized: session.end,
  });
  const realtime = createRealtime(api, device.openSocket);
  return {
    ...device,
    session,
    api,
    realtime,
    auth: createAuth(api, device.deviceName),
    paymentGateway: createPaymentGateway(api),
    positionSharing: createPositionSharing({ ...device, api, realtime }),
    push: createPushService({ ...device, api, realtime }),
  };
}
