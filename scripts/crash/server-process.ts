import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { PACKAGE_ROOT } from "@/server/package-root";
import "../build-server";

export type ServerProcess = { url: string; kill(): Promise<void> };

/** `home-services serve`, freshly built, seeing no setting but these. Resolves once it listens. */
export async function startServerProcess(
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const env = { ...settings, PORT: "0", LOG_LEVEL: "error" };
  const child = spawn(process.execPath, ["dist/server.js", "serve"], {
    cwd: PACKAGE_ROOT,
    env: env as unknown as NodeJS.ProcessEnv,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const kill = async () => {
    process.off("exit", kill);
    child.kill("SIGKILL");
    await exited;
  };
  process.on("exit", kill);

  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/running at (\S+)\/app\//)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return { url, kill };
  }
  throw new Error("The server ended before it listened.");
}
