import { playRing, stopRing } from "./ring-player";

const reasons = new Set<string>();

/** Rings for as long as there is any reason to, so that the end of a test cannot silence an offer. */
export function setRinging(reason: "offer" | "test", ringing: boolean): void {
  if (ringing) reasons.add(reason);
  else reasons.delete(reason);
  if (reasons.size > 0) playRing();
  else stopRing();
}
