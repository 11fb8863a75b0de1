/** Kills a server under load, again and again, and checks after each restart that it kept its word. */
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { playRounds, type Tally } from "./crash/rounds";
import { startThrowawayPostgres } from "./support/throwaway-postgres";

const DATABASES = {
  embedded() {
    const dataDir = mkdtempSync(join(tmpdir(), "home-services-crash-"));
    process.on("exit", () =>
      rmSync(dataDir, { recursive: true, force: true, maxRetries: 5 }),
    );
    return { dataDir };
  },
  postgres: () => startThrowawayPostgres(),
};

const [rounds = "3", only] = process.argv.slice(2);
if (!/^[1-9]\d*$/.test(rounds) || (only && !Object.hasOwn(DATABASES, only))) {
  console.error("Usage: npm run crash-test -- [ROUNDS] [embedded | postgres]");
  process.exit(2);
}
// Exiting by our own hand runs the handlers that end the server and delete the data.
process
  .on("SIGINT", () => process.exit(130))
  .on("SIGTERM", () => process.exit(143));

const tallies: Record<string, Tally> = {};
for (const [name, create] of Object.entries(DATABASES)) {
  if (only && only !== name) continue;
  console.log(`Database: ${name}`);
  tallies[name] = await playRounds(Number(rounds), await create());
}
console.table(tallies);

const faults = Object.values(tallies).map(
  (tally) =>
    tally.lost +
    tally.doubled +
    tally.stranded +
    tally["wrong holds"] +
    tally["leaked reservations"],
);
process.exit(faults.some(Boolean) ? 1 : 0);
