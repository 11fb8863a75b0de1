import { sql } from "drizzle-orm";
import type { BookingRow } from "@/drizzle/schema";
import type { UnfitReason } from "@/shared/unfit";
import type { Db } from "../db/database";
import { arg, constant, preparedSql } from "../db/prepared";
import { found } from "../failure";
import { openOfferOf, shownKm, type Provider } from "./facts";
import { kmBetween } from "./narrowing";
import { readJobs, readProviders, type BookedJob } from "./read-facts";
import { whyNotGiven } from "./room";
import { whyUnfit } from "./rule";
import { readContext, timetableFor, type Context } from "./timetable";

const MOST_JUDGED = 200;

/** The obstacles that an operator overrules most readily come first. */
const MILDEST_FIRST: (UnfitReason | undefined)[] = [
  undefined,
  "missed",
  "holds_offer",
  "silent",
  "no_time_to_answer",
  "out_of_range",
  "offline",
  "reserved",
  "off_duty",
  "absent",
  "declined",
  "excluded",
  "busy",
];

export type Judgement = {
  providerId: string;
  distanceKm?: number;
  reason?: UnfitReason;
  assignable: boolean;
  holdsReservation: boolean;
};

const selectOfService = preparedSql<{ id: string; providerIds: string[] }>(sql`
  with job as (select id, service_type_id, lat, lng from bookings where id = any(${arg("bookingIds")})),
  provider as materialized (
    select user_id, service_type_ids, reported.lat, reported.lng from provider_profiles
    left join provider_positions reported on reported.provider_id = user_id
    where approved and service_type_ids && array(select service_type_id from job))
  select id, to_json(array(
    select user_id from provider where job.service_type_id = any(service_type_ids)
    order by ${kmBetween("job", "provider")}, user_id limit ${constant(MOST_JUDGED)}
  )) as "providerIds"
  from job`);

/** Best first. Until the job's offers open, the question is who has room. */
async function judgeFor(
  context: Context,
  job: BookedJob,
  providers: Provider[],
): Promise<Judgement[]> {
  const { now } = context;
  const timetable = timetableFor(context, job);

  async function reasonOf(provider: Provider) {
    if (now < job.offersOpenAt)
      return whyUnfit(
        provider.id === job.reservedWith ? "keep" : "reserve",
        provider,
        job,
        timetable,
      );
    const holdsItsOffer = openOfferOf(job)?.providerId === provider.id;
    return whyNotGiven(
      holdsItsOffer ? "accept" : "suggest",
      context,
      provider,
      job,
      timetable,
    );
  }

  // An operator sees the address, so nothing is rounded.
  const unrounded = { ...job, lastOffers: [] };
  const judgements: Judgement[] = [];
  for (const provider of providers)
    judgements.push({
      providerId: provider.id,
      distanceKm: shownKm(provider, unrounded),
      reason: await reasonOf(provider),
      assignable: !whyUnfit("assign", provider, job, timetable),
      holdsReservation: provider.id === job.reservedWith,
    });
  const rank = ({ reason }: Judgement) => MILDEST_FIRST.indexOf(reason);
  const km = ({ distanceKm }: Judgement) => distanceKm ?? Number.MAX_VALUE;
  return judgements.sort((a, b) => rank(a) - rank(b) || km(a) - km(b));
}

/** For each booking by its id, the approved providers of its service. Each provider is read once. */
export async function judgeProvidersOfEach(
  db: Db,
  bookingIds: string[],
  now: number,
): Promise<Map<string, Judgement[]>> {
  const judged = new Map<string, Judgement[]>();
  if (bookingIds.length === 0) return judged;
  const context = await readContext(db, now);
  const jobs = await readJobs(db, bookingIds);
  const nearest = await selectOfService(db, { bookingIds });
  const everyone = await readProviders(
    db,
    nearest.flatMap(({ providerIds }) => providerIds),
    jobs,
  );
  const byId = new Map(everyone.map((provider) => [provider.id, provider]));
  for (const job of jobs) {
    const { providerIds } = found(nearest.find(({ id }) => id === job.id));
    const providers = providerIds.flatMap((id) => byId.get(id) ?? []);
    judged.set(job.id, await judgeFor(context, job, providers));
  }
  return judged;
}

export const judgeProviders = async (
  db: Db,
  { id }: Pick<BookingRow, "id">,
  now: number,
): Promise<Judgement[]> =>
  found((await judgeProvidersOfEach(db, [id], now)).get(id));
