import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

/** The system's Chromium if it has one; otherwise Playwright uses its own download. */
const chromium = String(process.env.PATH)
  .split(delimiter)
  .flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) =>
      join(folder, name),
    ),
  )
  .find((path) => existsSync(path));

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
    launchOptions: { executablePath: chromium },
  },
});
