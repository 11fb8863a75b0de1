import { sql } from "drizzle-orm";
import type { BookingRow } from "@/drizzle/schema";
import type { UnfitReason } from "@/shared/unfit";
import type { Db } from "../db/database";
import { arg, constant, preparedSql } from "../db/prepared";
import { openOfferOf, shownKm, type Provider } from "./facts";
import { kmBetween } from "./narrowing";
import { readJob, readProviders } from "./read-facts";
import { whyNotGiven } from "./room";
import { whyUnfit } from "./rule";
import { readContext, timetableFor } from "./timetable";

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

const selectOfService = preparedSql<{ id: string }>(sql`
  select user_id as id
  from (select ${arg("lat")}::float8 as lat, ${arg("lng")}::float8 as lng) pin, provider_profiles
  left join provider_positions reported on reported.provider_id = user_id
  where approved and ${arg("serviceTypeId")} = any(service_type_ids)
  order by ${kmBetween("pin", "reported")}, user_id limit ${constant(MOST_JUDGED)}`);

/** The approved providers of the booking's service, best first. Until its offers open, the question is who has room. */
export async function judgeProviders(
  db: Db,
  booking: Pick<BookingRow, "id">,
  now: number,
): Promise<Judgement[]> {
  const context = await readContext(db, now);
  const job = await readJob(db, booking.id);
  const ids = (await selectOfService(db, job)).map(({ id }) => id);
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

  const judgements: Judgement[] = [];
  for (const provider of await readProviders(db, ids, [job]))
    judgements.push({
      providerId: provider.id,
      // An operator sees the address, so nothing is rounded.
      distanceKm: shownKm(provider, { ...job, lastOffers: [] }),
      reason: await reasonOf(provider),
      assignable: !whyUnfit("assign", provider, job, timetable),
      holdsReservation: provider.id === job.reservedWith,
    });
  const rank = ({ reason }: Judgement) => MILDEST_FIRST.indexOf(reason);
  const km = ({ distanceKm }: Judgement) => distanceKm ?? Number.MAX_VALUE;
  return judgements.sort((a, b) => rank(a) - rank(b) || km(a) - km(b));
}
