import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/theme";
import type { NoticeKind } from "@/shared/contract";
import type { Step } from "./next-step";

type Presentation = [icon: IconName, tone: Tone, step: Step];

export const NOTICE_PRESENTATION: Record<NoticeKind, Presentation> = {
  accepted: ["account-check-outline", "brand", "booking"],
  provider_dropped: ["account-search-outline", "caution", "booking"],
  provider_changed: ["account-switch-outline", "info", "booking"],
  moved: ["calendar-edit", "info", "booking"],
  corrected: ["pencil-outline", "info", "booking"],
  reserved: ["calendar-check-outline", "good", "booking"],
  reservation_lost: ["calendar-alert", "caution", "otherTime"],
  no_provider_yet: ["clock-alert-outline", "caution", "otherTime"],
  late: ["clock-alert-outline", "caution", "booking"],
  running_late: ["clock-alert-outline", "caution", "booking"],
  cancelled: ["calendar-remove-outline", "bad", "bookAgain"],
  payment_failed: ["credit-card-off-outline", "bad", "bookAgain"],
  expired: ["timer-sand-complete", "bad", "bookAgain"],
  completed: ["star-outline", "good", "rate"],
  job_assigned: ["briefcase-plus-outline", "brand", "job"],
  job_cancelled: ["calendar-remove-outline", "bad", "agenda"],
  job_moved: ["calendar-edit", "caution", "agenda"],
  job_taken_back: ["briefcase-remove-outline", "bad", "agenda"],
  job_corrected: ["pencil-outline", "info", "job"],
  approved: ["check-decagram-outline", "good", "profile"],
  approval_withdrawn: ["account-cancel-outline", "bad", "profile"],
  hours_changed: ["calendar-clock-outline", "info", "hours"],
  message: ["message-text-outline", "info", "chat"],
  reward_earned: ["gift-outline", "good", "rewards"],
  needs_attention: ["alert-outline", "caution", "details"],
};

/** A booking's own screen says these by itself. */
export const TOLD_BY_BOOKING: readonly NoticeKind[] = [
  "accepted",
  "provider_dropped",
  "provider_changed",
  "moved",
  "reserved",
  "reservation_lost",
  "no_provider_yet",
  "late",
  "running_late",
  "cancelled",
  "payment_failed",
  "expired",
  "job_assigned",
  "job_cancelled",
  "job_moved",
  "job_taken_back",
  "needs_attention",
];

/** These stay until the chat is read or the job is rated, for which a booking's screen has its own buttons. */
export const SETTLED_ELSEWHERE: readonly NoticeKind[] = [
  "message",
  "completed",
];
