import { sql } from "drizzle-orm";
import type { healthRoutes } from "@/shared/contract/health";
import type { Handlers } from "../handler-types";

export const healthHandlers: Handlers<typeof healthRoutes> = {
  "GET /health": ({ db }) =>
    db.execute(sql`select 1`).then(() => ({ ok: true })),
};
