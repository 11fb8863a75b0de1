import type { noticeRoutes } from "@/shared/contract/notices";
import { dismissNotices } from "../../notices/notices";
import { readNotices } from "../../workflows/read-notices";
import { asList, type Handlers } from "../handler-types";

export const noticeHandlers: Handlers<typeof noticeRoutes> = {
  "GET /me/notices": (runtime, { caller }) =>
    asList(readNotices(runtime, caller.id)),
  "POST /me/notices/seen": ({ transact }, { caller, body }) =>
    transact((tx) => dismissNotices(tx, caller.id, body.ids)),
};
