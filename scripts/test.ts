/** Vitest, then Jest. Arguments go to Jest if one names tests/native, and otherwise to Vitest. */
import { runTool } from "./support/run";

const args = process.argv.slice(2);
const forJest = args.some((arg) => arg.includes("tests/native"));

if (!forJest) await runTool("vitest", ["run", ...args]);
if (forJest || args.length === 0) await runTool("jest", args);
