import type { ClientEvent, ServerEvent } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";

const FIRST_RETRY = SECOND / 2;
const LONGEST_RETRY = 15 * SECOND;
const HEARTBEAT_INTERVAL = 20 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;

type LiveSocketOptions = {
  getToken: () => Promise<string | null>;
  open: (token: string) => WebSocket;
  onEvent: (event: ServerEvent) => void;
  /** `atFirstTry` is false after any drop since the start. */
  onOpen: (atFirstTry: boolean) => void;
  /** The connection ended or could not be made; another attempt follows. */
  onDrop: () => void;
  onRevoked: (token: string) => void;
};

type LiveSocket = {
  start: () => void;
  stop: () => void;
  /** Connects without waiting, or checks that the connection still works. Needs no timer, since Android pauses them in the background. */
  revive: () => void;
  /** When the server was last heard, on the phone's clock. 0 without a connection. */
  heardAt: () => number;
  /** False, with nothing queued, while there is no connection. */
  send: (event: ClientEvent) => boolean;
};

function discard(socket: WebSocket): void {
  socket.onmessage = socket.onclose = null;
  // Android ignores `close` on a socket that is still connecting.
  socket.onopen = () => socket.close();
  socket.close();
}

/** A WebSocket that reconnects with backoff, and finds a dead connection by heartbeat. */
export function createLiveSocket(options: LiveSocketOptions): LiveSocket {
  let state: "stopped" | "waiting" | "connecting" | "open" = "stopped";
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let attempt = 0;
  let heardAt = 0;
  /** Of the handshake or heartbeat that is still unanswered. */
  let askedAt: number | undefined;

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function release(next: typeof state): void {
    state = next;
    attempt += 1;
    clearTimeout(timer);
    heardAt = 0;
    askedAt = undefined;
    if (socket) discard(socket);
    socket = undefined;
  }

  function awaitAnswer(): void {
    askedAt = Date.now();
    after(ANSWER_WITHIN, drop);
  }

  function noteHeard(): void {
    heardAt = Date.now();
    askedAt = undefined;
    after(HEARTBEAT_INTERVAL, beat);
  }

  function drop(): void {
    release("waiting");
    const ceiling = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++);
    // Spread out, so that a restarted server is not met by every phone at once.
    after(ceiling * (0.5 + Math.random() / 2), connect);
    options.onDrop();
  }

  function send(event: ClientEvent): boolean {
    if (state === "open") socket?.send(JSON.stringify(event));
    return state === "open";
  }

  function beat(): void {
    awaitAnswer();
    send({ type: "heartbeat" });
  }

  async function connect(): Promise<void> {
    release("connecting");
    const mine = attempt;
    awaitAnswer();
    const token = await options.getToken().catch(() => null);
    if (mine !== attempt) return;
    if (!token) return drop();

    socket = options.open(token);
    socket.onopen = () => {
      state = "open";
      const atFirstTry = failures === 0;
      failures = 0;
      noteHeard();
      options.onOpen(atFirstTry);
    };
    socket.onmessage = ({ data }) => {
      noteHeard();
      options.onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      drop();
      if (code === CLOSE_TOKEN_REVOKED) options.onRevoked(token);
    };
  }

  return {
    send,
    start: () => {
      failures = 0;
      void connect();
    },
    stop: () => release("stopped"),
    revive: () => {
      if (
        askedAt !== undefined &&
        Math.abs(Date.now() - askedAt) > ANSWER_WITHIN
      )
        drop();
      if (state === "waiting" || state === "stopped") void connect();
      else if (askedAt === undefined) beat();
    },
    heardAt: () => heardAt,
  };
}
