import type { BookingRow } from "@/drizzle/schema";
import type { Booking, ParsedInput, ProviderChoice } from "@/shared/contract";
import { timeAfterDropOut } from "@/shared/scheduling";
import { isBeforeArrival, isOpen } from "@/shared/statuses";
import type { Person } from "../accounts/sessions";
import { readCrewMembers } from "../bookings/crew";
import { findBooking } from "../bookings/rows";
import { statusAt } from "../bookings/status";
import type { Tx } from "../db/tx";
import { assignJob } from "../dispatch/assign";
import { judgeProviders } from "../dispatch/judge-providers";
import { Failure, found } from "../failure";
import { lockLiveBooking, viewBooking } from "./booking-view";
import { presentCrewMember } from "./diary";
import { replaceBooking } from "./end-booking";
import type { Runtime } from "./runtime";

/* What an operator does about who takes a booking. */

type Assignment = ParsedInput<"POST /operator/bookings/:id/assign">["body"];

export async function listProviderChoices(
  { db, clock }: Runtime,
  id: string,
): Promise<ProviderChoice[]> {
  const now = clock.now();
  const booking = found(await findBooking(db, id));
  if (!isOpen(statusAt(booking, now))) return [];
  const judged = await judgeProviders(db, booking, now);
  const crew = await readCrewMembers(
    db,
    judged.map(({ providerId }) => providerId),
    now,
  );
  return judged.flatMap(({ reason, ...judgement }) => {
    const member = crew.find(
      ({ profile }) => profile.userId === judgement.providerId,
    );
    if (!member) return [];
    return {
      ...judgement,
      ...presentCrewMember(member),
      unfit: reason,
      current: judgement.providerId === booking.providerId,
    };
  });
}

const takeFromProvider = (tx: Tx, job: BookingRow, operator: Person) =>
  replaceBooking(tx, job, {
    by: operator,
    cause: "reassigned",
    scheduledFor: timeAfterDropOut(job.scheduledFor, tx.now()),
  });

/** Gives the id of the booking that the provider then has. */
async function assign(
  tx: Tx,
  operator: Person,
  id: string,
  { providerId, previousProviderId }: Assignment,
): Promise<string> {
  const live = await lockLiveBooking(tx, operator, id);
  const status = statusAt(live, tx.now());
  if (live.providerId === providerId && isOpen(status)) return live.id;
  if (!isBeforeArrival(status)) throw new Failure("invalid_transition");
  if (tx.now() < live.offersOpenAt)
    throw new Failure(
      "too_early",
      "A booking can be assigned from 24 hours before its time.",
    );
  if (live.needsFreshHold)
    throw new Failure(
      "unavailable",
      "The hold on the customer's card must be renewed first. Try again.",
    );

  const sawItsProvider =
    previousProviderId === undefined
      ? live.id === id
      : previousProviderId === live.providerId;
  if (live.providerId && !sawItsProvider) throw new Failure("edit_conflict");
  const vacant = live.providerId
    ? await takeFromProvider(tx, live, operator)
    : live;
  await assignJob(tx, vacant, providerId, operator);
  return vacant.id;
}

export function assignBooking(
  { transact }: Runtime,
  operator: Person,
  id: string,
  assignment: Assignment,
): Promise<Booking> {
  return transact(async (tx) => {
    const assignedId = await assign(tx, operator, id, assignment);
    return viewBooking(tx.db, operator, assignedId, tx.now());
  });
}

export function findSomeoneElse(
  { transact }: Runtime,
  operator: Person,
  id: string,
): Promise<Booking> {
  return transact(async (tx) => {
    let live = await lockLiveBooking(tx, operator, id);
    // If it has been replaced, the provider whom the operator saw is off the job already.
    if (live.id === id) {
      if (!live.providerId || !isBeforeArrival(live.status))
        throw new Failure("invalid_transition");
      live = await takeFromProvider(tx, live, operator);
    }
    return viewBooking(tx.db, operator, live.id, tx.now());
  });
}
