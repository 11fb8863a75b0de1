import { greatCircleKm, PRESENCE_STALE_AFTER } from "@/shared/distance";
import { busySpan } from "@/shared/scheduling";
import type { Job, Provider } from "./facts";
import { findNearby, MAX_SPREAD_KM, WIDEN_BY, type Area } from "./nearby";
import { readProviders } from "./read-facts";
import type { Context } from "./timetable";

const DEPTH_PER_JOB = 2;

/** The providers around jobs that are neighbours, and so want the same people. */
export type Pool = {
  jobs: Job[];
  area: Area & {
    depth: number;
    spreadKm: number;
    busyFrom: number;
    busyUntil: number;
  };
  providers: Provider[];
  /** Everyone up to this distance from the area's centre was considered. */
  reachKm: number;
};

/** A batch's providers. Each is read once, so an offer made to one is known to every later job. */
export type Candidates = {
  pools: Pool[];
  read(ids: string[]): Promise<Provider[]>;
  widen(pool: Pool): Promise<void>;
};

function groupNeighbours(jobs: Job[], now: number): Pool[] {
  const pools: Pool[] = [];
  for (const job of jobs) {
    const { lat, lng, serviceTypeId } = job;
    const isNow = job.scheduledFor === null;
    const span = busySpan(job.scheduledFor, job.durationMinutes, now);
    let pool = pools.find(
      ({ area }) =>
        area.serviceTypeId === serviceTypeId &&
        area.isNow === isNow &&
        greatCircleKm(area, job) <= MAX_SPREAD_KM,
    );
    if (!pool) {
      const heardSince = now - PRESENCE_STALE_AFTER;
      pool = {
        jobs: [],
        area: {
          kind: "position",
          lat,
          lng,
          serviceTypeId,
          isNow,
          heardSince,
          ...span,
          depth: DEPTH_PER_JOB,
          spreadKm: 0,
        },
        providers: [],
        reachKm: 0,
      };
      pools.push(pool);
    }
    const { area } = pool;
    pool.jobs.push(job);
    area.depth += DEPTH_PER_JOB + job.lastOffers.length;
    area.spreadKm = Math.max(area.spreadKm, greatCircleKm(area, job));
    // Only someone who is busy for every one of the jobs may be left out.
    area.busyFrom = Math.max(area.busyFrom, span.busyFrom);
    area.busyUntil = Math.min(area.busyUntil, span.busyUntil);
  }
  return pools;
}

/** Reads in two statements the few providers nearest to each of `seeking`, and those in `knownIds`. */
export async function readCandidates(
  { db, now }: Context,
  batch: Job[],
  seeking: Job[],
  knownIds: string[],
): Promise<Candidates> {
  const byId = new Map<string, Provider>();

  async function read(ids: string[]) {
    const unread = ids.filter((id) => !byId.has(id));
    for (const provider of await readProviders(db, unread, batch))
      byId.set(provider.id, provider);
    return ids.flatMap((id) => byId.get(id) ?? []);
  }

  async function fill(pools: Pool[], otherIds: string[] = []) {
    const nearby = await findNearby(
      db,
      pools.map(({ area }) => area),
    );
    await read([...otherIds, ...nearby.flatMap(({ ids }) => ids)]);
    for (const [index, pool] of pools.entries()) {
      pool.providers = await read(nearby[index]?.ids ?? []);
      pool.reachKm = nearby[index]?.reachKm ?? Infinity;
    }
  }

  const pools = groupNeighbours(seeking, now);
  await fill(pools, knownIds);
  return {
    pools,
    read,
    widen(pool) {
      pool.area.depth *= WIDEN_BY;
      return fill([pool]);
    },
  };
}
