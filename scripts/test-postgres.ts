/** The server's tests on PostgreSQL: the one at TEST_DATABASE_URL, or else a throwaway one. */
import { runTool } from "./support/run";
import { testDatabaseUrl } from "./support/throwaway-postgres";

const args = process.argv.slice(2);
const namesTests = args.some((arg) => arg.includes("tests/"));
/** Slow, and the same on either database, so they run here only when named. */
const LEFT_TO_EMBEDDED =
  "tests/api/{access,limits,photos,model/random-days}.test.ts";
const suites = namesTests
  ? []
  : [
      "tests/api",
      "tests/cli/backup",
      "tests/database",
      "tests/postgres",
      `--exclude=${LEFT_TO_EMBEDDED}`,
    ];

process.env.TEST_DATABASE_URL = await testDatabaseUrl();
await runTool("vitest", ["run", ...suites, ...args]);
