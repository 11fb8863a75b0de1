import { and, eq, isNull, or, sql, type SQL } from "drizzle-orm";
import {
  providerPositions,
  providerProfiles,
  users,
  type ProviderRow,
} from "@/drizzle/schema";
import { literals } from "@/drizzle/schema/columns";
import type { ProviderState } from "@/shared/contract";
import { PRESENCE_STALE_AFTER } from "@/shared/distance";
import { STARTED_STATUSES, type BookingStatus } from "@/shared/statuses";
import type { Db } from "../db/database";
import { isAnyOf, prepared } from "../db/prepared";

export type CrewMember = {
  profile: ProviderRow;
  name: string;
  phone: string | undefined;
  state: ProviderState;
};

const startedStatus = sql<BookingStatus | null>`(
  select status from bookings where provider_id = ${providerProfiles.userId} and status in ${literals(STARTED_STATUSES)})`;

function readWhere(condition: SQL | undefined) {
  const select = prepared((db) =>
    db
      .select({
        profile: providerProfiles,
        name: users.name,
        phone: users.phone,
        reportedAt: providerPositions.reportedAt,
        startedStatus,
      })
      .from(providerProfiles)
      .innerJoin(users, eq(users.id, providerProfiles.userId))
      .leftJoin(providerPositions, eq(providerPositions.providerId, users.id))
      .where(condition)
      .orderBy(providerProfiles.position),
  );
  return async (db: Db, ids: string[], now: number): Promise<CrewMember[]> =>
    (await select(db, { ids })).map(
      ({ profile, name, phone, ...activity }) => ({
        profile,
        name,
        phone: phone ?? undefined,
        state: stateOf(profile.online, activity, now),
      }),
    );
}

function stateOf(
  online: boolean,
  {
    startedStatus,
    reportedAt,
  }: { startedStatus: BookingStatus | null; reportedAt: number | null },
  now: number,
): ProviderState {
  if (startedStatus)
    return startedStatus === "en_route" ? "travelling" : "on_job";
  if (!online) return "off";
  return now - (reportedAt ?? 0) > PRESENCE_STALE_AFTER ? "silent" : "free";
}

const isNamed = isAnyOf(providerProfiles.userId, "ids");

/** These providers, with what each is doing now. */
export const readCrewMembers = readWhere(isNamed);

/** Everyone who works for the firm, and these besides. */
export const readCrew = readWhere(
  or(
    isNamed,
    and(
      providerProfiles.approved,
      eq(users.role, "provider"),
      isNull(users.blockedAt),
    ),
  ),
);
