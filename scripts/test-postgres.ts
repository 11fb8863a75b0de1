/** The server's tests on PostgreSQL: the one at TEST_DATABASE_URL, or else a throwaway one. */
import { runTool } from "./support/run";
import { testDatabaseUrl } from "./support/throwaway-postgres";

const args = process.argv.slice(2);
const namesTests = args.some((arg) => arg.includes("tests/"));
const suites = namesTests
  ? []
  : ["tests/api", "tests/cli/backup", "tests/database", "tests/postgres"];

if (!namesTests) process.env.SKIP_SLOWEST = "1";
process.env.TEST_DATABASE_URL = await testDatabaseUrl();
await runTool("vitest", ["run", ...suites, ...args]);
