import { SECOND } from "@fourways/domain/time";

const TIMEOUT = 30 * SECOND;
const NO_RESPONSE = "We couldn't reach Fourways. Check your connection and try again.";

/** A failed call. `status` is 0 if no response arrived, and `message` is fit to show. */
class ApiError extends Error {
  constructor(status, { message = NO_RESPONSE, ...details } = {}) {
    super(message);
    Object.assign(this, { status, ...details });
  }
}

/** A client for the server that served this page. `onUnauthenticated(token)` runs on a 401. */
export function createApiClient({ basePath = "", getToken, onUnauthenticated }) {
  async function sendRequest(method, path, body, token) {
    const response = await fetch(basePath + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { "Content-Type": "application/json" }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
    return { status: response.status, data: await (isJson ? response.json() : response.blob()) };
  }

  /** Resolves to the response's JSON, or to a Blob for any other type. */
  async function callApi(method, path, body) {
    const token = getToken();
    const { status, data } = await sendRequest(method, path, body, token).catch(() => {
      throw new ApiError(0);
    });
    if (status === 401) onUnauthenticated(token);
    if (status >= 400) throw new ApiError(status, data.error);
    return data;
  }

  return {
    get(path, query = {}) {
      const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
      return callApi("GET", `${path}?${search}`);
    },
    post: (path, body = {}) => callApi("POST", path, body),
    put: (path, body) => callApi("PUT", path, body),
  };
}
