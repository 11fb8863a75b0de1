import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { failureCode } from "@/lib/api/failure";
import { serverNow } from "@/lib/clock/server-clock";
import { lightHaptic } from "@/lib/device/haptics";
import { showToast } from "@/lib/device/toast";
import { noteOfferDistance } from "@/lib/duty/leave-by";
import { expectOpenOffers, noteOfferEnded } from "@/lib/duty/offer-store";
import { formatsFor } from "@/lib/format";
import { t } from "@/lib/i18n";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import { markFailureShown } from "@/lib/writes/unshown-failures";
import type { Booking, Offer } from "@/shared/contract";
import { fetchBooking, rememberBooking } from "./bookings";

/** Screens read the offer store, which this fills, as the socket and presence replies do. */
export async function fetchOffers(signal?: AbortSignal): Promise<Offer[]> {
  const noteOpenOffers = expectOpenOffers();
  const { items } = await api("GET /provider/offers", { signal });
  noteOpenOffers(items);
  return items;
}

export const offersQuery = queryOptions({
  queryKey: ["offers", "open"],
  queryFn: ({ signal }) => fetchOffers(signal),
});

/** Jobs whose offer lapsed, and that the provider could still take. */
export const useMissedJobs = (): UseQueryResult<Offer[]> =>
  useQuery({
    queryKey: ["offers", "missed"],
    queryFn: async () => (await api("GET /provider/missed")).items,
  });

const takeJobBy = (
  route: "POST /bookings/:id/accept" | "POST /bookings/:id/claim",
) =>
  defineWrite({
    send: (offer: Offer, client) => {
      lightHaptic();
      noteOfferDistance(offer);
      return client(route, { params: { id: offer.bookingId } });
    },
    changes: ["bookings", "offers", "reservations"],
    // A provider can read a booking only once it is theirs.
    landed: ({ bookingId }) => fetchBooking(bookingId),
    onDone: (job) => {
      rememberBooking(job);
      noteOfferEnded(job.id, "accepted");
      if (!job.scheduledFor) return;
      const time = formatsFor().moment(job.scheduledFor, job, serverNow());
      showToast(t("provider.offer.added", { time }));
    },
  });

const acceptOffer = takeJobBy("POST /bookings/:id/accept");
const claimJob = takeJobBy("POST /bookings/:id/claim");

const declineOffer = defineWrite({
  send: ({ bookingId: id }: Offer, client) =>
    client("POST /bookings/:id/decline", { params: { id } }),
  changes: ["offers", "reservations"],
  landed: async ({ bookingId }) => {
    const open = await fetchOffers();
    return open.some((offer) => offer.bookingId === bookingId)
      ? false
      : undefined;
  },
  onDone: (_, { bookingId }) => noteOfferEnded(bookingId, "declined"),
});

/** The row that takes the offer's place says that it has gone. */
function explainIfGone(error: Error, { bookingId }: Offer): void {
  if (failureCode(error) !== "offer_gone") return;
  noteOfferEnded(bookingId, "missing");
  markFailureShown(error);
}

export const useAcceptOffer = (): WriteState<Offer, Booking> =>
  useWrite(acceptOffer, { onError: explainIfGone });

export const useDeclineOffer = (): WriteState<Offer, void> =>
  useWrite(declineOffer, { onError: explainIfGone });

export const useClaimJob = (): WriteState<Offer, Booking> => useWrite(claimJob);

const requestSampleJob = defineWrite({
  send: (when: "now" | "scheduled", client) =>
    client("POST /demo/sample-job", { body: { when } }),
  changes: [],
});

/** In the demo alone. */
export const useSampleJob = (): WriteState<"now" | "scheduled", unknown> =>
  useWrite(requestSampleJob);
