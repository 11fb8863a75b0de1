import { once } from "node:events";
import fs from "node:fs";
import { request, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import type { Connection } from "../db/connection";
import {
  FolderInUse,
  folderPaths,
  holdsDatabase,
} from "../db/embedded/data-folder";
import type { DatabaseTarget } from "../db/open";
import { SetupError } from "../db/setup-error";
import { databaseTarget, type Settings } from "./settings";

export type ServerAddress = { port: number; secret: string };

type AskServer = (command: string, body?: object) => Promise<IncomingMessage>;

type Ways<Result> = {
  open(target: DatabaseTarget): Promise<Connection>;
  directly(connection: Connection): Promise<Result>;
  /** For an embedded database that a running server holds. */
  throughServer(ask: AskServer): Promise<Result>;
};

/** Runs a command on the firm's data, whether or not a server is running on it. */
export async function withDatabase<Result>(
  settings: Settings,
  ways: Ways<Result>,
): Promise<Result> {
  const target = databaseTarget(settings);
  const { root, control } = folderPaths(settings.DATA_DIR);
  // A mistyped DATA_DIR must not quietly give a new, empty database.
  if ("dataDir" in target && !holdsDatabase(root)) {
    throw new SetupError(
      `There is no database in ${root}. Set DATA_DIR or DATABASE_URL as you do for serve.`,
    );
  }

  let connection: Connection;
  try {
    connection = await ways.open(target);
  } catch (error) {
    if (!(error instanceof FolderInUse && fs.existsSync(control))) throw error;
    const address: ServerAddress = JSON.parse(fs.readFileSync(control, "utf8"));
    return ways.throughServer((command, body) => ask(address, command, body));
  }
  return ways.directly(connection).finally(connection.close);
}

async function ask(
  { port, secret }: ServerAddress,
  command: string,
  body: object = {},
): Promise<IncomingMessage> {
  const outgoing = request(`http://127.0.0.1:${port}/${command}`, {
    method: "POST",
    agent: false,
    headers: { authorization: secret, "content-type": "application/json" },
  }).end(JSON.stringify(body));
  const reply: IncomingMessage = (await once(outgoing, "response"))[0];
  if (reply.statusCode !== 200) throw new SetupError(await text(reply));
  return reply;
}
