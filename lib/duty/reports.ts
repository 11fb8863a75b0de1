import { findPosition } from "@/lib/device/location";
import type { Fix } from "@/lib/device/types";
import { onSessionEnd } from "@/lib/session/personal-data";
import { placeOfDevice } from "@/lib/stores/last-country";
import {
  greatCircleKm,
  PING_INTERVAL,
  PRESENCE_INTERVAL,
} from "@/shared/distance";
import { SECOND } from "@/shared/durations";
import {
  currentDuty,
  needsPresence,
  useDutyStore,
  type ReportTrouble,
} from "./duty-store";
import { renewPresence } from "./presence";
import { sendPing } from "./trip-pings";

const RETRY_INTERVAL = 10 * SECOND;
/** Timers and fixes come a little early or late, and one that is early must not be skipped. */
const EARLY_SHARE = 0.95;
const FAILURES_TO_TELL = 2;
const SAME_COUNTRY_KM = 1;

/** On the phone's own clock, because the monotonic one stands still while it sleeps between fixes. */
const triedAt = { presence: 0, ping: 0 };
let latest: { fix: Fix; arrivedAt: number } | undefined;
let failures = 0;
let presenceUnderWay = false;
let countryKnownAt: Fix | undefined;

/** True once per interval, whoever asks. */
function claim(kind: keyof typeof triedAt, interval: number): boolean {
  if (Math.abs(Date.now() - triedAt[kind]) < interval * EARLY_SHARE)
    return false;
  triedAt[kind] = Date.now();
  return true;
}

export function makeReportsDue(): void {
  triedAt.presence = triedAt.ping = 0;
}

function noteOutcome(trouble?: ReportTrouble): void {
  failures = trouble ? failures + 1 : 0;
  useDutyStore.setState({
    trouble: failures >= FAILURES_TO_TELL ? trouble : undefined,
  });
}

async function locate(maxAgeMs: number): Promise<Fix | undefined> {
  const fix =
    latest && Math.abs(Date.now() - latest.arrivedAt) <= maxAgeMs
      ? latest.fix
      : await findPosition(maxAgeMs);
  if (fix) useDutyStore.setState({ here: { lat: fix.lat, lng: fix.lng } });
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
  if (!claim("presence", failures ? RETRY_INTERVAL : PRESENCE_INTERVAL)) return;
  presenceUnderWay = true;
  try {
    const fix = await locate(PRESENCE_INTERVAL / 2);
    if (fix) await renewPresence(fix);
    noteOutcome(fix ? undefined : "noPosition");
    if (fix) keepCountry(fix).catch(() => undefined);
  } catch {
    noteOutcome("unreachable");
  }
  presenceUnderWay = false;
}

async function reportTrip(): Promise<void> {
  if (!currentDuty().tripId || !claim("ping", PING_INTERVAL)) return;
  const fix = await locate(PING_INTERVAL / 2);
  // The provider may have arrived while the phone was looking.
  const { tripId } = currentDuty();
  // A lost ping is not sent again: the next one is newer.
  if (fix && tripId) await sendPing(tripId, fix).catch(() => undefined);
}

/** Sends whatever is due, so timers and the background task may call it as often as they like. */
export async function reportPosition(fix?: Fix): Promise<void> {
  if (fix) latest = { fix, arrivedAt: Date.now() };
  await Promise.all([reportPresence(), reportTrip()]);
}

onSessionEnd(() => {
  latest = countryKnownAt = undefined;
  failures = 0;
  makeReportsDue();
});
