import { sql, type SQL } from "drizzle-orm";
import type { ServiceType } from "@/shared/contract";
import type { Point } from "@/shared/distance";
import { busySpan } from "@/shared/scheduling";
import type { Coverage } from "@/shared/vocabulary";
import type { Db } from "../db/database";
import { arg, preparedSql } from "../db/prepared";
import { covers, isEligible, isRecent } from "./offerable";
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
  from (
    select ${arg("serviceTypeId")}::uuid as service_type_id, null::bigint as scheduled_for,
      ${arg("busyFrom")}::bigint as busy_from, ${arg("busyUntil")}::bigint as busy_until
  ) job`);

/** About a kilometre, so that probing with quotes cannot find where a provider is. */
const coarsen = (degrees: number) => Math.round(degrees * 100) / 100;

export async function judgeCoverage(
  db: Db,
  service: ServiceType,
  pin: Point,
  now: number,
): Promise<Coverage> {
  const rings = ringsAround({ lat: coarsen(pin.lat), lng: coarsen(pin.lng) });
  const [row] = await selectCoverage(db, {
    rings,
    now,
    serviceTypeId: service.id,
    ...busySpan(null, service.durationMinutes, now),
  });
  return row?.coverage ?? "none";
}
