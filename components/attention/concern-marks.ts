import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import type { AttentionItem } from "@/shared/contract";
import type { Concern } from "@/shared/vocabulary";

/** Red where a customer is waiting, or is about to be. */
export const CONCERN_MARKS: Record<Concern, { icon: IconName; tone: Tone }> = {
  late: { icon: "clock-alert-outline", tone: "bad" },
  no_provider: { icon: "account-search-outline", tone: "bad" },
  provider_held_up: { icon: "account-clock-outline", tone: "bad" },
  provider_absent: { icon: "cellphone-off", tone: "bad" },
  dropped: { icon: "account-remove-outline", tone: "caution" },
  overrunning: { icon: "timer-sand", tone: "caution" },
  unreserved: { icon: "calendar-alert", tone: "caution" },
  expired: { icon: "calendar-remove-outline", tone: "caution" },
  unpaid: { icon: "cash-remove", tone: "caution" },
  low_rating: { icon: "star-off-outline", tone: "caution" },
};

export const mainConcern = ({ concerns }: AttentionItem): Concern =>
  concerns[0] ?? "no_provider";
