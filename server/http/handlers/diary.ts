import type { diaryRoutes } from "@/shared/contract/diary";
import type { Handlers } from "../handler-types";

export const diaryHandlers: Handlers<typeof diaryRoutes> = {};
