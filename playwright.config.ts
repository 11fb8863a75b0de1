import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

const onPath = (...names: string[]): string | undefined =>
  String(process.env.PATH)
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));

const NO_OTHER_HOST =
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1";

/** The system's Chromium if it has one; otherwise Playwright uses its own download. */
export const FULL_BROWSER = {
  executablePath: onPath("chromium", "chromium-browser", "google-chrome"),
  args: [NO_OTHER_HOST],
};

/** Chromium without its window takes half the time, but has no notifications. */
const LIGHT_BROWSER = {
  executablePath:
    onPath("chromium-headless-shell") ?? FULL_BROWSER.executablePath,
  args: [NO_OTHER_HOST, "--disable-gpu-compositing"],
};

/** Generous, since a passing test never waits it out and CI is slow. QUICK_FAIL is for writing tests. */
const patience = process.env.QUICK_FAIL ? 12_000 : 40_000;

export default defineConfig({
  testDir: "tests/browser",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: patience },
  use: {
    actionTimeout: patience,
    screenshot: "only-on-failure",
    launchOptions: LIGHT_BROWSER,
  },
});
