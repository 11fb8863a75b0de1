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
  /** Reconnects without waiting, or checks that an open connection still works. */
  nudge: () => void;
  /** False, with nothing queued, while there is no connection. */
  send: (event: ClientEvent) => boolean;
};

/** A WebSocket that reconnects with backoff, and finds a dead connection by heartbeat. */
export function createLiveSocket(options: LiveSocketOptions): LiveSocket {
  let state: "stopped" | "waiting" | "connecting" | "open" = "stopped";
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let attempt = 0;

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function release(next: typeof state): void {
    state = next;
    attempt += 1;
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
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
    after(ANSWER_WITHIN, drop);
    send({ type: "heartbeat" });
  }

  async function connect(): Promise<void> {
    release("connecting");
    const mine = attempt;
    after(ANSWER_WITHIN, drop);
    const token = await options.getToken().catch(() => null);
    if (mine !== attempt) return;
    if (!token) return drop();

    socket = options.open(token);
    socket.onopen = () => {
      state = "open";
      const atFirstTry = failures === 0;
      failures = 0;
      after(HEARTBEAT_INTERVAL, beat);
      options.onOpen(atFirstTry);
    };
    socket.onmessage = ({ data }) => {
      after(HEARTBEAT_INTERVAL, beat);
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
    nudge: () => {
      if (state === "open") beat();
      if (state === "waiting") void connect();
    },
  };
}
