import type { Booking } from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { fulfils, type BookingRequest } from "./booking-request";

/** For this long the server may still be at work on a request, waiting for the card gateway. */
export const IN_FLIGHT_FOR = 12 * SECOND;

/** Every try shares the key until a booking is found, so trying again cannot book twice. */
type Tries = {
  key: string;
  /** The latest one sent. Unknown for a try that release 0.1.0 made. */
  request?: BookingRequest;
  sentAt: number;
  /** An earlier try with this key got no reply. */
  repeated: boolean;
  /** The form has changed since the latest try. */
  edited: boolean;
};

/** `notBooked`: the server has nothing under the key, though a delayed request could still arrive. */
export type Doubt = "unanswered" | "notBooked";

/** `recovered`: found by its key. `editsLost`: an earlier try made it, without the later changes. */
export type Outcome = "answered" | "recovered" | "editsLost";

export type ConfirmState =
  | { phase: "idle" }
  | ({ phase: "sending" | Doubt } & Tries)
  | { phase: "booked"; bookingId: string; reference: string; outcome: Outcome };

export type ConfirmEvent =
  | { type: "sent"; freshKey: string; request: BookingRequest; at: number }
  | { type: "answered" | "found"; key: string; booking: Booking }
  | { type: "notFound"; key: string; askedAt: number }
  | { type: "refused" | "noReply" | "edited" | "dismissed" };

export const IDLE: ConfirmState = { phase: "idle" };

export const doubtOf = ({ phase }: ConfirmState): Doubt | undefined =>
  phase === "unanswered" || phase === "notBooked" ? phase : undefined;

function outcomeOf(
  { request, repeated, edited }: Tries,
  { type, booking }: { type: "answered" | "found"; booking: Booking },
): Outcome {
  if (edited || (repeated && request && !fulfils(booking, request)))
    return "editsLost";
  return type === "answered" ? "answered" : "recovered";
}

/** One form's Confirm. An event that does not apply, such as a second tap, gives the same state back. */
export function reduceConfirm(
  state: ConfirmState,
  event: ConfirmEvent,
): ConfirmState {
  if (state.phase === "booked")
    return event.type === "dismissed" ? IDLE : state;

  if (event.type === "sent")
    return state.phase === "sending"
      ? state
      : {
          phase: "sending",
          key: state.phase === "idle" ? event.freshKey : state.key,
          request: event.request,
          sentAt: event.at,
          repeated: state.phase !== "idle",
          edited: false,
        };

  if (state.phase === "idle") return state;
  if ("key" in event && event.key !== state.key) return state;

  switch (event.type) {
    case "answered":
    case "found":
      return {
        phase: "booked",
        bookingId: event.booking.id,
        reference: event.booking.reference,
        outcome: outcomeOf(state, event),
      };
    case "refused":
      if (state.phase !== "sending") return state;
      // The server looks for the key before it judges a request, so no earlier try has landed either.
      return state.repeated ? { ...state, phase: "notBooked" } : IDLE;
    case "noReply":
      return state.phase === "sending"
        ? { ...state, phase: "unanswered" }
        : state;
    case "notFound":
      return state.phase === "unanswered" &&
        event.askedAt - state.sentAt >= IN_FLIGHT_FOR
        ? { ...state, phase: "notBooked" }
        : state;
    case "edited":
      return state.edited ? state : { ...state, edited: true };
    case "dismissed":
      return state.phase === "notBooked" ? IDLE : state;
  }
}
