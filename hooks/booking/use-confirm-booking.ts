import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { api } from "@/lib/api";
import { failureCode, gotNoReply } from "@/lib/api/failure";
import {
  closeDraft,
  draftOf,
  editDraft,
  useDrafts,
} from "@/lib/booking/drafts";
import { lightHaptic } from "@/lib/device/haptics";
import { showToast } from "@/lib/device/toast";
import { t } from "@/lib/i18n";
import { storeBooking } from "@/lib/data/bookings";
import { refresh } from "@/lib/query/client";
import { queryKeys } from "@/lib/query/keys";
import type { Booking, RouteInput } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";
import { PRICES_KEY } from "./use-booking-price";
import { useOpenStatus } from "./use-open-status";

type Form = RouteInput<"POST /bookings">["body"];

export type Confirmation = {
  confirm: (form: Form) => void;
  sending: boolean;
  error: unknown;
  clearError: () => void;
  /** A booking from an earlier visit to this form, whose reply never arrived. */
  recovered?: Booking;
};

/**
 * One key serves every try until a booking exists, so trying again cannot book twice. A key left
 * from an earlier visit is looked up before it is used, so it cannot swallow a different booking.
 */
export function useConfirmBooking(serviceTypeId: string): Confirmation {
  const openStatus = useOpenStatus();
  const key = useDrafts(({ byService }) => byService[serviceTypeId]?.key);
  const visit = useRef({ sentKey: "", unanswered: false, open: true });
  const [recovered, setRecovered] = useState<Booking>();

  function settle(usedKey: string, booking: Booking): void {
    storeBooking(booking);
    const draft = draftOf(serviceTypeId);
    if (draft.key !== usedKey) return;
    if (visit.current.sentKey === usedKey) {
      closeDraft(booking);
      lightHaptic();
      if (visit.current.unanswered) showToast(t("booking.wentThrough"));
      if (visit.current.open) openStatus(booking.id);
      visit.current.open = false;
      return;
    }
    if (draft.editedSinceSent) editDraft(serviceTypeId, { key: undefined });
    else closeDraft(booking);
    if (isOpen(booking.status)) setRecovered(booking);
  }

  /** True if the key had made a booking. */
  async function lookUp(usedKey: string): Promise<boolean> {
    try {
      settle(
        usedKey,
        await api("GET /confirmations/:key", { params: { key: usedKey } }),
      );
      return true;
    } catch (error) {
      if (failureCode(error) === "not_found") return false;
      throw error;
    }
  }

  const mutation = useMutation({
    mutationFn: async (body: Form) => {
      if (!visit.current.open) return;
      const kept = draftOf(serviceTypeId).key;
      if (kept && kept !== visit.current.sentKey && (await lookUp(kept)))
        return;
      const usedKey = kept ?? randomUUID();
      visit.current.sentKey = usedKey;
      editDraft(serviceTypeId, { key: usedKey, editedSinceSent: false });
      settle(
        usedKey,
        await api("POST /bookings", {
          headers: { "idempotency-key": usedKey },
          body,
        }),
      );
    },
    onError: (error) => {
      if (gotNoReply(error)) visit.current.unanswered = true;
      else
        for (const stale of [
          PRICES_KEY,
          queryKeys.cards,
          queryKeys.installation,
        ])
          void refresh(stale);
    },
  });

  useQuery({
    queryKey: ["confirmation", key],
    queryFn: key && !mutation.isPending ? () => lookUp(key) : skipToken,
    refetchInterval: gotNoReply(mutation.error) && 5 * SECOND,
    gcTime: 0,
  });

  useEffect(() => {
    const current = visit.current;
    current.open = true;
    return () => void (current.open = false);
  }, []);

  return {
    confirm: mutation.mutate,
    sending: mutation.isPending,
    error: mutation.error,
    clearError: () => void (mutation.isError && mutation.reset()),
    recovered,
  };
}
