import type { takingsRoutes } from "@/shared/contract/takings";
import type { Handlers } from "../handler-types";

export const takingsHandlers: Handlers<typeof takingsRoutes> = {};
