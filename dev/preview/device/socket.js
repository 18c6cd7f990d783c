// A browser's WebSocket cannot send a header.
export const openSocket = (url, token) =>
  new WebSocket(`${url}?token=${encodeURIComponent(token)}`);
