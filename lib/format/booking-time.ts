import type { Booking } from "@/shared/contract";

/** The instant by which a booking is listed: its scheduled time, or when it was asked for. */
export const bookingTime = ({
  scheduledFor,
  createdAt,
}: Pick<Booking, "scheduledFor" | "createdAt">): number =>
  Date.parse(scheduledFor ?? createdAt);
