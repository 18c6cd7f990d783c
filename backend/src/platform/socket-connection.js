export const RECONNECT = { code: 1012, reason: "Reconnect and catch up" };
export const SIGNED_OUT = { code: 4401, reason: "Signed out" };
export const TOO_FAST = { code: 4429, reason: "Too many frames" };

const MAX_UNREAD_BYTES = 1024 * 1024;

const uncork = (stream) => stream.uncork();

/** One signed-in socket. A class, since a server holds many thousands and they share its methods. */
export class Connection {
  #socket;
  #stream;
  #turn = null;
  #isSilent = false;

  /** `onFrame(connection, data)` gets one frame at a time, in order, and must not reject. */
  constructor({ socket, stream, actor, token, onFrame }) {
    this.actor = actor;
    this.token = token;
    this.#socket = socket;
    this.#stream = stream;
    socket.on("message", (data) => this.#takeInTurn(() => onFrame(this, data)));
    socket.on("pong", () => (this.#isSilent = false));
    // ws has already closed the socket with the code that names the peer's mistake.
    socket.on("error", () => {});
  }

  get #isOpen() {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  get #isFarBehind() {
    return this.#socket.bufferedAmount > MAX_UNREAD_BYTES;
  }

  send(event) {
    if (!this.#isOpen) return;
    if (this.#isFarBehind) return this.#socket.terminate();
    // Everything that one commit has to say leaves in one packet.
    this.#stream.cork();
    this.#socket.send(JSON.stringify(event));
    setImmediate(uncork, this.#stream);
  }

  /** Drops a peer that has said nothing since the last beat. */
  beat() {
    if (this.#isSilent || this.#isFarBehind) return this.#socket.terminate();
    this.#isSilent = true;
    this.#socket.ping();
  }

  close({ code, reason }) {
    this.#socket.close(code, reason);
  }

  // Reading stops while frames wait, so a fast sender fills its own buffers rather than ours.
  async #takeInTurn(work) {
    this.#isSilent = false;
    this.#socket.pause();
    const turn = Promise.resolve(this.#turn).then(work);
    this.#turn = turn;
    await turn;
    if (this.#turn === turn) this.#socket.resume();
  }
}
