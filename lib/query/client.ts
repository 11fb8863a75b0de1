import {
  QueryClient,
  type Query,
  type QueryFilters,
  type QueryKey,
} from "@tanstack/react-query";
import { failureCode } from "@/lib/api/failure";
import type { Resource } from "@/shared/resources";

export const queryClient = new QueryClient({
  defaultOptions: {
    // Requests are never parked: without a connection they fail at once, and the screen says so.
    queries: {
      networkMode: "always",
      refetchOnWindowFocus: "always",
      retry: (failures, error) =>
        failures < 2 && failureCode(error) === "unavailable",
    },
    mutations: { networkMode: "always" },
  },
});

/** Spread into a query's options to keep its data for use offline. */
export const KEPT_OFFLINE = {
  meta: { keptOffline: true },
  gcTime: Infinity,
} as const;

/** Invalidating alone would join a first fetch that is still under way, whose reply may be from before the change. */
async function fetchAfresh(filters: QueryFilters): Promise<void> {
  // Invalidating restarts only what a screen shows.
  const unwatched = queryClient
    .getQueryCache()
    .findAll({ ...filters, type: "inactive", fetchStatus: "fetching" });
  await queryClient.cancelQueries(filters);
  for (const { options, queryKey } of unwatched)
    void queryClient.prefetchQuery({ ...options, queryKey, staleTime: 0 });
  await queryClient.invalidateQueries(filters);
}

/** Refetches the queries under a key, or all of them. */
export const refresh = (queryKey?: QueryKey): Promise<void> =>
  fetchAfresh({ queryKey });

export async function refreshResources(
  resources: readonly Resource[],
): Promise<void> {
  await Promise.all(resources.map((resource) => refresh([resource])));
}

/** Refetches all but what is marked `quietOnConnect`, and lets the fetches under way show their replies first. */
export async function refreshAfterFetches(): Promise<void> {
  const predicate = ({ meta }: Query) => !meta?.quietOnConnect;
  await queryClient.refetchQueries(
    { predicate, fetchStatus: "fetching" },
    { cancelRefetch: false },
  );
  await fetchAfresh({ predicate });
}
