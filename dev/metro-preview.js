import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import getPort from "get-port";

import { spawnExpo } from "./expo.js";
import { forward } from "./site.js";

/** Serves the preview from Metro, which reloads it as the code changes. */
export async function startMetro() {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const metro = spawnExpo("dev/preview", ["start", "--web", "--localhost", "--port", String(port)]);
  const exited = once(metro, "exit");
  process.once("exit", () => metro.kill());

  async function fetchPage() {
    while (metro.exitCode === null && metro.signalCode === null) {
      const page = await fetch(url, { headers: { accept: "text/html" } }).catch(() => sleep(200));
      if (page) return page.text();
    }
    throw new Error("Metro stopped before it served the preview.");
  }

  return {
    preview: (server) =>
      forward(server, {
        target: url,
        pathFilter: (path) => !path.startsWith("/api/"),
        changeOrigin: true,
        headers: { origin: url },
      }),
    /** Resolves once the first bundle is built, so that the first visit is quick. */
    async warmUp() {
      const [, bundlePath] = (await fetchPage()).match(/<script src="([^"]+)"/);
      await (await fetch(url + bundlePath)).arrayBuffer();
    },
    async stop() {
      metro.kill();
      await exited;
    },
  };
}
