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
    const reply = {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
    inspect(method, path, reply);
    return reply;
  }

  const succeeding = (method) => async (path, body) => {
    const reply = await send(method, path, body);
    if (reply.status < 400) return reply.body;
    throw Object.assign(new Error(), reply.body.error, {
      status: reply.status,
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
    delete: succeeding("DELETE"),
  };
}
