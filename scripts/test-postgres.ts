/** The server's tests on PostgreSQL: the one at TEST_DATABASE_URL, or else a throwaway one. */
import { runTool } from "./support/run";
import { startThrowawayPostgres } from "./support/throwaway-postgres";

const args = process.argv.slice(2);
const namesTests = args.some((arg) => arg.includes("tests/"));
const suites = namesTests
  ? []
  : ["tests/api", "tests/cli", "tests/database", "tests/postgres"];

const url =
  process.env.TEST_DATABASE_URL ??
  (await startThrowawayPostgres({ fsync: "off" })).url;
await runTool("vitest", ["run", ...suites, ...args], {
  env: { ...process.env, TEST_DATABASE_URL: url },
});
