/** The iOS and Android JavaScript bundles, which catch imports that only the web accepts. */
import { runTool } from "./support/run";

await runTool("expo", [
  "export",
  "--platform=ios",
  "--platform=android",
  "--output-dir=dist/phones",
  // The Hermes compiler has no build for Linux on Arm.
  ...(process.arch === "arm64" ? ["--no-bytecode"] : []),
  ...process.argv.slice(2),
]);
