import { promisify } from "node:util";

import { MAX_JSON_BYTES } from "@fourways/domain/limits";
import { id } from "@fourways/domain/schemas/fields";
import express from "express";
import helmet from "helmet";

import { assertActorKind } from "./actors.js";
import { createAuthenticator, readBearerToken } from "./authentication.js";
import { invalid, notFound, ApiError, tooLarge, toServerError } from "./errors.js";
import { logCalls } from "./logging.js";
import { createNetworkRateLimit, createRateLimit } from "./rate-limits.js";
import { validate, validateQuery } from "./validate.js";
import { serveWebPages } from "./web-pages.js";

const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES }));

/**
 * Serves a list of routes. A route is plain data:
 *
 *   method, path, summary
 *   actors   the kinds of actor that it admits, or else `isPublic` for a route that reads no token
 *   body, query   zod schemas, where it takes them
 *   response    the zod schema of its JSON response, for the OpenAPI document and the tests
 *   responseType   in its place, the media type of a response that is not JSON
 *   status   200 unless given; `otherStatus` is one that `handle` may set instead
 *   limit    `{ points, seconds }` for each account, where a call is costly
 *   isUnlimited   true for a public route with no limit by network
 *   handle(context, { actor, params, body, query, req, res })
 *
 * What `handle` returns is sent as JSON, and nothing as 204, unless it has answered through `res`.
 */
export function createHttpApp(context, { routes, web, authenticate }) {
  const requireActor = createAuthenticator(context, authenticate);

  /** The returned function resolves to the actor of a call that `route` admits. */
  function createAuthorizer(route) {
    if (route.isUnlimited) return () => null;
    if (route.isPublic) {
      const limitNetwork = createNetworkRateLimit(context.config);
      return (req) => limitNetwork(req).then(() => null);
    }
    const limitAccount = route.limit && createRateLimit(context.config, route.limit);
    return async (req) => {
      const actor = await requireActor(req, readBearerToken(req));
      assertActorKind(actor, route.actors);
      await limitAccount?.(actor.id);
      return actor;
    };
  }

  const serve = (route, authorizeRequest) => async (req, res) => {
    const actor = await authorizeRequest(req);
    const params = readParams(req.params);
    const body = route.body && validate(route.body, await readJson(req, res));
    const query = route.query && validateQuery(route.query, req.query);

    res.status(route.status ?? 200).setHeader("Cache-Control", "no-store");
    const response = await route.handle(context, { actor, params, body, query, req, res });
    if (response !== undefined) res.json(response);
    else if (!res.headersSent) res.status(204).end();
  };

  const app = express();
  app.set("trust proxy", context.config.trustProxy).disable("etag").disable("x-powered-by");
  app.use(logCalls(context.log), helmet());
  for (const route of routes) app[route.method](route.path, serve(route, createAuthorizer(route)));
  if (web) serveWebPages(app, web);
  app.use(() => Promise.reject(notFound("address")));
  app.use(answerError(context.log));
  return app;
}

async function readJson(req, res) {
  await parseJson(req, res);
  // Taken for empty, a no-show report sent under another type would be a call-off with a fee.
  if (req.is("json") === false && req.headers["content-length"] !== "0") {
    throw invalid({ body: "Send JSON, with Content-Type: application/json." });
  }
  return req.body ?? {};
}

function readParams(params) {
  if (params.id === undefined) return params;
  const { success, data } = id.safeParse(params.id);
  if (!success) throw notFound("record");
  return { ...params, id: data };
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return notFound("address");
  // Express's body parser marks the caller's own mistakes with `expose`.
  if (!error.expose) return null;
  if (error.status === 413) return tooLarge(`Keep the body under ${MAX_JSON_BYTES / 1024} KB.`);
  return invalid({ body: "Send a JSON object." });
}

const answerError = (log) => (error, req, res, _next) => {
  const refusal = toApiError(error);
  if (!refusal) log.error({ req_id: req.id, err: error }, "call failed");
  if (res.headersSent) return res.destroy();

  const { status, code, message, details } = refusal ?? toServerError(error);
  if (details.retry_after) res.setHeader("Retry-After", details.retry_after);
  res
    .status(status)
    .type("json")
    .json({ error: { code, message, ...details } });
};
