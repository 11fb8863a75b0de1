import AsyncStorage from "@react-native-async-storage/async-storage";

const PREFIX = "personal.";
const cleaners = new Set<() => unknown>();

/** AsyncStorage that is emptied on sign-out. Fits zustand's `createJSONStorage`. */
export const personalStorage = {
  getItem: (key: string): Promise<string | null> =>
    AsyncStorage.getItem(PREFIX + key),
  setItem: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(PREFIX + key, value),
  removeItem: (key: string): Promise<void> =>
    AsyncStorage.removeItem(PREFIX + key),
};

/** For what a feature keeps elsewhere: stores in memory, reminders, background tasks. */
export function onSessionEnd(cleaner: () => unknown): () => void {
  cleaners.add(cleaner);
  return () => cleaners.delete(cleaner);
}

export async function clearPersonalData(): Promise<void> {
  const cleaning = Array.from(cleaners, async (cleaner) => cleaner());
  await Promise.all(cleaning.map((done) => done.catch(console.warn)));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
