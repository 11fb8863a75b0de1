import { randomBytes, timingSafeEqual } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import type { AddressInfo } from "node:net";
import express, { type ErrorRequestHandler } from "express";
import { streamBackup } from "../db/backup/write-backup";
import type { Connection } from "../db/connection";
import type { Runtime } from "../workflows/runtime";
import { changeAccount } from "./account";
import { explain } from "./explain";
import type { ServerAddress } from "./with-database";

/**
 * Does the work of `backup` and `account` for them. It listens on loopback, and obeys only whoever
 * can read `controlFile`, and so the data itself. Gives the function that stops it.
 */
export async function takeCommands(
  controlFile: string,
  connection: Connection,
  runtime: Runtime,
): Promise<() => Promise<void>> {
  const secret = randomBytes(32);
  const reportFault: ErrorRequestHandler = (err, _request, response, _next) => {
    const line = explain(err);
    if (!line) runtime.logger.error({ err }, "A command failed");
    if (response.headersSent) response.destroy();
    else response.status(500).end(line ?? "It failed; see the server's log.");
  };
  const server = express()
    .use((request, response, next) => {
      const given = Buffer.from(request.headers.authorization ?? "", "hex");
      if (given.length === secret.length && timingSafeEqual(given, secret))
        next();
      else response.sendStatus(403);
    })
    .post("/backup", (_request, response) =>
      connection.readAtLength((pool) => streamBackup(pool, response)),
    )
    .post("/account", express.json(), async (request, response) =>
      response.end(await changeAccount(runtime, request.body)),
    )
    .use(reportFault)
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  const { port } = server.address() as AddressInfo;
  const address: ServerAddress = { port, secret: secret.toString("hex") };
  fs.writeFileSync(controlFile, JSON.stringify(address), { mode: 0o600 });

  return async () => {
    // On a disk that takes no writes, the next start removes it.
    await fs.promises.rm(controlFile).catch(() => {});
    server.close().closeAllConnections();
  };
}
