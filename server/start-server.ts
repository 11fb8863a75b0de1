import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import type { Logger } from "pino";
import { SECOND } from "@/shared/durations";
import { countOperators } from "./accounts/users";
import { databaseError } from "./db/database";
import { createApp, type AppOptions } from "./http/create-app";
import { attachSockets } from "./socket/attach-sockets";
import { settleEverything, startWorker } from "./worker/worker";
import {
  createRuntime,
  type Runtime,
  type RuntimeOptions,
} from "./workflows/runtime";

export type ServerOptions = RuntimeOptions &
  AppOptions & {
    host: string;
    port: number;
    /** Without the worker, deadlines are swept only by `settle`. */
    worker?: boolean;
  };

export type RunningServer = {
  url: string;
  runtime: Runtime;
  needsOperator: boolean;
  /** Does now whatever is due. */
  settle(): Promise<void>;
  /** Lets requests under way finish. The connection to the database stays the caller's to close. */
  close(): Promise<void>;
};

const SHUTDOWN_GRACE = 5 * SECOND;
/** Longer than the usual proxy's, so that the proxy is the one that closes an idle connection. */
const KEEP_ALIVE = 65 * SECOND;

/** A query's values, and the details of a database error, may be personal. */
function withoutPersonalData(logger: Logger): Logger {
  const err = (error: unknown) => {
    const { message, code, stack } = databaseError(error);
    return { message, code, stack };
  };
  return logger.child({}, { serializers: { err } });
}

async function drain(server: Server): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve));
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE,
  );
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const runtime = await createRuntime({
    ...options,
    logger: withoutPersonalData(options.logger),
  });
  const needsOperator = (await countOperators(runtime.db)) === 0;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE },
    createApp(runtime, options),
  );
  await once(server.listen(options.port, options.host), "listening");

  const stopSockets = attachSockets(server, runtime);
  const stopWorker =
    options.worker === false ? undefined : startWorker(runtime);
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(options.host) ? `[${options.host}]` : options.host}:${port}`,
    runtime,
    needsOperator,
    settle: () => settleEverything(runtime),
    async close() {
      stopSockets();
      await Promise.all([drain(server), stopWorker?.()]);
      await runtime.events.flushed();
    },
  };
}
