import * as z from "zod";
import type { FailureBody } from "../failures";
import { LIMITS } from "../limits";
import type { Resource } from "../resources";
import type { BookingStatus } from "../statuses";
import type {
  CancelCause,
  OfferOutcome,
  ReplacementCause,
} from "../vocabulary";
import type { ChatMessage } from "./chat";
import { idField, requiredText } from "./fields";
import { pingSchema, type Offer } from "./providers";

export const clientEventSchema = z.discriminatedUnion("type", [
  pingSchema.extend({ type: z.literal("location.ping"), bookingId: idField }),
  z.object({
    type: z.literal("chat.send"),
    bookingId: idField,
    text: requiredText(LIMITS.messageLength),
    clientId: requiredText(100)
      .nullish()
      .describe(
        "Sending it again stores nothing new, and echoes the stored message.",
      ),
  }),
  z.object({ type: z.literal("heartbeat") }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export type ServerEvent =
  /** To both sides and to operators. Also sent, with the status unchanged, when a booking becomes late or its payment settles. */
  | {
      type: "booking.status";
      bookingId: string;
      status: BookingStatus;
      late?: boolean;
      cancelCause?: CancelCause;
      replacementCause?: ReplacementCause;
      replacedById?: string;
    }
  | ({ type: "offer.made" } & Offer)
  | { type: "offer.ended"; bookingId: string; outcome: OfferOutcome }
  | {
      type: "location.ping";
      bookingId: string;
      providerId: string;
      lat: number;
      lng: number;
      at: string;
    }
  | ({ type: "chat.message" } & ChatMessage)
  /** What the client holds of these is out of date. */
  | { type: "changed"; resources: Resource[] }
  /** Events may have been missed, or the demo's clock has jumped. */
  | { type: "refetch" }
  /** The answer to a client's heartbeat, which finds a dead connection where protocol pings are hidden. */
  | { type: "heartbeat"; now: string }
  | ({ type: "error"; bookingId?: string; clientId?: string } & FailureBody);
