import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PACKAGE_ROOT } from "@/server/package-root";

const STOP_SIGNALS = ["SIGINT", "SIGTERM"] as const;

type Tool = "expo" | "jest" | "playwright" | "tsx" | "vitest";

/** Starts an installed package's command with no shell in between, and passes stop signals on to it. */
export function startTool(
  tool: Tool,
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const folder = join(PACKAGE_ROOT, "node_modules", tool);
  const { bin } = JSON.parse(
    readFileSync(join(folder, "package.json"), "utf8"),
  );
  const script = join(folder, typeof bin === "string" ? bin : bin[tool]);
  const child = spawn(process.execPath, [script, ...args], {
    cwd: PACKAGE_ROOT,
    stdio: "inherit",
    ...options,
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...options.env,
    },
  });
  const forward = (signal: NodeJS.Signals): void => void child.kill(signal);
  for (const signal of STOP_SIGNALS) process.on(signal, forward);
  child.on("exit", () => {
    for (const signal of STOP_SIGNALS) process.off(signal, forward);
  });
  return child;
}

/** Runs it to its end. If it fails, this process exits with the same code. */
export async function runTool(
  ...args: Parameters<typeof startTool>
): Promise<void> {
  const [code] = await once(startTool(...args), "exit");
  if (code !== 0) process.exit(code ?? 1);
}
