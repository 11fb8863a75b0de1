import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";
import { BaseSequencer, type TestSpecification } from "vitest/node";

/** They are the same on either database, so PostgreSQL runs them only when they are named. */
const SLOWEST = "tests/api/{access,limits,photos,model/random-days}.test.ts";

/** Vitest guesses a file's time from its size, which would leave these to run alone at the end. */
const SHORT_BUT_SLOW = /\/tests\/(api\/model|cli|demo|postgres)\//;

class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const isSlow = ({ moduleId }: TestSpecification) =>
      Number(SHORT_BUT_SLOW.test(moduleId));
    return (await super.sort(files)).sort((a, b) => isSlow(b) - isSlow(a));
  }
}

export default defineConfig(({ mode }) => ({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["tests/unit/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "server",
          include: ["tests/**/*.test.ts"],
          exclude: [
            "tests/unit/**",
            // Jest runs these.
            "tests/native/**",
            ...(process.env.TEST_DATABASE_URL ? [] : ["tests/postgres/**"]),
            ...(process.env.SKIP_SLOWEST ? [SLOWEST] : []),
            ...(mode === "package" ? [] : ["tests/package/**"]),
          ],
          // Loading the server and its place data anew for each file would take longer than most files do.
          isolate: false,
        },
      },
    ],
    globalSetup: "tests/support/build-first.ts",
    sequence: { sequencer: SlowFirst },
    maxWorkers: "100%",
    // Only a hang should reach these, even on a slow machine that starts several servers in one test.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: process.env.QUICK_FAIL ? 12_000 : 60_000 } },
  },
}));
