/** Why a provider is not offered a booking, or has no room for it. */
export const UNFIT_REASONS = [
  "not_approved",
  "service_not_offered",
  /** They dropped this job, or it was taken from them. */
  "excluded",
  "declined",
  "out_of_range",
  /** It falls outside their or the firm's hours, or on a day off. */
  "off_duty",
  /** It clashes with a job that they have accepted. */
  "busy",
  /** Their time is held for another booking. */
  "reserved",
  "offline",
  /** Online, but their phone has sent no position for five minutes. */
  "silent",
  /** They are answering another offer. */
  "holds_offer",
  /** They left its offer unanswered, and will be asked again. */
  "missed",
  /** They have under 30 working minutes in which to answer its offer. */
  "no_time_to_answer",
  /** They have not been online for 14 days. */
  "absent",
] as const;
export type UnfitReason = (typeof UNFIT_REASONS)[number];
