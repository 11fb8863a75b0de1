import type { IncomingMessage, Server } from "node:http";
import { WebSocketServer } from "ws";
import { SECOND, toIso } from "@/shared/durations";
import { LIMITS } from "@/shared/limits";
import { bearerToken, type Requester } from "../accounts/sessions";
import { Failure, invalidField } from "../failure";
import { checkToken } from "../http/admit";
import { asFailure } from "../workflows/as-failure";
import type { Runtime } from "../workflows/runtime";
import { answerMessage } from "./client-messages";
import { Clients, send, type Client } from "./clients";
import {
  refuse,
  refuseUnreadable,
  serveWithoutUpgrade,
} from "./raw-connections";

const CHECK_UP_EVERY = 30 * SECOND;
/** How long a client has to answer a close, which is also the most that it can hold up a shutdown. */
const CLOSE_PATIENCE = 3 * SECOND;
const CLOSE_GOING_AWAY = 1001;
/** A message somewhat over the limit is answered `too_large`; one past this closes the socket unread. */
const HARD_LIMIT_BYTES = 4 * LIMITS.requestBytes;

/** Browsers cannot set a header, and offer the subprotocols "bearer, TOKEN" instead. */
function tokenOf({ headers }: IncomingMessage): string | undefined {
  return (
    bearerToken(headers.authorization) ??
    headers["sec-websocket-protocol"]?.match(/^bearer, *(\S+)$/)?.[1]
  );
}

async function admit(
  runtime: Runtime,
  request: IncomingMessage,
): Promise<Requester> {
  if (request.url?.split("?")[0] !== "/ws") throw new Failure("not_found");
  // Behind a proxy all sockets share this count, which never keeps out a good token.
  return checkToken(
    runtime,
    tokenOf(request),
    `socket ${request.socket.remoteAddress}`,
  );
}

/** One message at a time, so that they act in the order sent, and a flood waits in the sender's buffer. */
function hear(runtime: Runtime, client: Client): void {
  const { socket, requester } = client;
  let queue = Promise.resolve();
  let queued = 0;
  socket.on("message", (data: Buffer) => {
    if (client.revoked) return;
    if (queued++ > 0) socket.pause();
    queue = queue.then(async () => {
      await client.tokenCheck;
      if (!client.revoked) {
        const answer = await answerMessage(runtime, requester, data);
        if (answer) send(client, answer);
      }
      if (--queued === 0) socket.resume();
    });
  });
  socket.on("pong", () => (client.answeredPing = true));
  // ws closes the socket itself after a protocol error.
  socket.on("error", () => {});
}

/** Serves /ws, and gives the function that stops it. */
export function attachSockets(server: Server, runtime: Runtime): () => void {
  const clients = new Clients(runtime);
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: HARD_LIMIT_BYTES,
    // `ws` has this option, and its types do not.
    ...{ closeTimeout: CLOSE_PATIENCE },
    handleProtocols: (offered) => offered.has("bearer") && "bearer",
  });
  sockets.on("headers", (headers) =>
    headers.push(`X-Server-Time: ${toIso(runtime.clock.now())}`),
  );

  sockets.on("wsClientError", ({ message }, connection) =>
    refuse(connection, invalidField("handshake", message), runtime.clock.now()),
  );
  server.on("clientError", (error, connection) =>
    refuseUnreadable(connection, error, runtime.clock.now()),
  );

  server.on("upgrade", (request, connection, head) => {
    if (request.headers.upgrade?.toLowerCase() !== "websocket")
      return serveWithoutUpgrade(server, request, connection, head);
    connection.on("error", () => connection.destroy());
    admit(runtime, request).then(
      (requester) =>
        sockets.handleUpgrade(request, connection, head, (socket) => {
          hear(runtime, clients.add(socket, requester));
        }),
      (error: unknown) =>
        refuse(
          connection,
          asFailure(error, runtime.logger),
          runtime.clock.now(),
        ),
    );
  });

  runtime.events.subscribe((signal) => clients.deliver(signal));
  const checkUps = setInterval(() => clients.checkUp(), CHECK_UP_EVERY);

  return () => {
    clearInterval(checkUps);
    sockets.close();
    for (const { socket } of clients.all()) socket.close(CLOSE_GOING_AWAY);
  };
}
