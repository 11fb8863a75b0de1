/**
 * Rewrites components/ui/icon-outlines.json with every icon that the app's source names. Run it after
 * using a new icon; until then a browser fetches that one from the server.
 */
import { readFileSync, writeFileSync } from "node:fs";
import { iconOutline } from "@/server/http/icon-files";
import { filesIn } from "./support/files-in";

const SOURCES = [
  "app",
  "components",
  "hooks",
  "lib",
  "shared/starter-services.ts",
];

const words = SOURCES.flatMap(filesIn)
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(file, "utf8"))
  .filter((source) => /icon|tabOptions/i.test(source))
  .flatMap((source) => source.match(/(?<=")[a-z][a-z\d-]*(?=")/g) ?? []);

const outlines: Record<string, string | undefined> = {};
for (const word of words.sort()) outlines[word] = await iconOutline(word);
writeFileSync(
  "components/ui/icon-outlines.json",
  `${JSON.stringify(outlines, null, 2)}\n`,
);
