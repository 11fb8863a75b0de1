import type { Logger } from "pino";
import { createRateLimits, type RateLimits } from "../accounts/rate-limits";
import type { Clock } from "../clock";
import type { Connection } from "../db/connection";
import { dbOn, type Db } from "../db/database";
import { createHealthCheck } from "../db/health";
import { createTransact, type Transact } from "../db/tx";
import { createEventBus, type EventBus } from "../events/bus";
import { absentGateway, type CardGateway } from "../payments/gateway";
import { createLocalGateway } from "../payments/local-gateway";

/** Everything that a workflow needs from outside. */
export type Runtime = {
  /** Never use it inside `transact`: the embedded database has one connection, and would wait for itself. */
  db: Db;
  transact: Transact;
  clock: Clock;
  events: EventBus;
  gateway: CardGateway;
  limits: RateLimits;
  logger: Logger;
  setupCode: string | undefined;
  mapboxToken: string | undefined;
  checkHealth: () => Promise<void>;
};

export type RuntimeOptions = {
  connection: Connection;
  clock: Clock;
  logger: Logger;
  setupCode?: string;
  mapboxToken?: string;
  cardGateway?: "local" | CardGateway;
};

export async function createRuntime({
  connection,
  clock,
  logger,
  setupCode,
  mapboxToken,
  cardGateway = absentGateway,
}: RuntimeOptions): Promise<Runtime> {
  const db = dbOn(connection.pool);
  const events = await createEventBus(connection, logger);
  return {
    db,
    transact: createTransact(connection.pool, clock, events, logger),
    clock,
    events,
    gateway:
      cardGateway === "local" ? createLocalGateway(db, clock) : cardGateway,
    limits: createRateLimits(connection.pool),
    logger,
    setupCode,
    mapboxToken,
    checkHealth: createHealthCheck(connection),
  };
}
