import type { RouteTable } from "./route";

export const takingsRoutes = {} as const satisfies RouteTable;
