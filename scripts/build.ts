/** Builds dist/web, unless it is up to date. */
import { createHash } from "node:crypto";
import fs from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { WEB_ROOT } from "@/server/package-root";
import { runTool } from "./support/run";

const WEB_SOURCES = [
  "app",
  "assets",
  "components",
  "constants",
  "hooks",
  "lib",
  "public",
  "shared",
  "app.config.ts",
  "babel.config.cjs",
  "index.ts",
  "metro.config.cjs",
  "package-lock.json",
  "scripts/build.ts",
];
const WEB_STAMP = "dist/web.stamp";
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/;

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
  console.error("Building the web app. This takes about a minute.");
  const folder = `${WEB_ROOT}-${process.pid}`;
  process.on("exit", () => fs.rmSync(folder, { recursive: true, force: true }));
  // Standard output is left to the server, and to `npm pack`, which prints the file's name there.
  await runTool("expo", ["export", "--platform=web", "--output-dir", folder], {
    stdio: ["ignore", process.stderr, "inherit"],
  });
  for (const file of filesIn(folder).filter((f) => COMPRESSIBLE.test(f))) {
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
  fs.rmSync(WEB_ROOT, { recursive: true, force: true });
  fs.renameSync(folder, WEB_ROOT);
}

function filesIn(path: string): string[] {
  return fs.statSync(path).isDirectory()
    ? fs.readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];
}

function fingerprint(files: string[]): string {
  const hash = createHash("sha256");
  for (const file of files) hash.update(file).update(fs.readFileSync(file));
  return hash.digest("hex");
}
