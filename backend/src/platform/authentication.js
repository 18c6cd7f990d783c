import { withResponseTimeout } from "./database.js";
import { unauthenticated } from "./errors.js";
import { createNetworkRateLimit, createRateLimit } from "./rate-limits.js";

const CALLS_BY_ACCOUNT = { points: 1200, seconds: 60 };

export const readBearerToken = (req) => req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

/**
 * The returned function resolves to the actor of `token`, within its rate limit. Only a bad token
 * counts against the network of `req`, so that no caller can use up a signed-in neighbor's calls.
 */
export function createAuthenticator(context, authenticate) {
  const limitNetwork = createNetworkRateLimit(context.config);
  const limitAccount = createRateLimit(context.config, CALLS_BY_ACCOUNT);

  return async (req, token) => {
    const actor = token && (await withResponseTimeout(authenticate(context, token)));
    if (!actor) {
      await limitNetwork(req);
      throw unauthenticated();
    }
    await limitAccount(actor.id);
    return actor;
  };
}
