import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite } from "@/lib/writes";
import type { RouteReply } from "@/shared/contract";

export type ListedProvider =
  RouteReply<"GET /operator/providers">["items"][number];

const providersQuery = pagesQuery(["providers", "list"], (cursor) =>
  api("GET /operator/providers", { query: { cursor, limit: 200 } }),
);

export const useProviders = (): Pages<ListedProvider> =>
  usePages(providersQuery);

export function useStaffing(): UseQueryResult<
  RouteReply<"GET /operator/staffing">
> {
  return useQuery({
    queryKey: ["providers", "staffing"],
    queryFn: () => api("GET /operator/staffing"),
  });
}

export const setApproval = defineWrite({
  send: ({ userId, approved }: { userId: string; approved: boolean }, client) =>
    client("POST /operator/providers/:userId/approval", {
      params: { userId },
      body: { approved },
    }),
  changes: ["providers", "diary", "bookings"],
});
