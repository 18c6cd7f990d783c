import { WebSocketServer } from "ws";

export function attachSocket(server, context, { authenticate }) {
  const sockets = new WebSocketServer({ noServer: true });
  const userOf = new WeakMap();

  server.on("upgrade", async (req, stream, head) => {
    stream.on("error", () => stream.destroy());
    const token = new URL(req.url, "ws://localhost").searchParams.get("token");
    const user = token && (await authenticate(context, token).catch(() => null));
    if (!user) return stream.end("HTTP/1.1 401 Unauthorized\r\n\r\n");
    sockets.handleUpgrade(req, stream, head, (socket) => userOf.set(socket, user));
  });

  context.events.subscribe((userIds, event) => {
    for (const socket of sockets.clients) {
      if (userIds.includes(userOf.get(socket).id)) socket.send(JSON.stringify(event));
    }
  });

  return { close: async () => sockets.clients.forEach((socket) => socket.terminate()) };
}
