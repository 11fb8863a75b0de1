import type { ClientEvent, ParsedInput } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import type { Person } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import { announceBooking } from "../bookings/announce";
import { isChatOpen } from "../bookings/contact";
import { readDetails } from "../bookings/details";
import { storeRating } from "../bookings/ratings";
import { storePing } from "../bookings/trip-positions";
import { findSentMessage, insertMessage, markRead } from "../chat/messages";
import { Failure, found } from "../failure";
import { addStars } from "../providers/profiles";
import { lockOwnBooking } from "./booking-view";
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
        to: { userId: customerId },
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

    const details = found(await readDetails(tx.db, bookingId));
    if (!isChatOpen(details, tx.now()) || !providerId)
      throw new Failure("invalid_transition", "This chat is closed.");
    const message = await insertMessage(tx, draft);
    tx.announceChange("operators", "messages");
    for (const userId of [customerId, providerId]) {
      tx.announce(userId, { type: "chat.message", ...message });
      if (userId === sender.id) continue;
      tx.notify({ userId, kind: "message", bookingId });
      tx.announceChange({ userId }, "bookings");
    }
  });
}

export function markChatRead(
  { transact }: Runtime,
  reader: Person,
  bookingId: string,
  upToId: string | undefined,
): Promise<void> {
  return transact(async (tx) => {
    await lockOwnBooking(tx, reader, bookingId);
    const userId = reader.id;
    if ((await markRead(tx, bookingId, userId, upToId)) === 0)
      tx.withdrawNotices({ bookingId, userId, kinds: ["message"] });
    tx.announceChange({ userId }, "bookings");
  });
}

export function rateJob(
  { transact }: Runtime,
  customer: Person,
  bookingId: string,
  { stars, comment }: ParsedInput<"POST /bookings/:id/rating">["body"],
): Promise<void> {
  return transact(async (tx) => {
    const booking = await lockOwnBooking(tx, customer, bookingId);
    // So that a comment cannot outlive the deletion that it raced.
    await lockUser(tx, customer.id);
    const { status, providerId } = booking;
    if (status !== "completed" || !providerId)
      throw new Failure("invalid_transition");
    const isNew = await storeRating(tx, customer, {
      bookingId,
      stars,
      comment: comment || null,
    });
    if (!isNew) return;
    await addStars(tx, providerId, stars);
    announceBooking(tx, booking);
    tx.announceChange({ userId: providerId }, "provider-profile");
  });
}
