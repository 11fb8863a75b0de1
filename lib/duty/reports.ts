import { findPosition } from "@/lib/device/location";
import type { Fix } from "@/lib/device/types";
import { placeOfDevice } from "@/lib/data/places";
import {
  greatCircleKm,
  PING_INTERVAL,
  PING_STALE_AFTER,
  PRESENCE_INTERVAL,
} from "@/shared/distance";
import { SECOND } from "@/shared/durations";
import {
  currentDuty,
  needsPresence,
  useDutyStore,
  type ReportKind,
  type ReportTrouble,
} from "./duty-store";
import { makeReportsDue, takeTurn } from "./pace";
import { renewPresence } from "./presence";
import { putOffSilenceAlert } from "./silence-alerts";
import { ageOf, sendPing } from "./trip-pings";

const RETRY_INTERVAL = 10 * SECOND;
const FAILURES_TO_TELL = 2;
const SAME_COUNTRY_KM = 1;

const failures = { presence: 0, ping: 0 };
let latest: { fix: Fix; arrivedAt: number } | undefined;
let presenceUnderWay = false;
let countryKnownAt: Fix | undefined;

function noteOutcome(kind: ReportKind, fault?: ReportTrouble): void {
  failures[kind] = fault ? failures[kind] + 1 : 0;
  const told = failures[kind] >= FAILURES_TO_TELL ? fault : undefined;
  useDutyStore.setState(({ trouble }) => ({
    trouble: { ...trouble, [kind]: told },
  }));
}

/** A receiver that has no position may report 0,0, which is none. */
export async function locate(maxAgeMs: number): Promise<Fix | undefined> {
  const fix =
    latest && Math.abs(Date.now() - latest.arrivedAt) <= maxAgeMs
      ? latest.fix
      : await findPosition(maxAgeMs);
  if (!fix || (fix.lat === 0 && fix.lng === 0)) return undefined;
  useDutyStore.setState({ here: { lat: fix.lat, lng: fix.lng } });
  return fix;
}

/** So that Emergency has the right numbers later, even with no connection or position. */
async function keepCountry(fix: Fix): Promise<void> {
  if (countryKnownAt && greatCircleKm(countryKnownAt, fix) < SAME_COUNTRY_KM)
    return;
  await placeOfDevice(fix);
  countryKnownAt = fix;
}

async function reportPresence(): Promise<void> {
  if (presenceUnderWay || !needsPresence(currentDuty())) return;
  const interval = failures.presence ? RETRY_INTERVAL : PRESENCE_INTERVAL;
  if (!takeTurn("presence", interval)) return;
  presenceUnderWay = true;
  try {
    const fix = await locate(PRESENCE_INTERVAL / 2);
    if (fix) await renewPresence(fix);
    noteOutcome("presence", fix ? undefined : "noPosition");
    if (fix) keepCountry(fix).catch(() => undefined);
  } catch {
    noteOutcome("presence", "unreachable");
  }
  presenceUnderWay = false;
}

async function reportTrip(): Promise<void> {
  if (!currentDuty().tripId || !takeTurn("ping", PING_INTERVAL)) return;
  const fix = await locate(PING_INTERVAL / 2);
  // The provider may have arrived while the phone was searching.
  const { tripId } = currentDuty();
  if (!tripId) return;
  try {
    if (fix) await sendPing(tripId, fix);
    const fresh = fix && ageOf(fix) <= PING_STALE_AFTER;
    noteOutcome("ping", fresh ? undefined : "noPosition");
    if (fresh) await putOffSilenceAlert("ping");
  } catch {
    // A lost ping is not sent again: the next one is newer.
    noteOutcome("ping", "unreachable");
  }
}

/** Sends whatever is due, so timers and the background task may call it as often as they like. */
export async function reportPosition(fix?: Fix): Promise<void> {
  if (fix) latest = { fix, arrivedAt: Date.now() };
  await Promise.all([reportPresence(), reportTrip()]);
}

export function forgetReports(): void {
  latest = countryKnownAt = undefined;
  failures.presence = failures.ping = 0;
  makeReportsDue();
}
