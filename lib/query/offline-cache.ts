import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData, Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { onSessionEnd, personalStorage } from "@/lib/session/personal-data";
import { useSessionStore } from "@/lib/stores/session";
import { queryClient } from "./client";
import { isPublicKey } from "./keys";

/** Change it when a cached reply changes shape. */
const FORMAT = "1";
const PAGES_KEPT = 2;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? {
        pages: pages.slice(0, PAGES_KEPT),
        pageParams: pageParams.slice(0, PAGES_KEPT),
      }
    : data;
}

/** The last good data, even if a later refetch failed, marked for refetching and without phone numbers or positions. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    promise: undefined,
    state: {
      ...state,
      data: firstPages(state.data),
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify(
    { ...client, clientState: { queries, mutations: [] } },
    (key, value) =>
      key === "phone" || key === "lastPosition" ? undefined : value,
  );
}

function cacheIn(storage: typeof personalStorage, holdsPublic: boolean) {
  return {
    queryClient,
    buster: FORMAT,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage,
      key: "queries",
      serialize,
      throttleTime: 250,
    }),
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state, queryKey }: Query) =>
        meta?.keptOffline === true &&
        state.data !== undefined &&
        isPublicKey(queryKey) === holdsPublic,
    },
  };
}

const userId = () => useSessionStore.getState().user?.id;

/** By account, since two browser tabs share one storage. */
const accountStorage: typeof personalStorage = {
  getItem: (key) => personalStorage.getItem(`${key}.${userId()}`),
  removeItem: (key) => personalStorage.removeItem(`${key}.${userId()}`),
  setItem: async (key, value) => {
    // A throttled write can come due just after a sign-out.
    if (userId()) await personalStorage.setItem(`${key}.${userId()}`, value);
  },
};

const CACHES = [cacheIn(AsyncStorage, true), cacheIn(accountStorage, false)];

onSessionEnd(() => {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !isPublicKey(queryKey),
  });
  queryClient.getMutationCache().clear();
});

export async function restoreOfflineCache(): Promise<void> {
  await Promise.allSettled(CACHES.map(persistQueryClientRestore));
}

export function keepOfflineCache(): () => void {
  const stops = CACHES.map(persistQueryClientSubscribe);
  return () => stops.forEach((stop) => stop());
}
