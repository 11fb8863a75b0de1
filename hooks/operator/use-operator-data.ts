import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { refresh } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { RouteReply, ServiceType } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";

export type ListedProvider =
  RouteReply<"GET /operator/providers">["items"][number];

/** No event tells an operator of other people's changes, so the screen in view asks again. */
export const OPERATOR_POLL = 5 * SECOND;

export const operatorKeys = {
  open: [...queryKeys.bookingLists, "operator-open"],
  unpaid: [...queryKeys.bookingLists, "operator-unpaid"],
  services: ["operator", "services"],
  providers: ["operator", "providers"],
  coupons: ["operator", "coupons"],
  settings: ["operator", "settings"],
} as const;

/** Those switched off too. */
export function useAllServices(): UseQueryResult<ServiceType[]> {
  return useQuery({
    queryKey: operatorKeys.services,
    queryFn: async () => (await api("GET /operator/service-types")).items,
  });
}

export function useListedProviders(): Pages<ListedProvider> {
  return usePages(
    pagesQuery(operatorKeys.providers, (cursor) =>
      api("GET /operator/providers", { query: { cursor } }),
    ),
  );
}

export function useFirmSettings(): UseQueryResult<
  RouteReply<"GET /operator/settings">
> {
  return useQuery({
    queryKey: operatorKeys.settings,
    queryFn: () => api("GET /operator/settings"),
  });
}

/** A service's currency is the installation's too. */
export const refreshServices = (): Promise<unknown> =>
  Promise.all([operatorKeys.services, queryKeys.installation].map(refresh));

/** What still stands between the firm and its first job. Undefined until that is known. */
export function useSetupStep(): "services" | "provider" | "done" | undefined {
  const { data: services } = useAllServices();
  const { items: providers, hasMore } = useListedProviders();
  if (!services) return undefined;
  if (!services.some(({ active }) => active)) return "services";
  if (!providers) return undefined;
  return hasMore || providers.some(({ approved }) => approved)
    ? "done"
    : "provider";
}
