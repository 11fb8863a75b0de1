/** Builds dist/web, unless it is up to date. */
import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import { WEB_ROOT } from "@/server/package-root";
import { SECOND } from "@/shared/durations";
import { filesIn } from "./support/files-in";
import { compressWebApp, finishWebApp } from "./support/finish-web-app";
import { startTool } from "./support/run";

const WEB_SOURCES = [
  "app",
  "assets",
  "components",
  "constants",
  "hooks",
  "lib",
  "public",
  "service-worker",
  "shared",
  "app.config.ts",
  "babel.config.cjs",
  "index.ts",
  "metro.config.cjs",
  "package-lock.json",
  "scripts/build.ts",
  "scripts/support/finish-web-app.ts",
];
const WEB_STAMP = "dist/web.stamp";
const DOT_INTERVAL = 3 * SECOND;

const stamp = fingerprint(WEB_SOURCES.filter(fs.existsSync).flatMap(filesIn));
const isCurrent =
  fs.existsSync(WEB_ROOT) &&
  fs.existsSync(WEB_STAMP) &&
  fs.readFileSync(WEB_STAMP, "utf8") === stamp;
if (!isCurrent) {
  await buildWebApp();
  fs.writeFileSync(WEB_STAMP, stamp);
}

/** Built beside the old one, which a running server goes on serving until the new one is whole. */
async function buildWebApp(): Promise<void> {
  console.error(
    "Building the web app. The first time takes about two minutes.",
  );
  const folder = `${WEB_ROOT}-${process.pid}`;
  process.on("exit", () => fs.rmSync(folder, { recursive: true, force: true }));
  await step("1/3 Bundling", () => exportApp(folder));
  await step("2/3 Preparing it for offline use", () => finishWebApp(folder));
  await step("3/3 Compressing", () => compressWebApp(folder));
  fs.rmSync(WEB_ROOT, { recursive: true, force: true });
  fs.renameSync(folder, WEB_ROOT);
}

/** One line that grows. Standard output is left to the server, and to `npm pack`, which prints the file's name there. */
async function step(title: string, work: () => Promise<void>): Promise<void> {
  const startedAt = performance.now();
  process.stderr.write(`  ${title} .`);
  const dots = setInterval(() => process.stderr.write("."), DOT_INTERVAL);
  await work().finally(() => clearInterval(dots));
  console.error(` ${Math.ceil((performance.now() - startedAt) / SECOND)} s`);
}

/** Expo's list of files is shown only if it fails. */
async function exportApp(folder: string): Promise<void> {
  const expo = startTool(
    "expo",
    ["export", "--platform=web", "--output-dir", folder],
    {
      stdio: ["ignore", "pipe", "pipe"],
    },
  );
  let output = "";
  for (const stream of [expo.stdout, expo.stderr])
    stream?.setEncoding("utf8").on("data", (text: string) => (output += text));
  const [code] = (await once(expo, "close")) as [number | null];
  if (code === 0) return;
  console.error(`\n${code === null ? "Stopped." : output}`);
  process.exit(code ?? 1);
}

function fingerprint(files: string[]): string {
  const hash = createHash("sha256");
  for (const file of files) hash.update(file).update(fs.readFileSync(file));
  return hash.digest("hex");
}
