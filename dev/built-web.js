import { inRepo } from "./expo.js";

export const WEB_BUILD_DIRECTORY = inRepo(".cache/web");
// Separate, so that a test run does not empty it under `npm run dev`.
export const WEB_WATCH_DIRECTORY = inRepo(".cache/web-watch");

async function runVite(options) {
  // Imported here, because most tests start the stack without building.
  const { build } = await import("vite");
  return build({
    root: inRepo("web"),
    logLevel: "warn",
    build: { outDir: WEB_BUILD_DIRECTORY, emptyOutDir: true, ...options },
  });
}

export async function buildWeb() {
  await runVite();
}

/** Builds web/ now and after each change. Resolves to a function that stops watching. */
export async function watchWeb() {
  const watcher = await runVite({ outDir: WEB_WATCH_DIRECTORY, watch: {}, sourcemap: true });
  await new Promise((resolve) => watcher.on("event", ({ code }) => code === "END" && resolve()));
  return () => watcher.close();
}
