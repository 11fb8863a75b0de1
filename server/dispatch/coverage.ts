import { sql, type SQL } from "drizzle-orm";
import type { ServiceType } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { busySpan } from "@/shared/scheduling";
import type { Coverage } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { preparedSql } from "../db/prepared";
import { boundJob, covers, isEligible, isRecent } from "./offerable";
import { nearestFirst, ringsAround } from "./rings";

const anyone = (positionFilter: SQL, condition: SQL) => sql`exists (
  select from ${nearestFirst(positionFilter)} near
  cross join lateral (
    select from provider_profiles provider where provider.user_id = near.provider_id and ${condition} offset 0
  ) fit
)`;

const selectCoverage = preparedSql<{ coverage: Coverage }>(sql`
  select case
    when ${anyone(isRecent(sql`spot.reported_at`), isEligible)} then 'free'
    when ${anyone(sql`true`, covers)} then 'busy'
    else 'none'
  end as coverage
  from ${boundJob} job`);

/** About a kilometre, so that probing with quotes cannot find where a provider is. */
const coarsen = (degrees: number) => Math.round(degrees * 100) / 100;

export async function judgeCoverage(
  db: Db,
  service: ServiceType,
  pin: Point,
  now: number,
): Promise<Coverage> {
  const centre = { lat: coarsen(pin.lat), lng: coarsen(pin.lng) };
  const [row] = await selectCoverage(db, {
    ...centre,
    ...busySpan(null, service.durationMinutes, now),
    rings: ringsAround(centre),
    now,
    id: null,
    serviceTypeId: service.id,
    scheduledFor: null,
    excludedProviderIds: [],
  });
  return row?.coverage ?? "none";
}
