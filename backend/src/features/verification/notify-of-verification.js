import { publishAccountChange } from "#src/features/accounts/account-events";
import { notifyAccount } from "#src/features/notifications/notify-users";

export async function notifyOfVerification(tx, providerId, notification) {
  await notifyAccount(tx, providerId, { topic: "verification", ...notification });
  publishAccountChange(tx, [providerId]);
}
