import { SECOND } from "@fourways/domain/time";

import { useConnection } from "#src/state/connection";

const CALL_TIMEOUT = 15 * SECOND;
const PROBE_TIMEOUT = 8 * SECOND;

const NO_ANSWER = {
  offline: "No connection. Try again when you have signal.",
  timeout: "This is taking too long. Try again.",
  unavailable: "Fourways isn't answering. Try again in a moment.",
};

/** A failed call. A `status` of 0 means that our API gave no answer, so a write may have happened. */
class ApiError extends Error {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { status });
  }
}

const noAnswer = (code) => new ApiError(0, { code, message: NO_ANSWER[code] });

/** `timeout` includes reading the body, which can stall on a weak connection. */
async function fetchText(url, { timeout, signal, ...request }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeout);
  signal?.addEventListener("abort", abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await fetch(url, { ...request, signal: controller.signal });
    const text = await response.text();
    // On Android, expo/fetch resolves `text()` with a partial body when the request is aborted.
    if (controller.signal.aborted)
      throw new Error("The request was aborted while reading the body.");
    return { status: response.status, text };
  } catch {
    throw noAnswer(controller.signal.aborted ? "timeout" : "offline");
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}

/** A proxy's error page and a truck stop's Wi-Fi login are not answers, whatever their status. */
function readAnswer({ status, text }) {
  if (status === 204) return { status, data: null };
  let data;
  try {
    data = JSON.parse(text);
  } catch {
    throw noAnswer("unavailable");
  }
  if (status >= 300 && !data?.error?.message) throw noAnswer("unavailable");
  return { status, data };
}

export function createApiClient({ baseUrl, getToken, onUnauthorized }) {
  let answers = 0;
  let lastProbe = Promise.resolve();
  let nextProbe = null;

  async function exchange(path, request) {
    const answer = readAnswer(await fetchText(baseUrl + path, request));
    answers++;
    useConnection.setState({ isOnline: true, isServerDown: false });
    return answer;
  }

  async function askHealth() {
    nextProbe = null;
    const answersBefore = answers;
    await exchange("/health", { timeout: PROBE_TIMEOUT }).catch(({ code }) => {
      if (answers > answersBefore) checkConnection();
      else useConnection.setState({ isOnline: false, isServerDown: code === "unavailable" });
    });
    return useConnection.getState().isOnline;
  }

  /**
   * Resolves to whether we are online; nothing else can decide that we are not. A probe already
   * under way may predate the caller's doubt, so callers share the one after it.
   */
  function checkConnection() {
    nextProbe ??= lastProbe.then(askHealth);
    lastProbe = nextProbe;
    return nextProbe;
  }

  async function call(method, path, options = {}) {
    const { body, query, signal, timeout = CALL_TIMEOUT, token = getToken() } = options;
    const given = Object.entries(query ?? {}).filter(([, value]) => value != null);
    const search = given.length > 0 ? `?${new URLSearchParams(given)}` : "";
    const isForm = body instanceof FormData;

    const { status, data } = await exchange(path + search, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && !isForm && { "Content-Type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
      timeout,
      signal,
    }).catch((error) => {
      checkConnection();
      throw error;
    });

    if (status < 300) return data;
    if (status === 401 && token && token === getToken()) onUnauthorized();
    throw new ApiError(status, data.error);
  }

  return {
    baseUrl,
    checkConnection,
    get: (path, query, options) => call("GET", path, { query, ...options }),
    post: (path, body, options) => call("POST", path, { body, ...options }),
    put: (path, body, options) => call("PUT", path, { body, ...options }),
    patch: (path, body, options) => call("PATCH", path, { body, ...options }),
    delete: (path, options) => call("DELETE", path, options),
  };
}
