import { appendFile } from "node:fs/promises";

/** An SMS_MODULE that writes each text as a line of JSON in the file named by SMS_FILE. */
export default (env) => ({
  send: (message) => appendFile(env.SMS_FILE, `${JSON.stringify(message)}\n`),
});
