import { create, type StoreApi, type UseBoundStore } from "zustand";
import {
  createJSONStorage,
  persist,
  type PersistOptions,
} from "zustand/middleware";
import { onSessionEnd, personalStorage } from "./personal-data";

type PersonalStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the device, and from then on empties the store at each sign-out. A second call does nothing more. */
  start: () => Promise<void>;
};

/** A store that is kept on the device until sign-out. It touches nothing until it is started. */
export function createPersonalStore<State extends object>(
  name: string,
  empty: State,
  options?: Pick<PersistOptions<State>, "version" | "migrate" | "partialize">,
): PersonalStore<State> {
  const store = create<State>()(
    persist(() => empty, {
      ...options,
      name,
      storage: createJSONStorage(() => personalStorage),
      skipHydration: true,
    }),
  );
  let started: Promise<void> | undefined;

  async function start(): Promise<void> {
    onSessionEnd(() => store.setState(empty, true));
    await store.persist.rehydrate();
  }

  return Object.assign(store, { start: () => (started ??= start()) });
}
