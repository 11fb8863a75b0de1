import type { RouteTable } from "./route";

export const operatorBookingRoutes = {} as const satisfies RouteTable;
