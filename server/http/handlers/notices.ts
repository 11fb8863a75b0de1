import type { noticeRoutes } from "@/shared/contract/notices";
import type { Handlers } from "../handler-types";

export const noticeHandlers: Handlers<typeof noticeRoutes> = {};
