import AsyncStorage from "@react-native-async-storage/async-storage";
import { SECOND } from "@/shared/durations";
import { createSyncedClock } from "./synced-clock";

const STORAGE_KEY = "clock-ahead";
const jumpListeners = new Set<() => void>();
let savedAhead = Infinity;

export const serverClock = createSyncedClock(
  { wall: () => Date.now(), monotonic: () => performance.now() },
  () => jumpListeners.forEach((listener) => listener()),
);

/** The server's time in milliseconds. Use it wherever `Date.now()` comes to mind. */
export const serverNow = (): number => serverClock.now();

const serverAhead = (): number => serverNow() - Date.now();

/** Called when the server's time turns out to be seconds or more from what we thought. */
export function onClockJump(listener: () => void): () => void {
  jumpListeners.add(listener);
  return () => jumpListeners.delete(listener);
}

export function saveServerClock(): void {
  if (Math.abs(serverAhead() - savedAhead) < SECOND) return;
  savedAhead = serverAhead();
  AsyncStorage.setItem(STORAGE_KEY, String(savedAhead)).catch(console.warn);
}

export function noteServerTime(serverTime: number, sentAt: number): void {
  serverClock.noteReply(serverTime, sentAt);
  saveServerClock();
}

export async function restoreServerClock(): Promise<void> {
  serverClock.restore(Number(await AsyncStorage.getItem(STORAGE_KEY)) || 0);
}
