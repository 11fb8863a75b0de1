// A thread cannot start from TypeScript. In the built server, run-engine.ts itself has this name.
import { register } from "tsx/esm/api";

register();
await import("./run-engine.ts");
