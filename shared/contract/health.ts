import * as z from "zod";
import type { RouteTable } from "./route";

export const healthRoutes = {
  "GET /health": {
    summary: "200 while the database answers",
    access: "anyone",
    reply: z.object({ ok: z.literal(true) }),
  },
} as const satisfies RouteTable;
