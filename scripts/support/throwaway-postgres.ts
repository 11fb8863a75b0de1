import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { freePort } from "./free-port";

export type ThrowawayPostgres = {
  url: string;
  /** Stops it at once, as a crash would. The data stays for `start`. */
  stop(): void;
  start(): void;
  /** Stops it and deletes the data. This also happens when the process exits. */
  remove(): void;
};

const DEBIAN_FOLDER = "/usr/lib/postgresql";

/** A PostgreSQL server of its own, on loopback, in a temporary folder. `settings` are postgresql.conf's. */
export async function startThrowawayPostgres(
  settings: Record<string, string | number> = {},
): Promise<ThrowawayPostgres> {
  const programs = findPrograms();
  if (!programs) {
    throw new Error(
      "PostgreSQL's initdb was not found. Install PostgreSQL (on Debian: apt-get install postgresql).",
    );
  }
  const port = await freePort();
  const folder = fs.mkdtempSync(join(tmpdir(), "home-services-postgres-"));
  const user = unprivilegedUser();
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const data = join(folder, "data");
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(join(programs, program), ["-D", data, ...args], {
      ...user,
      cwd: folder,
      stdio: ["ignore", "ignore", "inherit"],
    });

  const start = (): void =>
    run("pg_ctl", "start", "--wait", "--log", join(folder, "log"));
  const stop = (): void => run("pg_ctl", "stop", "--mode", "immediate");
  const remove = (): void => {
    process.off("exit", remove);
    if (fs.existsSync(join(data, "postmaster.pid"))) stop();
    fs.rmSync(folder, { recursive: true, force: true });
  };
  process.on("exit", remove);

  run(
    "initdb",
    "--username=postgres",
    "--auth=trust",
    "--encoding=UTF8",
    "--locale=C",
    "--no-sync",
  );
  const lines = Object.entries({
    port,
    listen_addresses: "127.0.0.1",
    unix_socket_directories: "",
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `${name} = '${value}'\n`);
  fs.appendFileSync(join(data, "postgresql.conf"), lines.join(""));
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove,
  };
}

/** The server at TEST_DATABASE_URL, or else a throwaway one. */
export const testDatabaseUrl = async (): Promise<string> =>
  process.env.TEST_DATABASE_URL ??
  (await startThrowawayPostgres({ fsync: "off" })).url;

export const hasPostgres = (): boolean => findPrograms() !== undefined;

function findPrograms(): string | undefined {
  // Debian keeps the server's programs off the PATH.
  const debian = fs.existsSync(DEBIAN_FOLDER)
    ? fs.readdirSync(DEBIAN_FOLDER).map((v) => join(DEBIAN_FOLDER, v, "bin"))
    : [];
  return [
    ...(process.env.PATH ?? "").split(delimiter),
    ...debian.reverse(),
  ].find((folder) => fs.existsSync(join(folder, "initdb")));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number =>
    Number(execFileSync("id", [flag, "nobody"], { encoding: "utf8" }));
  return { uid: id("-u"), gid: id("-g") };
}
