import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { Refusal, type CallApi } from "@/server/demo/api-client";
import type { Booking, RouteInput } from "@/shared/contract";
import { MINUTE, toIso } from "@/shared/durations";
import { nextStep, type BookingStatus } from "@/shared/statuses";
import { ADDRESS, type Cast } from "./cast";

export type Confirm = {
  customer: CallApi;
  request: RouteInput<"POST /bookings">;
  /** Set once the server has answered. */
  bookingId?: string;
};

/** What clients sent in one round, and every status that a reply told them of. */
export type Journal = {
  confirms: Confirm[];
  acknowledged: { id: string; status: BookingStatus }[];
};

const IDLE_PAUSE = 60;

const oneIn = (odds: number) => Math.random() * odds < 1;

function note(journal: Journal, booking: Booking): Booking {
  journal.acknowledged.push({ id: booking.id, status: booking.status });
  return booking;
}

/** A full account, or a race lost to another client, is part of the load. Anything else is not. */
export function ignoreExpectedRefusal(error: unknown): void {
  const expected = ["too_many_bookings", "offer_gone", "invalid_transition"];
  if (!(error instanceof Refusal && expected.includes(error.body.code)))
    throw error;
}

export async function actAsCustomer(
  customer: CallApi,
  { services }: Cast,
  journal: Journal,
): Promise<void> {
  const kind = oneIn(2) ? "now" : "scheduled";
  const scheduledFor = kind === "now" ? null : toIso(Date.now() + 90 * MINUTE);
  const confirm: Confirm = {
    customer,
    request: {
      headers: { "idempotency-key": randomUUID() },
      body: {
        serviceTypeId: services[kind],
        address: ADDRESS,
        scheduledFor,
        paymentMethod: oneIn(2) ? "card" : "cash",
      },
    },
  };
  journal.confirms.push(confirm);
  const { id } = note(
    journal,
    await customer("POST /bookings", confirm.request),
  );
  confirm.bookingId = id;

  const params = { id };
  if (oneIn(3))
    note(journal, await customer("POST /bookings/:id/cancel", { params }));
  else if (oneIn(4))
    note(
      journal,
      await customer("POST /bookings/:id/reschedule", {
        params,
        body: { scheduledFor },
      }),
    );
}

/** Finishes the job in hand, or answers an offer. */
export async function actAsProvider(
  { call, reliable }: Cast["providers"][number],
  journal: Journal,
): Promise<void> {
  let [job] = (await call("GET /bookings", { query: { scope: "upcoming" } }))
    .items;
  if (!job) {
    const [offer] = (await call("GET /provider/offers")).items;
    if (!offer) return sleep(IDLE_PAUSE);
    const params = { id: offer.bookingId };
    if (!reliable && oneIn(6))
      return call("POST /bookings/:id/decline", { params });
    job = note(journal, await call("POST /bookings/:id/accept", { params }));
    if (!reliable && oneIn(6))
      job = note(
        journal,
        await call("POST /bookings/:id/cancel", {
          params,
          body: { reason: "Cannot come" },
        }),
      );
  }
  for (let status; (status = nextStep(job.status));) {
    const step = {
      params: { id: job.id },
      body: { status, cashReceived: true },
    };
    job = note(journal, await call("POST /bookings/:id/progress", step));
  }
}
