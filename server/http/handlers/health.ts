import type { healthRoutes } from "@/shared/contract/health";
import type { Handlers } from "../handler-types";

export const healthHandlers: Handlers<typeof healthRoutes> = {
  "GET /health": ({ checkHealth }) => checkHealth().then(() => ({ ok: true })),
};
