import * as z from "zod";
import { CONCERNS, ROLES } from "../vocabulary";
import { bookingSchema } from "./bookings";
import { idField, instantField, listOf } from "./fields";
import type { RouteTable } from "./route";

export const NOTICE_KINDS = [
  // To a customer.
  "accepted",
  "provider_dropped",
  "provider_changed",
  "moved",
  "corrected",
  "reserved",
  "reservation_lost",
  "no_provider_yet",
  "late",
  "running_late",
  "cancelled",
  "payment_failed",
  "expired",
  "completed",
  // To a provider.
  "job_assigned",
  "job_cancelled",
  "job_moved",
  "job_taken_back",
  "job_corrected",
  "approved",
  "approval_withdrawn",
  "hours_changed",
  // To either.
  "message",
  "reward_earned",
  // To operators.
  "needs_attention",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = z
  .object({
    id: idField,
    kind: z.enum(NOTICE_KINDS),
    bookingId: idField.optional(),
    at: instantField,
    concern: z.enum(CONCERNS).optional().describe("With `needs_attention`."),
    booking: bookingSchema
      .pick({
        reference: true,
        serviceTypeId: true,
        service: true,
        scheduledFor: true,
        createdAt: true,
        expectedAt: true,
        timeZone: true,
        offsets: true,
        cancelCause: true,
        cancelReason: true,
        replacementCause: true,
      })
      .optional()
      .describe("Enough of the booking to word the notice."),
  })
  .meta({ id: "Notice" });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeRoutes = {
  "GET /me/notices": {
    summary: "News that is neither seen nor overtaken, newest first",
    access: ROLES,
    reply: listOf(noticeSchema),
  },
  "POST /me/notices/seen": {
    summary: "Dismiss notices",
    access: ROLES,
    body: z.object({ ids: z.array(idField).max(500) }),
  },
} as const satisfies RouteTable;
