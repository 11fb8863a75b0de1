import type { Notice } from "@/shared/contract";
import { optionalIso, toIso } from "@/shared/durations";
import { listNotices, type NoticeDetails } from "../notices/notices";
import { offsetsOf } from "./booking-view";
import type { Runtime } from "./runtime";

/** It names nobody and no place, since its reader may no longer be entitled to either. */
function presentNotice(
  { notice, booking, service }: NoticeDetails,
  now: number,
): Notice {
  const plain = {
    id: notice.id,
    kind: notice.kind,
    at: toIso(notice.at),
    concern: notice.concern ?? undefined,
  };
  if (!booking || !service) return plain;
  return {
    ...plain,
    bookingId: booking.id,
    booking: {
      reference: String(booking.reference),
      serviceTypeId: booking.serviceTypeId,
      service,
      scheduledFor: optionalIso(booking.scheduledFor) ?? null,
      createdAt: toIso(booking.createdAt),
      expectedAt: optionalIso(booking.expectedAt),
      timeZone: booking.timeZone,
      offsets: offsetsOf(booking, now),
      cancelCause: booking.cancelCause ?? undefined,
      cancelReason: booking.cancelReason ?? undefined,
      replacementCause: booking.replacementCause ?? undefined,
    },
  };
}

export async function readNotices(
  { db, clock }: Runtime,
  userId: string,
): Promise<Notice[]> {
  return (await listNotices(db, userId)).map((details) =>
    presentNotice(details, clock.now()),
  );
}
