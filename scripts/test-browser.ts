/** The browser tests, on PostgreSQL if it is installed, since each starts a database and an embedded one takes seconds. */
import { runTool } from "./support/run";
import { hasPostgres, testDatabaseUrl } from "./support/throwaway-postgres";

if (hasPostgres()) process.env.TEST_DATABASE_URL = await testDatabaseUrl();
await runTool("playwright", ["test", ...process.argv.slice(2)]);
