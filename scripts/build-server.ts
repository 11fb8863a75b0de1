/** Builds dist/server.js and its database thread, then the blank database unless it is there. */
import fs from "node:fs";
import { build } from "esbuild";
import { BLANK_DATABASE, startPglite } from "@/server/db/embedded/pglite";

await build({
  entryPoints: {
    server: "server/cli/main.ts",
    "engine-thread": "server/db/embedded/run-engine.ts",
  },
  outdir: "dist",
  bundle: true,
  packages: "external",
  platform: "node",
  format: "esm",
  target: "node20",
  logLevel: "warning",
});

if (!fs.existsSync(BLANK_DATABASE)) {
  console.error("Building the server.");
  const pglite = await startPglite({ isNew: true });
  const archive = await pglite.dumpDataDir("gzip");
  await pglite.close();
  const partial = `${BLANK_DATABASE}.partial`;
  fs.writeFileSync(partial, Buffer.from(await archive.arrayBuffer()));
  fs.renameSync(partial, BLANK_DATABASE);
}
