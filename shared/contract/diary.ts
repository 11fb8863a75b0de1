import type { RouteTable } from "./route";

export const diaryRoutes = {} as const satisfies RouteTable;
