import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { TLSSocket } from "node:tls";
import { onTestFinished } from "vitest";
import { temporaryFolder } from "./temporary-folder";

/** The database behind TLS, as a host with an authority of its own would offer it. */
export async function secureRelayTo(databaseUrl: string) {
  const folder = temporaryFolder();
  execFileSync(
    "openssl",
    "req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=localhost -addext subjectAltName=DNS:localhost,IP:127.0.0.1".split(
      " ",
    ),
    { cwd: folder, stdio: "ignore" },
  );
  const [key, cert] = ["key.pem", "cert.pem"].map((name) =>
    readFileSync(join(folder, name)),
  );

  const url = new URL(databaseUrl);
  const database = { host: url.hostname, port: Number(url.port || 5432) };
  const relay = createServer((plain) =>
    // PostgreSQL's protocol first asks, in the clear, whether TLS is on offer.
    plain.once("data", () => {
      plain.write("S");
      const secure = new TLSSocket(plain, { isServer: true, key, cert });
      pipeline(secure, connect(database), secure, () => {});
    }),
  ).listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => void relay.close());

  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, certificateFile: join(folder, "cert.pem") };
}
