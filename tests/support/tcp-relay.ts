import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";

/** Stands between a test's server and its PostgreSQL, so that an outage touches no other test. */
export async function relayTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.pipe(to);
      from.on("error", () => {}).on("close", () => to.destroy());
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const { port } = relay.address();
  const cut = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(cut);
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` })
      .href,
    cut,
    mend: () => once(relay.listen(port, "127.0.0.1"), "listening"),
    /** The open connections stay open and carry nothing, as when a firewall forgets them. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
