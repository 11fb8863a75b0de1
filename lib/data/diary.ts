import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { api } from "@/lib/api";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite } from "@/lib/writes";
import type { AttentionItem, Diary, DiaryDay } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import type { Concern } from "@/shared/vocabulary";

/** Serves only until the firm has a booking or a provider to tell its own. */
const deviceTimeZone = () => getCalendars()[0]?.timeZone ?? undefined;

/** The firm's today, without a date. The last day stays in view while the next one loads. */
export function useDiary(date: string | undefined): UseQueryResult<Diary> {
  return useQuery({
    queryKey: ["diary", "day", date],
    queryFn: () =>
      api("GET /operator/diary", {
        query: { date, timeZone: deviceTimeZone() },
      }),
    placeholderData: keepPreviousData,
    // Events bring whatever people do. A phone falling silent, and midnight, send none.
    refetchInterval: MINUTE,
  });
}

export function useDiaryDays(
  from: string,
  days: number,
): UseQueryResult<DiaryDay[]> {
  return useQuery({
    queryKey: ["diary", "days", from, days],
    queryFn: async () => {
      const query = { from, days, timeZone: deviceTimeZone() };
      return (await api("GET /operator/diary/days", { query })).items;
    },
  });
}

const attentionQuery = pagesQuery(["diary", "attention"], (cursor) =>
  api("GET /operator/attention", { query: { cursor } }),
);

export const useAttention = (): Pages<AttentionItem> =>
  usePages(attentionQuery);

export const markDealtWith = defineWrite({
  send: ({ id, concerns }: { id: string; concerns: Concern[] }, client) =>
    client("POST /operator/attention/:id/dealt-with", {
      params: { id },
      body: { concerns },
    }),
  changes: ["diary", "bookings"],
});
