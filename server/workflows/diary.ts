import moment from "moment-timezone";
import type {
  Diary,
  DiaryDay,
  DiaryProvider,
  ParsedInput,
} from "@/shared/contract";
import { DAY, MINUTE, toIso } from "@/shared/durations";
import type { Span } from "@/shared/hours";
import { dateAt } from "@/shared/wall-clock";
import { readCrew, type CrewMember } from "../bookings/crew";
import { listDiaryEntries, loadOfDays, usualTimeZone } from "../bookings/diary";
import type { Db } from "../db/database";
import { workingSpansOf } from "../dispatch/timetable";
import { found } from "../failure";
import { offsetsBetween, timeZoneAt } from "../geo/zones";
import { presentReputation } from "../providers/profiles";
import { readFirmSettings } from "../settings/settings";
import type { Runtime } from "./runtime";

const DATE = "YYYY-MM-DD";

/** The firm's own wall clock, wherever the operator's device is. */
async function zoneOfFirm(
  db: Db,
  fallback: string | undefined,
  now: number,
): Promise<string> {
  const usual = await usualTimeZone(db);
  if (usual) return usual;
  for (const { profile } of await readCrew(db, [], now)) {
    const { baseLat: lat, baseLng: lng } = profile;
    if (lat !== null && lng !== null) return timeZoneAt({ lat, lng });
  }
  return moment.tz.names().find((name) => name === fallback) ?? "UTC";
}

const todayIn = (timeZone: string, now: number): string =>
  dateAt(offsetsBetween(timeZone, now, now), now);

const daysAfter = (date: string, days: number): string =>
  moment.utc(date, DATE).add(days, "days").format(DATE);

const spanOfDate = (date: string, timeZone: string): Span => ({
  from: moment.tz(date, DATE, timeZone).valueOf(),
  until: moment.tz(date, DATE, timeZone).endOf("day").valueOf() + 1,
});

const presentSpan = ({ from, until }: Span) => ({
  from: toIso(from),
  to: toIso(until),
});

export const presentCrewMember = ({
  profile,
  name,
  phone,
  state,
}: CrewMember): Pick<
  DiaryProvider,
  "name" | "phone" | "photoUrl" | "state"
> => ({
  name,
  phone,
  photoUrl: presentReputation(profile).photoUrl,
  state,
});

export async function readDiary(
  { db, clock }: Runtime,
  query: ParsedInput<"GET /operator/diary">["query"],
): Promise<Diary> {
  const now = clock.now();
  const [timeZone, firm] = await Promise.all([
    zoneOfFirm(db, query.timeZone, now),
    readFirmSettings(db),
  ]);
  const today = todayIn(timeZone, now);
  const { date = today } = query;
  const day = spanOfDate(date, timeZone);
  const entries = await listDiaryEntries(db, day, now);

  const busyIds = [
    ...new Set(entries.flatMap(({ providerId }) => providerId ?? [])),
  ];
  const providers = (await readCrew(db, busyIds, now)).map(
    (member): DiaryProvider => ({
      id: member.profile.userId,
      ...presentCrewMember(member),
      working: member.profile.approved
        ? workingSpansOf(member.profile, firm, timeZone, day).map(presentSpan)
        : [],
      dayOff: member.profile.daysOff.includes(date),
    }),
  );
  const deleted = busyIds
    .filter((id) => !providers.some((provider) => provider.id === id))
    .map((id): DiaryProvider => ({
      id,
      name: "",
      state: "off",
      working: [],
      dayOff: false,
    }));

  return {
    date,
    today,
    timeZone,
    ...presentSpan(day),
    // Takings and searches count the firm's earlier days by these too.
    offsets: offsetsBetween(
      timeZone,
      day.from - 5 * 366 * DAY,
      day.until + 62 * DAY,
    ),
    providers: [...providers, ...deleted],
    entries,
  };
}

export async function readDiaryDays(
  { db, clock }: Runtime,
  query: ParsedInput<"GET /operator/diary/days">["query"],
): Promise<DiaryDay[]> {
  const now = clock.now();
  const timeZone = await zoneOfFirm(db, query.timeZone, now);
  const { from = todayIn(timeZone, now), days: length = 7 } = query;
  const days = Array.from({ length }, (_, count) => {
    const date = daysAfter(from, count);
    return { date, ...spanOfDate(date, timeZone) };
  });
  const [loads, crew, firm] = await Promise.all([
    loadOfDays(db, days, now),
    readCrew(db, [], now),
    readFirmSettings(db),
  ]);
  return days.map(({ date, ...day }, index) => {
    const working = crew
      .flatMap(({ profile }) => workingSpansOf(profile, firm, timeZone, day))
      .reduce((sum, span) => sum + span.until - span.from, 0);
    return {
      date,
      ...found(loads[index]),
      workingMinutes: Math.round(working / MINUTE),
    };
  });
}
