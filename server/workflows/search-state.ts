import type { BookingRow } from "@/drizzle/schema";
import type { SearchState } from "@/shared/contract";
import type { UnfitReason } from "@/shared/unfit";
import type { Judgement } from "../dispatch/judge-providers";

const IF_TRUE_OF_ALL: Record<UnfitReason, SearchState> = {
  not_approved: "nobody_offers",
  service_not_offered: "nobody_offers",
  out_of_range: "out_of_range",
  excluded: "all_declined",
  declined: "all_declined",
  off_duty: "all_off",
  offline: "all_off",
  absent: "all_off",
  no_time_to_answer: "all_off",
  silent: "all_silent",
  missed: "all_silent",
  busy: "all_busy",
  reserved: "all_busy",
  holds_offer: "all_busy",
};

/** Those who could never take it say nothing about those who could. The least telling come first. */
const RULED_OUT: UnfitReason[] = ["out_of_range", "excluded"];

/** Why a `requested` booking has no provider, summed up from each provider's own reason. */
export function searchStateOf(
  booking: BookingRow,
  judged: Judgement[],
  now: number,
): SearchState {
  const offersAreOpen = now >= booking.offersOpenAt;
  if (offersAreOpen && booking.needsFreshHold) return "awaiting_card";
  let reasons = judged.flatMap(({ reason }) => reason ?? []);
  if (reasons.length < judged.length)
    return offersAreOpen ? "asking" : "awaiting_offers";

  for (const ruledOut of RULED_OUT) {
    const others = reasons.filter((reason) => reason !== ruledOut);
    if (others.length > 0) reasons = others;
  }
  const [only = "nobody_offers", another] = new Set(
    reasons.map((reason) => IF_TRUE_OF_ALL[reason]),
  );
  return another ? "nobody_free" : only;
}
