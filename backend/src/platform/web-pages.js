import path from "node:path";

import compression from "compression";
import express from "express";
import { contentSecurityPolicy } from "helmet";

import { ApiError } from "./errors.js";

const createPagePolicy = (connectSources) =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      scriptSrc: "'self'",
      styleSrc: "'self'",
      fontSrc: "'self'",
      connectSrc: ["'self'", ...connectSources],
      imgSrc: ["'self'", "blob:"],
      baseUri: "'none'",
      formAction: "'none'",
      frameAncestors: "'none'",
    },
  });

const createPageHandler = (root, file) => (_req, res, next) =>
  res.sendFile(file, { root }, (error) => {
    if (!error || res.headersSent || error.code === "ECONNABORTED") return;
    if (error.code !== "ENOENT") return next(error);
    next(new ApiError(503, "not_built", "This server has no web pages. Run `npm run build`."));
  });

/** Serves the build of web/ from `directory`. Each page is `{ paths, file, connectSources? }`. */
export function serveWebPages(app, { directory, pages }) {
  for (const { paths, file, connectSources = [] } of pages) {
    app.get(paths, createPagePolicy(connectSources), createPageHandler(directory, file));
  }
  // Each file's name includes a hash of its content.
  const options = { immutable: true, maxAge: "1y", index: false, redirect: false };
  app.use("/static", compression(), express.static(path.join(directory, "static"), options));
}
