import type { takingsRoutes } from "@/shared/contract/takings";
import { readFirmTakings, readOwnTakings } from "../../takings/totals";
import { exportTakings } from "../../workflows/export-takings";
import type { Handlers } from "../handler-types";

export const takingsHandlers: Handlers<typeof takingsRoutes> = {
  "GET /operator/takings": ({ db }, { query }) => readFirmTakings(db, query),
  "GET /operator/takings.csv": async (runtime, { requester, query }) => ({
    name: "takings.csv",
    ...(await exportTakings(runtime, requester, query)),
  }),
  "GET /provider/takings": ({ db }, { requester, query }) =>
    readOwnTakings(db, requester.id, query),
};
