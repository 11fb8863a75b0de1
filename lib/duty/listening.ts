import { AppState } from "react-native";
import { checkNotices } from "@/lib/data/notices";
import { fetchOffers } from "@/lib/data/offers";
import { socketHeardAt } from "@/lib/socket";
import { SECOND } from "@/shared/durations";
import { currentDuty, isOnDuty } from "./duty-store";
import { takeTurn } from "./pace";

/** Leaves at least 45 of an offer's 60 seconds. */
export const LISTEN_INTERVAL = 15 * SECOND;
/** Fixes come unevenly. After one that is passed over, the next may be a whole interval away, and 40 s must be left. */
export const SHORTEST_LISTEN_GAP = 5 * SECOND;
/** A live socket answers a heartbeat more often than this. */
const SOCKET_QUIET_AFTER = 25 * SECOND;

/** Fetches over HTTP what the socket may not be bringing, unless it did so within `gap`. */
export async function listenOverHttp(gap = LISTEN_INTERVAL): Promise<void> {
  const duty = currentDuty();
  const quiet = Math.abs(Date.now() - socketHeardAt()) > SOCKET_QUIET_AFTER;
  // In a pocket a dead socket can seem open, and finding that out takes too much of an offer's minute.
  const inDoubt = quiet || AppState.currentState !== "active";
  if (!isOnDuty(duty) || !inDoubt || !takeTurn("listen", gap)) return;
  await Promise.allSettled([
    duty.online && fetchOffers(),
    quiet && checkNotices(),
  ]);
}
