import { randomUUID } from "expo-crypto";

const TOKEN_KEY = "push-token";
const ASKED_KEY = "push-asked";

/**
 * The PushService port.
 *
 *   permissionStatus()   resolves to "granted", "denied" or "undetermined"
 *   register()   asks for permission unless it has been answered, stores this installation's token
 *                if it is granted, and resolves to the status
 *   onMessage(handler)   passes on each notification, until the function that it returns is called
 */
export function createPushService({ api, realtime, notifier, storage }) {
  async function permissionStatus() {
    const status = await notifier.permission();
    // Android would let us ask again after a refusal, but one no is an answer.
    return status === "undetermined" && (await storage.getItem(ASKED_KEY)) ? "denied" : status;
  }

  async function installationToken() {
    const token = (await storage.getItem(TOKEN_KEY)) ?? randomUUID();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  return {
    permissionStatus,
    async register() {
      if ((await permissionStatus()) === "undetermined") {
        await notifier.requestPermission();
        await storage.setItem(ASKED_KEY, "yes");
      }
      const status = await permissionStatus();
      if (status === "granted") {
        // The answer must not wait on a weak signal, and every launch registers again.
        api.put("/me/push-token", { push_token: await installationToken() }).catch(() => {});
      }
      return status;
    },
    onMessage: (handler) =>
      realtime.onEvent((event) => event.type === "notification" && handler(event.notification)),
  };
}
