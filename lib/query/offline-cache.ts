import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryKey } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { onSessionEnd, personalStorage } from "@/lib/session/personal-data";
import { useSessionStore } from "@/lib/stores/session";
import { queryClient } from "./client";
import { deserialize, FORMAT, serialize } from "./stored-queries";

/** These hold nothing personal, so they outlast a sign-out. */
const isPublicKey = ([name]: QueryKey): boolean =>
  name === "emergency" || name === "installation";

function cacheIn(storage: typeof personalStorage, holdsPublic: boolean) {
  return {
    queryClient,
    buster: FORMAT,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage,
      key: "queries",
      serialize,
      deserialize,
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

function forgetPersonalQueries(): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !isPublicKey(queryKey),
  });
  queryClient.getMutationCache().clear();
}

export async function restoreOfflineCache(): Promise<void> {
  onSessionEnd(forgetPersonalQueries);
  await Promise.allSettled(CACHES.map(persistQueryClientRestore));
}

export function keepOfflineCache(): () => void {
  const stops = CACHES.map(persistQueryClientSubscribe);
  return () => stops.forEach((stop) => stop());
}
