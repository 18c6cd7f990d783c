import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

export const inRepo = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Starts Expo's command line in one of the repo's projects, with no use of the network. */
export const spawnExpo = (project, args, { env, ...options } = {}) =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: inRepo(project),
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      // Headless mode turns this on, and then warns about it at every start.
      EXPO_NO_WEB_SETUP: "0",
      BROWSER: "none",
      ...env,
    },
    ...options,
  });
