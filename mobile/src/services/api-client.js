import { SECOND } from "@fourways/domain/time";

const CALL_TIMEOUT = 15 * SECOND;

/** A failed call. `status` is 0, and `code` "offline" or "timeout", when no answer came. */
export class ApiError extends Error {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { status });
  }
}

const OFFLINE = { code: "offline", message: "No connection. Try again when you have signal." };
const TIMEOUT = { code: "timeout", message: "This is taking too long. Try again." };

export function createApiClient({ baseUrl, getToken, onUnauthorized }) {
  async function call(method, path, { body, query, timeout = CALL_TIMEOUT } = {}) {
    const token = getToken();
    const given = Object.entries(query ?? {}).filter(([, value]) => value != null);
    const search = given.length > 0 ? `?${new URLSearchParams(given)}` : "";
    const isForm = body instanceof FormData;
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);

    let response, reply;
    try {
      response = await fetch(baseUrl + path + search, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && !isForm && { "Content-Type": "application/json" }),
        },
        body: isForm ? body : JSON.stringify(body),
        signal: deadline.signal,
      });
      reply = response.status === 204 ? null : await response.json();
    } catch {
      throw new ApiError(0, deadline.signal.aborted ? TIMEOUT : OFFLINE);
    } finally {
      clearTimeout(timer);
    }

    if (response.ok) return reply;
    if (response.status === 401 && token === getToken()) onUnauthorized();
    throw new ApiError(response.status, reply.error);
  }

  return {
    baseUrl,
    get: (path, query, options) => call("GET", path, { query, ...options }),
    post: (path, body, options) => call("POST", path, { body, ...options }),
    put: (path, body, options) => call("PUT", path, { body, ...options }),
    delete: (path, options) => call("DELETE", path, options),
  };
}
