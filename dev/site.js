import { boundsSchema, readMap } from "@fourways/backend/features/map/read-map";
import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import {
  createConsoleSessionScript,
  signInOperator,
  signInWithoutCode,
} from "./sign-in-without-code.js";
import { TEST_LOGINS, TEST_OPERATOR } from "./test-logins.js";

/** Middleware that forwards both the calls and the sockets that match `options.pathFilter`. */
export function forward(server, options) {
  const proxy = createProxyMiddleware(options);
  server.on("upgrade", proxy.upgrade);
  return proxy;
}

/** Lets the preview show the payer's page in a frame beside the phones. */
function allowSameOriginFrames({ headers }) {
  headers["content-security-policy"] &&= headers["content-security-policy"].replace(
    "frame-ancestors 'none'",
    "frame-ancestors 'self'",
  );
}

/** What a browser sees on one origin: the API under /api, the stand-ins under /dev, and the app. */
export function serveSite(server, { apiUrl, context, outbox, processor, preview }) {
  const site = express();
  site.use(
    forward(server, {
      target: apiUrl,
      pathFilter: "/api/",
      pathRewrite: { "^/api": "" },
      on: { proxyRes: allowSameOriginFrames },
    }),
  );
  site.get("/dev/outbox", (_req, res) => res.json(outbox.messages.slice(-20).reverse()));
  site.use("/dev/processor", processor.pages);
  site.get("/dev/map", async (req, res) =>
    res.json(await readMap(context.db, boundsSchema.parse(req.query.bounds))),
  );
  // The console is on this origin too, so that the test login can write to its storage.
  site.use(
    forward(server, {
      target: apiUrl,
      pathFilter: ["/console", "/delete-account", "/config", "/static/", "/map"],
    }),
  );
  site.get("/dev/login/operator", async (_req, res) => {
    const script = createConsoleSessionScript(await signInOperator(context, TEST_OPERATOR));
    res.send(`<script>${script} location.replace("/console");</script>`);
  });
  for (const [role, { phone }] of Object.entries(TEST_LOGINS)) {
    site.get(`/dev/login/${role}`, async (_req, res) =>
      res.redirect(`/?token=${await signInWithoutCode(context, phone)}`),
    );
  }
  if (preview) site.use(preview(server));
  server.on("request", site);
}
