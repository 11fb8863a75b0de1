import { join } from "node:path";
import { fileURLToPath } from "node:url";

/** This file and the bundle (dist/server.js) both lie one folder below the root. */
export const PACKAGE_ROOT = fileURLToPath(new URL("..", import.meta.url));
export const MIGRATIONS_FOLDER = join(PACKAGE_ROOT, "drizzle", "migrations");
export const WEB_ROOT = join(PACKAGE_ROOT, "dist", "web");
