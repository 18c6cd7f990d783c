import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { mapData } from "./map-data.js";
import { signInWithoutCode } from "./sign-in-without-code.js";
import { TEST_LOGINS } from "./test-logins.js";

/** Middleware that forwards both the calls and the sockets that match `options.pathFilter`. */
export function forward(server, options) {
  const proxy = createProxyMiddleware(options);
  server.on("upgrade", proxy.upgrade);
  return proxy;
}

/** What a browser sees on one origin: the API under /api, the stand-ins under /dev, and the app. */
export function serveSite(server, { apiUrl, context, outbox, processor, preview }) {
  const site = express();
  site.use(forward(server, { target: apiUrl, pathFilter: "/api/", pathRewrite: { "^/api": "" } }));
  site.get("/dev/outbox", (_req, res) => res.json(outbox.messages.slice(-20).reverse()));
  site.use("/dev/processor", processor.pages);
  site.use("/dev/map", mapData(context.db));
  for (const [role, { phone }] of Object.entries(TEST_LOGINS)) {
    site.get(`/dev/login/${role}`, async (_req, res) =>
      res.redirect(`/?token=${await signInWithoutCode(context, phone)}`),
    );
  }
  if (preview) site.use(preview(server));
  server.on("request", site);
}
