import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

/** Every file under a folder, or the file itself. */
export function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];
}
