import type { ClientEvent, ParsedInput } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Person } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import { readDetails } from "../bookings/details";
import { insertRating } from "../bookings/ratings";
import { storePing } from "../bookings/trip-positions";
import { findSentMessage, insertMessage } from "../chat/messages";
import { Failure, found } from "../failure";
import { addStars } from "../providers/profiles";
import { lockOwnBooking, presentBooking } from "./booking-view";
import type { Runtime } from "./runtime";

/* What passes between a job's customer and its provider. */

export async function relayPing(
  { db, clock, events }: Runtime,
  provider: Person,
  bookingId: string,
  { lat, lng, ageMs }: ParsedInput<"POST /bookings/:id/location">["body"],
): Promise<void> {
  if (provider.role !== "provider") throw new Failure("forbidden");
  const now = clock.now();
  const ping = {
    bookingId,
    providerId: provider.id,
    lat,
    lng,
    at: now - Math.round(ageMs ?? 0),
  };
  const { status, customerId, stored } = found(await storePing(db, ping, now));
  if (status !== "en_route") throw new Failure("invalid_transition");
  if (stored)
    events.publish([
      {
        kind: "event",
        userId: customerId,
        event: { type: "location.ping", ...ping, at: toIso(ping.at) },
      },
    ]);
}

export function sendChatMessage(
  { transact }: Runtime,
  sender: Person,
  { bookingId, text, clientId }: Extract<ClientEvent, { type: "chat.send" }>,
): Promise<void> {
  return transact(async (tx) => {
    if (sender.role === "operator") throw new Failure("forbidden");
    const { customerId, providerId } = await lockOwnBooking(
      tx,
      sender,
      bookingId,
    );
    const draft = {
      bookingId,
      senderId: sender.id,
      text,
      clientId: clientId ?? null,
    };

    const repeated = await findSentMessage(tx.db, draft);
    if (repeated)
      return tx.announce(sender.id, { type: "chat.message", ...repeated });

    const { chatOpen } = presentBooking(
      found(await readDetails(tx.db, bookingId)),
      sender,
      tx.now(),
    );
    if (!chatOpen || !providerId)
      throw new Failure("invalid_transition", "This chat is closed.");
    const message = await insertMessage(tx, draft);
    for (const userId of [customerId, providerId])
      tx.announce(userId, { type: "chat.message", ...message });
  });
}

export function rateJob(
  { transact }: Runtime,
  customer: Person,
  bookingId: string,
  { stars, comment }: ParsedInput<"POST /bookings/:id/rating">["body"],
): Promise<void> {
  return transact(async (tx) => {
    // So that a comment cannot outlive the deletion that it raced.
    await lockUser(tx, customer.id);
    const { status, providerId } = await lockOwnBooking(
      tx,
      customer,
      bookingId,
    );
    if (status !== "completed" || !providerId)
      throw new Failure("invalid_transition");
    await insertRating(tx, { bookingId, stars, comment: comment || null });
    await addStars(tx, providerId, stars);
  });
}
