import type { WebSocket } from "ws";
import type { ServerEvent } from "@/shared/contract";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";
import { liveTokenHashes, type Requester } from "../accounts/sessions";
import type { Audience, Signal } from "../events/signal";
import type { Runtime } from "../workflows/runtime";

export type Client = {
  socket: WebSocket;
  requester: Requester;
  answeredPing: boolean;
  revoked: boolean;
  /** Messages wait for it, so that none acts between a revocation and the closing of its socket. */
  tokenCheck?: Promise<void>;
};

/** A client this far behind is dropped; it reconnects and refetches. */
const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_SOCKETS_OF_USER = 20;
const CLOSE_TOO_MANY = 1008;

export function send({ socket }: Client, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

/** The sockets that this server holds, by user. */
export class Clients {
  private readonly byUser = new Map<string, Set<Client>>();
  private readonly operators = new Set<Client>();

  constructor(private readonly runtime: Runtime) {}

  add(socket: WebSocket, requester: Requester): Client {
    const client = { socket, requester, answeredPing: true, revoked: false };
    const userId = requester.id;
    const own = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, own.add(client));
    if (requester.role === "operator") this.operators.add(client);
    socket.on("close", () => {
      this.operators.delete(client);
      own.delete(client);
      if (own.size === 0) this.byUser.delete(userId);
    });
    // The oldest goes: a phone that keeps losing its signal leaves dead sockets behind, and must still get in.
    const open = [...own].filter(
      ({ socket }) => socket.readyState === socket.OPEN,
    );
    if (open.length > MAX_SOCKETS_OF_USER)
      open[0]?.socket.close(CLOSE_TOO_MANY);
    // A revocation during the handshake found no socket to close.
    this.closeRevoked([client]);
    return client;
  }

  all(): Client[] {
    return [...this.byUser.values()].flatMap((own) => [...own]);
  }

  deliver(signal: Signal): void {
    if (signal.kind === "event")
      for (const client of this.of(signal.to)) send(client, signal.event);
    else if (signal.kind === "tokens_revoked")
      this.closeRevoked(this.of(signal));
    else if (signal.kind === "resync") {
      this.closeRevoked(this.all());
      for (const client of this.all()) send(client, { type: "refetch" });
    }
  }

  private of(audience: Audience): Client[] {
    if (audience === "everyone") return this.all();
    if (audience === "operators") return [...this.operators];
    return [...(this.byUser.get(audience.userId) ?? [])];
  }

  /** Drops the dead, and the revoked whose signal never came, as when a password is reset from the command line. */
  checkUp(): void {
    const clients = this.all();
    for (const client of clients) {
      if (client.answeredPing) client.socket.ping();
      else client.socket.terminate();
      client.answeredPing = false;
    }
    this.closeRevoked(clients);
  }

  private closeRevoked(clients: Client[]): void {
    if (clients.length === 0) return;
    const check = liveTokenHashes(
      this.runtime.db,
      clients.map(({ requester }) => requester.tokenHash),
    ).then(
      (live) => {
        for (const client of clients) {
          if (live.has(client.requester.tokenHash)) continue;
          client.revoked = true;
          client.socket.close(CLOSE_TOKEN_REVOKED);
        }
      },
      (error: unknown) =>
        this.runtime.logger.warn(
          { err: error },
          "Could not check the sockets' tokens",
        ),
    );
    for (const client of clients) client.tokenCheck = check;
  }
}
