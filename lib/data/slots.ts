import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import {
  readAvailability,
  type Availability,
} from "@/lib/booking/availability";
import type { Point } from "@/shared/distance";
import { MINUTE } from "@/shared/durations";

export type SlotSubject = {
  serviceTypeId: string;
  address?: Point;
  /** The booking being moved, whose own time is no obstacle. */
  bookingId?: string;
};

/** Never another pin's, not even while loading: a time must not be read in the wrong zone. */
export function useAvailability({
  serviceTypeId,
  address,
  bookingId,
}: SlotSubject): UseQueryResult<Availability> {
  const query = address && {
    serviceTypeId,
    lat: address.lat,
    lng: address.lng,
    bookingId,
  };
  return useQuery({
    queryKey: ["slots", query],
    queryFn: query
      ? ({ signal }) => api("GET /slots", { query, signal })
      : skipToken,
    select: readAvailability,
    refetchInterval: MINUTE,
    gcTime: 0,
  });
}
