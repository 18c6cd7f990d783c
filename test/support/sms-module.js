import { appendFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";

/**
 * An SMS_MODULE that writes each text as a line of JSON in the file named by SMS_FILE, and responds
 * SMS_DELAY_MS later.
 */
export default (env) => ({
  async send(message) {
    await appendFile(env.SMS_FILE, `${JSON.stringify({ ...message, sent_at: Date.now() })}\n`);
    await sleep(Number(env.SMS_DELAY_MS ?? 0));
  },
});
