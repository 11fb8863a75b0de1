import type { ServiceType } from "@/shared/contract";
import { PRESENCE_STALE_AFTER, roundPin, type Point } from "@/shared/distance";
import { busySpan, searchWindow, type JobTime } from "@/shared/scheduling";
import type { Coverage } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { timeZoneAt } from "../geo/zones";
import type { Job } from "./facts";
import { isAnyoneIn } from "./nearby";
import { whyUnfit } from "./rule";
import { readContext, timetableFor } from "./timetable";

/** What a customer has in mind, but for the time. */
export type Enquiry = Point &
  Pick<
    Job,
    | "id"
    | "serviceTypeId"
    | "durationMinutes"
    | "timeZone"
    | "excludedProviderIds"
  >;

/** The job that confirming now would make, at the rounded pin. */
export function jobOfEnquiry(
  enquiry: Enquiry,
  scheduledFor: JobTime,
  now: number,
): Job {
  const { id, serviceTypeId, durationMinutes, timeZone, excludedProviderIds } =
    enquiry;
  const { lat, lng } = roundPin(enquiry);
  const { busyFrom, busyUntil } = busySpan(scheduledFor, durationMinutes, now);
  const { offersOpenAt } = searchWindow(scheduledFor, now);
  return {
    id,
    serviceTypeId,
    durationMinutes,
    timeZone,
    excludedProviderIds,
    lat,
    lng,
    scheduledFor,
    busyFrom,
    busyUntil,
    offersOpenAt,
    reservedWith: null,
    lastOffers: [],
  };
}

export async function judgeCoverage(
  db: Db,
  {
    id: serviceTypeId,
    durationMinutes,
  }: Pick<ServiceType, "id" | "durationMinutes">,
  pin: Point,
  now: number,
): Promise<Coverage> {
  const place = { ...roundPin(pin), serviceTypeId };
  const job = jobOfEnquiry(
    {
      ...place,
      id: null,
      durationMinutes,
      timeZone: timeZoneAt(pin),
      excludedProviderIds: [],
    },
    null,
    now,
  );
  const { busyFrom, busyUntil } = job;
  const timetable = timetableFor(await readContext(db, now), job);
  const isFree = await isAnyoneIn(
    db,
    {
      ...place,
      kind: "position",
      heardSince: now - PRESENCE_STALE_AFTER,
      busyFrom,
      busyUntil,
    },
    (provider) => !whyUnfit("quote", provider, job, timetable),
  );
  if (isFree) return "free";
  const isCovered =
    (await isAnyoneIn(db, { ...place, kind: "position" })) ||
    (await isAnyoneIn(db, { ...place, kind: "base" }));
  return isCovered ? "busy" : "none";
}
