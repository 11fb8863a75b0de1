import { eq, sql } from "drizzle-orm";
import { providerProfiles } from "@/drizzle/schema";
import type { RouteReply } from "@/shared/contract";
import type { Db } from "../db/database";

const isApproved = eq(providerProfiles.approved, true);

export async function readStaffing(
  db: Db,
): Promise<RouteReply<"GET /operator/staffing">> {
  const offered = await db
    .selectDistinct({
      id: sql<string>`unnest(${providerProfiles.serviceTypeIds})`,
    })
    .from(providerProfiles)
    .where(isApproved);
  return {
    approvedProviders: await db.$count(providerProfiles, isApproved),
    serviceTypeIds: offered.map(({ id }) => id),
  };
}
