import type { diaryRoutes } from "@/shared/contract/diary";
import { markDealtWith, readAttention } from "../../workflows/attention";
import { readDiary, readDiaryDays } from "../../workflows/diary";
import { asList, type Handlers } from "../handler-types";

export const diaryHandlers: Handlers<typeof diaryRoutes> = {
  "GET /operator/diary": (runtime, { query }) => readDiary(runtime, query),
  "GET /operator/diary/days": (runtime, { query }) =>
    asList(readDiaryDays(runtime, query)),
  "GET /operator/attention": (runtime, { requester, query }) =>
    readAttention(runtime, requester, query),
  "POST /operator/attention/:id/dealt-with": (
    runtime,
    { requester, params, body },
  ) => markDealtWith(runtime, requester, params.id, body.concerns),
};
