import type { RouteTable } from "./route";

export const slotRoutes = {} as const satisfies RouteTable;
