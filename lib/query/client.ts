import { QueryClient, type Query, type QueryKey } from "@tanstack/react-query";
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

/**
 * Refetches the queries under a key, or all of them. Invalidating alone would join a first fetch
 * that is still under way, whose reply may be from before the change.
 */
export async function refresh(queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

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
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
