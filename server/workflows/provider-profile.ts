import { isDeepStrictEqual } from "node:util";
import type { BookingRow, ProviderRow } from "@/drizzle/schema";
import type {
  ParsedInput,
  ProviderProfile,
  RouteReply,
} from "@/shared/contract";
import { MAX_DATES } from "@/shared/contract/hours";
import { dateAt } from "@/shared/wall-clock";
import type { Person } from "../accounts/sessions";
import { lockUser } from "../accounts/users";
import { lockJobsOfProvider } from "../bookings/rows";
import type { Tx } from "../db/tx";
import { presentPassedOn } from "../dispatch/affected-times";
import { sweepWaiting } from "../dispatch/due-work";
import { offsetsBetween, timeZoneAt } from "../geo/zones";
import { reencodePhoto, replacePhoto } from "../providers/photos";
import {
  baseOf,
  knownServiceTypeIds,
  presentProfile,
} from "../providers/profiles";
import { viewBooking } from "./booking-view";
import {
  announceProfile,
  changeProvider,
  type Changed,
} from "./change-provider";
import { offlineFrom } from "./provider-state";
import type { Runtime } from "./runtime";
import { refuseStaleEdit } from "./stale-edit";

type ProfileEdit = ParsedInput<"PATCH /provider/profile">["body"];

const dateIn = (timeZone: string, instant: number) =>
  dateAt(offsetsBetween(timeZone, instant, instant), instant);

const inOrder = (dates: string[]) => [...new Set(dates)].sort();

const hoursOf = ({ workingHours, daysOff }: ProviderRow) => [
  workingHours,
  daysOff,
];

const fallsOn = ({ timeZone, jobAt, busyUntil }: BookingRow, date: string) =>
  dateIn(timeZone, jobAt) <= date && date <= dateIn(timeZone, busyUntil - 1);

export async function editProfile(
  tx: Tx,
  by: Person,
  providerId: string,
  { previous, ...edit }: ProfileEdit,
): Promise<Changed> {
  const { radiusKm, workingHours, base } = edit;
  const daysOff = edit.daysOff && inOrder(edit.daysOff);
  const serviceTypeIds =
    edit.serviceTypeIds &&
    (await knownServiceTypeIds(tx.db, edit.serviceTypeIds));
  await lockJobsOfProvider(tx, providerId);
  const changed = await changeProvider(tx, providerId, by, (before) => {
    refuseStaleEdit(
      presentProfile(before),
      { ...edit, ...(daysOff && { daysOff }) },
      previous,
    );
    const added =
      daysOff?.filter((date) => !before.daysOff.includes(date)) ?? [];
    return {
      fields: {
        serviceTypeIds,
        radiusKm,
        workingHours,
        daysOff,
        baseLat: base?.lat,
        baseLng: base?.lng,
      },
      handBack: {
        cause: "provider_off",
        which: (job) =>
          job.status === "accepted" && added.some((date) => fallsOn(job, date)),
      },
    };
  });
  if (isDeepStrictEqual(hoursOf(changed.before), hoursOf(changed.profile)))
    return changed;
  if (by.role === "operator")
    tx.notify({ userId: providerId, kind: "hours_changed" });
  if (changed.profile.approved) {
    // A booking that waits to ask them again is due when their old hours begin.
    await sweepWaiting(tx);
    tx.announceChange("everyone", "slots");
  }
  return changed;
}

export const editProviderProfile = (
  { transact }: Runtime,
  by: Person,
  providerId: string,
  edit: ProfileEdit,
): Promise<ProviderProfile> =>
  transact(async (tx) =>
    presentProfile((await editProfile(tx, by, providerId, edit)).profile),
  );

export async function changeProviderPhoto(
  { transact }: Runtime,
  { id }: Person,
  upload: Buffer,
): Promise<ProviderProfile> {
  const jpeg = await reencodePhoto(upload);
  return transact(async (tx) => {
    await lockUser(tx, id);
    announceProfile(tx, id);
    return presentProfile(await replacePhoto(tx, id, jpeg));
  });
}

export function takeOffToday(
  { transact }: Runtime,
  operator: Person,
  providerId: string,
): Promise<RouteReply<"POST /operator/providers/:userId/off-today">> {
  return transact(async (tx) => {
    const [anyJob] = await lockJobsOfProvider(tx, providerId);
    const { passedOn } = await changeProvider(
      tx,
      providerId,
      operator,
      (before) => {
        const place = baseOf(before) ?? anyJob;
        const today = dateIn(place ? timeZoneAt(place) : "UTC", tx.now());
        return {
          fields: {
            ...offlineFrom(before, tx.now()),
            daysOff: inOrder([...before.daysOff, today]).slice(-MAX_DATES),
          },
          // Along with any from an earlier day that they never started.
          handBack: {
            cause: "provider_off",
            which: ({ timeZone, jobAt }) => dateIn(timeZone, jobAt) <= today,
          },
        };
      },
    );
    tx.notify({ userId: providerId, kind: "hours_changed" });
    tx.announceChange("everyone", "slots");

    const items = [];
    for (const one of passedOn.sort((a, b) => a.job.jobAt - b.job.jobAt)) {
      const booking = await viewBooking(
        tx.db,
        operator,
        one.job.replacedById ?? one.job.id,
        tx.now(),
      );
      items.push({
        ...presentPassedOn(one, operator, tx.now()),
        bookingId: booking.id,
        booking,
      });
    }
    return { items };
  });
}
