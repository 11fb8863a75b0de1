import type { noticeRoutes } from "@/shared/contract/notices";
import { dismissNotices } from "../../notices/notices";
import { readNotices } from "../../workflows/read-notices";
import { asList, type Handlers } from "../handler-types";

export const noticeHandlers: Handlers<typeof noticeRoutes> = {
  "GET /me/notices": (runtime, { requester }) =>
    asList(readNotices(runtime, requester.id)),
  "POST /me/notices/seen": ({ transact }, { requester, body }) =>
    transact((tx) => dismissNotices(tx, requester.id, body.ids)),
};
