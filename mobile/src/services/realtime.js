import { SECOND } from "@fourways/domain/time";

const QUIET_BEFORE_PING = 20 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;
const FIRST_RETRY = SECOND;
const LONGEST_RETRY = 20 * SECOND;

/** Doubles with each failure, and is spread out so that phones do not all return at once. */
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY) * (0.5 + Math.random() / 2);

/**
 * The realtime port, over the WebSocket that `openSocket(url, token)` returns.
 *
 *   connect(token)   keeps a socket open, until the function that it returns is called
 *   reconnect()   starts afresh now, for when the phone knows that the old link is suspect
 *   send(event)   does nothing while disconnected; a `message` is answered by its echo or an `error`
 *   onEvent(listener)   passes on the server's events, and `connected` and `disconnected`, until
 *                       the function that it returns is called
 */
export function createRealtime(api, openSocket) {
  const url = `${api.baseUrl.replace(/^http/, "ws")}/ws`;
  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  let token, socket, timer, nextStep;
  let isConnected = false;
  let failures = 0;

  // One thing is always due: to ping, to give up on an answer, or to try again.
  function schedule(step, delay) {
    clearTimeout(timer);
    nextStep = step;
    timer = setTimeout(step, delay);
  }

  function open() {
    hangUp();
    socket = openSocket(url, token);
    socket.onopen = () => {
      isConnected = true;
      hear({ type: "connected" });
    };
    socket.onmessage = ({ data }) => hear(JSON.parse(data));
    socket.onclose = giveUp;
    schedule(giveUp, ANSWER_WITHIN);
  }

  function hear(event) {
    if (!["connected", "error"].includes(event.type)) failures = 0;
    schedule(() => send({ type: "ping" }), QUIET_BEFORE_PING);
    if (event.type !== "pong") emit(event);
  }

  function send(event) {
    if (!isConnected) return;
    socket.send(JSON.stringify(event));
    if (event.type !== "join" && nextStep !== giveUp) schedule(giveUp, ANSWER_WITHIN);
  }

  function giveUp(closing) {
    hangUp(closing?.code);
    schedule(open, retryDelay(failures++));
  }

  function hangUp(code) {
    clearTimeout(timer);
    const old = socket;
    if (!old) return;
    socket = null;
    // Android ignores a close that comes before the socket has opened.
    Object.assign(old, { onopen: () => old.close(), onmessage: null, onclose: null });
    old.close();
    isConnected = false;
    emit({ type: "disconnected", code });
  }

  return {
    connect(sessionToken) {
      token = sessionToken;
      open();
      return () => {
        token = null;
        hangUp();
      };
    },
    reconnect() {
      failures = 0;
      if (token) open();
    },
    send,
    onEvent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
