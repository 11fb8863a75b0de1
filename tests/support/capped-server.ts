import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { PACKAGE_ROOT } from "@/server/package-root";
import { createTestDatabase } from "./test-database";
import { SETUP_CODE } from "./test-server";

const HEAP_MB = 384;

/** `home-services serve` in a process of its own, with a capped heap. */
export async function startCappedServer(env: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const child = spawn(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, "dist/server.js", "serve"],
    {
      cwd: PACKAGE_ROOT,
      env: {
        PATH: process.env.PATH,
        PORT: "0",
        SETUP_CODE,
        ...database.env,
        ...env,
      },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const ended = once(child, "close");
  const [greeting] = await Promise.race([once(child.stdout, "data"), ended]);

  return {
    url: String(greeting).match(/running at (\S+)\/app\//)[1],
    /** Buffers and decoded images lie outside the heap. On Linux, any allocation past this much more fails. */
    capGrowth(megabytes: number) {
      if (process.platform !== "linux") return;
      const status = readFileSync(`/proc/${child.pid}/status`, "utf8");
      const usedKb = Number(status.match(/VmData:\s*(\d+)/)[1]);
      execFileSync("prlimit", [
        `--pid=${child.pid}`,
        `--data=${(usedKb + megabytes * 1024) * 1024}`,
      ]);
    },
    async close() {
      child.kill("SIGKILL");
      await ended;
      await database.drop();
    },
  };
}
