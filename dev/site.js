import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { mapData } from "./map-data.js";

/** Forwards calls and sockets under `prefix` to `target`, without the prefix. */
export function forward(server, prefix, target) {
  const proxy = createProxyMiddleware({
    target,
    pathFilter: prefix,
    pathRewrite: { [`^${prefix}`]: "" },
  });
  server.on("upgrade", proxy.upgrade);
  return proxy;
}

/** What a browser sees on one origin: the API under /api, the stand-ins under /dev, and the app. */
export function serveSite(server, { apiUrl, db, outbox, processor, preview }) {
  const site = express();
  site.use(forward(server, "/api", apiUrl));
  site.get("/dev/outbox", (_req, res) => res.json(outbox.messages.slice(-20).reverse()));
  site.use("/dev/processor", processor.pages);
  site.use("/dev/map", mapData(db));
  if (preview) site.use(preview(server));
  server.on("request", site);
}
