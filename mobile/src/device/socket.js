/** The token goes in a header, which proxies do not log. The third argument is React Native's. */
export const openSocket = (url, token) =>
  new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
