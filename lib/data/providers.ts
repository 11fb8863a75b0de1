import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite } from "@/lib/writes";
import type { NamedProvider, RouteInput, RouteReply } from "@/shared/contract";

const PROVIDER_CHANGES = ["providers", "diary", "bookings"] as const;

const providersQuery = pagesQuery(["providers", "list"], (cursor) =>
  api("GET /operator/providers", { query: { cursor, limit: 200 } }),
);

export const useProviders = (): Pages<NamedProvider> =>
  usePages(providersQuery);

export function useProvider(userId: string): UseQueryResult<NamedProvider> {
  return useQuery({
    queryKey: ["providers", "one", userId],
    queryFn: () =>
      api("GET /operator/providers/:userId", { params: { userId } }),
  });
}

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
  changes: PROVIDER_CHANGES,
});

export const editProvider = defineWrite({
  send: (request: RouteInput<"PATCH /operator/providers/:userId">, client) =>
    client("PATCH /operator/providers/:userId", request),
  changes: PROVIDER_CHANGES,
});

export const giveTodayOff = defineWrite({
  send: async (userId: string, client) =>
    (
      await client("POST /operator/providers/:userId/off-today", {
        params: { userId },
      })
    ).items,
  changes: PROVIDER_CHANGES,
});
