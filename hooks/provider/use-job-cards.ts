import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { offerAlertId } from "@/lib/alerts/wording";
import { api } from "@/lib/api";
import { failureCode } from "@/lib/api/failure";
import { onClockJump, serverNow } from "@/lib/clock/server-clock";
import { lightHaptic } from "@/lib/device/haptics";
import { removeAlert } from "@/lib/device/notifications";
import { deliverLocally } from "@/lib/device/push-gateway";
import { showToast } from "@/lib/device/toast";
import {
  noteCardEnded,
  noteOpenOffers,
  sortJobCards,
  useJobCardStore,
} from "@/lib/duty/job-cards";
import { rememberJobDistance } from "@/lib/duty/leave-by";
import { formatsFor } from "@/lib/format";
import { t } from "@/lib/i18n";
import { refreshBooking, storeBooking, useBookings } from "@/lib/data/bookings";
import { queryKeys } from "@/lib/query/keys";
import type { Offer } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { useServerEvent } from "@/hooks/use-server-event";

export type CardAnswer = "accept" | "decline";

/** Keeps the cards in step with the server. Mount it once. */
export function useJobCardFeed(): void {
  useQuery({
    queryKey: queryKeys.offers,
    queryFn: async ({ signal }) => {
      const { items } = await api("GET /provider/offers", { signal });
      noteOpenOffers(items);
      for (const offer of items)
        deliverLocally({ type: "offer.made", ...offer });
      return items;
    },
  });
  useServerEvent("offer.ended", ({ bookingId, outcome }) =>
    noteCardEnded(bookingId, outcome),
  );
}

export function useJobCards(): ReturnType<typeof sortJobCards> {
  const seen = useJobCardStore((state) => state.seen);
  const { items: jobs } = useBookings("upcoming");
  const [now, setNow] = useState(serverNow);
  const { open, gone } = sortJobCards(seen, now);
  const showing = open.length + gone.length > 0;

  // Ticks only while there is a card, since this runs all day.
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = showing ? setInterval(tick, SECOND) : undefined;
    const stops = [onClockJump(tick), useJobCardStore.subscribe(tick)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [showing]);

  return {
    open,
    // An Accept whose reply was lost still won the job.
    gone: gone.filter(
      ({ offer }) => !jobs?.some(({ id }) => id === offer.bookingId),
    ),
  };
}

async function sendAnswer(offer: Offer, answer: CardAnswer): Promise<void> {
  const params = { id: offer.bookingId };
  if (answer === "decline") {
    await api("POST /bookings/:id/decline", { params });
    return noteCardEnded(params.id, "declined");
  }
  lightHaptic();
  rememberJobDistance(offer);
  storeBooking(await api("POST /bookings/:id/accept", { params }));
  noteCardEnded(params.id, "accepted");
  if (offer.scheduledFor) {
    const time = formatsFor().moment(offer.scheduledFor, offer, serverNow());
    showToast(t("provider.card.added", { time }));
  }
}

export function useCardAnswer(
  offer: Offer,
): UseMutationResult<void, Error, CardAnswer> {
  return useMutation({
    mutationFn: (answer: CardAnswer) => sendAnswer(offer, answer),
    onSuccess: () =>
      void removeAlert(offerAlertId(offer.bookingId)).catch(console.warn),
    onError: (error) => {
      if (failureCode(error) === "offer_gone")
        noteCardEnded(offer.bookingId, "missing");
      refreshBooking(offer.bookingId);
    },
  });
}
