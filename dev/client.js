/** Calls the API as one account. A refusal rejects with its `status`, `code` and `fields`. */
export function createClient(apiUrl, token, inspect = () => {}) {
  async function send(method, path, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { "content-type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get("content-type")?.startsWith("application/json");
    const result = {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
    inspect(method, path, result);
    return result;
  }

  const succeeding = (method) => async (path, body) => {
    const result = await send(method, path, body);
    if (result.status < 400) return result.body;
    throw Object.assign(new Error(), result.body.error, {
      status: result.status,
      call: `${method} ${path}`,
    });
  };

  return {
    token,
    /** Resolves to `{ status, headers, body }`, whatever the status. */
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    patch: succeeding("PATCH"),
    delete: succeeding("DELETE"),
  };
}
