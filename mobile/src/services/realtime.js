export function createRealtime(api) {
  const listeners = new Set();
  return {
    connect(token) {
      const socket = new WebSocket(`${api.baseUrl.replace(/^http/, "ws")}/ws?token=${token}`);
      socket.onmessage = ({ data }) => listeners.forEach((listener) => listener(JSON.parse(data)));
      return () => socket.close();
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
