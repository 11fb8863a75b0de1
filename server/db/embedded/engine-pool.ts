import pg from "pg";
import { SECOND } from "@/shared/durations";
import type { Engine } from "./engine";
import { EngineSocket } from "./engine-socket";

/** A pool of one connection, to whichever engine is running when it is needed. */
export function createEnginePool(currentEngine: () => Engine): pg.Pool {
  const pool = new pg.Pool({
    stream: () => new EngineSocket(currentEngine()),
    // Stated so that the PG* variables of some other database have no say.
    user: "postgres",
    ssl: false,
    pipeline: true,
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 30 * SECOND,
  });
  // An unheard "error" event ends the process. The queries under way fail with the same error.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}
