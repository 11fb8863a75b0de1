/** Timers and fixes come a little early or late, and one that is early must not be skipped. */
const EARLY_SHARE = 0.95;

type Chore = "presence" | "ping" | "listen";

/** On the phone's own clock, because the monotonic one stands still while it sleeps between fixes. */
const triedAt = new Map<Chore, number>();

/** True once per interval, whoever asks. */
export function takeTurn(chore: Chore, interval: number): boolean {
  const since = Math.abs(Date.now() - (triedAt.get(chore) ?? 0));
  if (since < interval * EARLY_SHARE) return false;
  triedAt.set(chore, Date.now());
  return true;
}

export function makeReportsDue(): void {
  triedAt.delete("presence");
  triedAt.delete("ping");
}
