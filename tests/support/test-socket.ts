import { once } from "node:events";
import { WebSocket } from "ws";
import type { ServerEvent } from "@/shared/contract";

/** A real socket that keeps what it hears. */
export async function openTestSocket(
  server: { url: string },
  { token }: { token: string },
) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const heard: ServerEvent[] = [];
  const unread: ServerEvent[] = [];
  socket.on("message", (data) => {
    const event = JSON.parse(String(data));
    heard.push(event);
    unread.push(event);
  });
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  const send = (message: object) => socket.send(JSON.stringify(message));

  /** The first event of the type that no earlier call has taken. */
  async function next<Type extends ServerEvent["type"]>(type: Type) {
    for (;;) {
      const index = unread.findIndex((event) => event.type === type);
      if (index >= 0)
        return unread.splice(index, 1)[0] as Extract<
          ServerEvent,
          { type: Type }
        >;
      await once(socket, "message", { signal: AbortSignal.timeout(60_000) });
    }
  }

  /** Everything heard, once the server has dealt with all that was sent. For showing that an event did not come. */
  async function heardSoFar() {
    send({ type: "heartbeat" });
    await next("heartbeat");
    return heard.filter(({ type }) => type !== "heartbeat");
  }

  return {
    socket,
    closed,
    send,
    next,
    heardSoFar,
    /** The same without `changed`, which carries no data. */
    newsSoFar: async () =>
      (await heardSoFar()).filter(({ type }) => type !== "changed"),
    changedSoFar: async () =>
      (await heardSoFar()).flatMap((event) =>
        event.type === "changed" ? event.resources : [],
      ),
  };
}
