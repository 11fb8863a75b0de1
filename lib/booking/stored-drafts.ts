import type { ConfirmState } from "./confirm-state";
import type { When } from "./when";

export type BookingDraft = {
  when: When;
  note: string;
  /** "cash" or a saved card's id. Left out, it is the way the customer last paid. */
  payWith?: string;
  couponText: string;
  couponApplied: boolean;
};

/** Drafts and their Confirms, each by service type. */
export type StoredDrafts = {
  byService: Record<string, BookingDraft | undefined>;
  confirms: Record<string, ConfirmState>;
  lastPaidWith?: string;
};

type FirstDraft = BookingDraft & { key?: string; editedSinceSent?: boolean };

/** Release 0.1.0 kept the key of an unanswered Confirm inside its draft. Its address is left for `restoreChosenAddress`. */
export function upgradeDrafts(stored: unknown): StoredDrafts {
  const first = stored as { byService?: Record<string, FirstDraft> };
  const upgraded: StoredDrafts = { ...first, byService: {}, confirms: {} };
  for (const [serviceTypeId, kept] of Object.entries(first.byService ?? {})) {
    const { key, editedSinceSent = false, ...draft } = kept;
    upgraded.byService[serviceTypeId] = draft;
    if (key)
      upgraded.confirms[serviceTypeId] = {
        phase: "unanswered",
        key,
        sentAt: 0,
        repeated: false,
        edited: editedSinceSent,
      };
  }
  return upgraded;
}
