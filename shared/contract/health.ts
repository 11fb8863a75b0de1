import * as z from "zod";
import type { RouteTable } from "./route";

export const healthRoutes = {
  "GET /health": {
    summary: "200 while the database answers and can store more",
    access: "anyone",
    reply: z.object({ ok: z.literal(true) }),
  },
} as const satisfies RouteTable;
