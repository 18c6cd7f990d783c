import { randomUUID } from "node:crypto";

import { pino } from "pino";

export function createLogger(level, destination) {
  // Database errors quote row values in `detail`, so only these parts of an error are kept.
  const err = ({ name, message, code, stack }) => ({ name, message, code, stack });
  return pino({ level, serializers: { err } }, destination);
}

/** Logs each call under its route's pattern, so that no id or query string is written down. */
export const logCalls = (log) => (req, res, next) => {
  const startedAt = performance.now();
  req.id = randomUUID();
  res.setHeader("X-Request-Id", req.id);
  res.on("finish", () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info({
      req_id: req.id,
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms,
    });
  });
  next();
};
