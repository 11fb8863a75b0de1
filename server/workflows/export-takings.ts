import type { ParsedInput } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { toDecimalText } from "@/shared/money";
import { SHARES } from "@/shared/takings";
import type { Language } from "@/shared/vocabulary";
import { toWallTime } from "@/shared/wall-clock";
import type { Person } from "../accounts/sessions";
import { findUser } from "../accounts/users";
import { found } from "../failure";
import { offsetsBetween } from "../geo/zones";
import {
  readCompletedJobs,
  type CompletedJob,
} from "../takings/completed-jobs";
import type { Runtime } from "./runtime";

const HEADINGS = [
  "Reference",
  "Date",
  "Time",
  "Service",
  "Customer",
  "Provider",
  "Currency",
  "Price",
  "Discount",
  "Total",
  "Cash",
  "Card & other",
  "Unpaid",
  "Paid by",
];

/** A spreadsheet that is set to decimal commas also expects semicolons between columns. */
const MARKS = {
  point: { decimalMark: ".", delimiter: "," },
  comma: { decimalMark: ",", delimiter: ";" },
};

function cellsOf(
  job: CompletedJob,
  language: Language,
  decimalMark: string,
): unknown[] {
  const { completedAt, nameByLang, currency, totalMinor } = job;
  const offsets = offsetsBetween(job.timeZone, completedAt, completedAt);
  const atAddress = toIso(toWallTime(offsets, completedAt));
  const amounts = [
    job.priceMinor,
    job.discountMinor,
    totalMinor,
    ...SHARES.map((share) => (share === job.share ? totalMinor : 0)),
  ];
  return [
    job.reference,
    atAddress.slice(0, 10),
    atAddress.slice(11, 16),
    nameByLang[language] ?? nameByLang.en ?? Object.values(nameByLang)[0],
    job.customer,
    job.provider,
    currency,
    ...amounts.map((minor) =>
      toDecimalText(minor, currency).replace(".", decimalMark),
    ),
    job.share === "unpaid" ? "" : job.paidBy,
  ];
}

/** The first batch is read at once, so that a database that is away gets a proper refusal. */
export async function exportTakings(
  { db }: Runtime,
  operator: Person,
  {
    decimal = "point",
    ...period
  }: ParsedInput<"GET /operator/takings.csv">["query"],
): Promise<{ rows: AsyncIterable<unknown[]>; delimiter: string }> {
  const { decimalMark, delimiter } = MARKS[decimal];
  const { language } = found(await findUser(db, "id", operator.id));
  let jobs = await readCompletedJobs(db, period);

  async function* rows(): AsyncGenerator<unknown[]> {
    yield HEADINGS;
    while (jobs.length > 0) {
      for (const job of jobs) yield cellsOf(job, language, decimalMark);
      jobs = await readCompletedJobs(db, period, jobs.at(-1));
    }
  }
  return { rows: rows(), delimiter };
}
