import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { PACKAGE_ROOT } from "@/server/package-root";

const JUST_BUILT = [
  process.execPath,
  `--import=${new URL("movable-clock.js", import.meta.url)}`,
  `--import=${new URL("faulty-disk.js", import.meta.url)}`,
  join(PACKAGE_ROOT, "dist", "server.js"),
];

type Env = Record<string, string>;
type Options = {
  /** An installed copy, whose clock cannot be moved. */
  program?: string;
  cwd?: string;
};

/** `home-services` in a process of its own, which sees no setting but `env` and ends with the test. */
function launch(
  args: string[],
  env: Env,
  { program, cwd = PACKAGE_ROOT }: Options,
) {
  const [file, ...prefix] = program ? [program] : JUST_BUILT;
  const child = spawn(file, [...prefix, ...args], {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", ...env },
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  const output = { stdout: "", stderr: "" };
  child.stdout
    .setEncoding("utf8")
    .on("data", (text) => (output.stdout += text));
  child.stderr
    .setEncoding("utf8")
    .on("data", (text) => (output.stderr += text));
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  const stop = (signal: NodeJS.Signals = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { child, output, ended, stop };
}

/** Runs to its end, and gives `{ code, stdout, stderr }`. */
export function runCommand(
  args: string[],
  env: Env = {},
  options: Options = {},
) {
  return launch(args, env, options).ended;
}

/** Starts `serve` or `demo`, and resolves once it listens. TEST_CLOCK_AHEAD (ms) starts its clock ahead. */
export async function startCommand(
  args: string[],
  env: Env = {},
  options: Options = {},
) {
  const { child, output, ended, stop } = launch(args, env, options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", () => {
      const [, address] =
        output.stdout.match(/running at (\S+)\/app\/\n/) ?? [];
      if (address) resolve(address);
    });
    void ended.then(({ stderr }) =>
      reject(new Error(`It ended before listening: ${stderr}`)),
    );
  });
  return {
    url,
    output,
    stop,
    async advance(duration: number) {
      child.send({ advance: duration });
      await once(child, "message");
    },
  };
}
