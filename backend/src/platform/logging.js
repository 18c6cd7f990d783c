import { randomUUID } from "node:crypto";

import { pino } from "pino";

// A gateway's or mail server's error often quotes the address, or the code that was sent to it.
const PERSONAL =
  /[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[\w-]+\.[\w.-]+|\(?\b\d{3}\)?[ .-]?\d{3}[ .-]\d{4}\b|\d{6,}/g;
const redact = (text) => text?.replace(PERSONAL, "[redacted]");

// Database errors quote row values in `detail`, so only these parts of an error are kept.
const err = (error) => ({
  name: error?.name,
  code: error?.code,
  message: redact(String(error?.message ?? error)),
  stack: redact(error?.stack),
});

export const createLogger = (level, destination) =>
  pino({ level, serializers: { err } }, destination);

// As nginx logs it. On a weak signal this is how many calls end.
const CALLER_LEFT = 499;

/** Logs each call under its route's pattern, so that no id or query string is written down. */
export const logCalls = (log) => (req, res, next) => {
  const startedAt = performance.now();
  req.id = randomUUID();
  res.setHeader("X-Request-Id", req.id);
  res.on("close", () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({
      req_id: req.id,
      method: req.method,
      route: req.route?.path,
      status: res.writableFinished ? res.statusCode : CALLER_LEFT,
      ms,
    });
  });
  next();
};
