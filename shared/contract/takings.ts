import * as z from "zod";
import { idField, instantField } from "./fields";
import type { RouteTable } from "./route";

const MAX_DAYS = 62;

const takingsSchema = z
  .object({
    jobs: z.int(),
    cashMinor: z.int(),
    cardMinor: z
      .int()
      .describe(
        "With charges that are still under way, and unpaid jobs since settled in any way but cash.",
      ),
    unpaidMinor: z.int(),
  })
  .meta({ id: "Takings" });
export type Takings = z.infer<typeof takingsSchema>;

/** Jobs completed from `from` until just before `to`. */
const spanQuery = z
  .object({ from: instantField, to: instantField })
  .refine(({ from, to }) => Date.parse(from) <= Date.parse(to), {
    path: ["to"],
    message: "must not be before from",
  });

const dayStartsField = z
  .preprocess(
    (list: string) => (typeof list === "string" ? list.split(",") : list),
    z.array(instantField).max(MAX_DAYS),
  )
  .describe(
    "The instants at which the reader's days begin, with commas between. `days` then has the totals of each.",
  );

export const takingsRoutes = {
  "GET /operator/takings": {
    summary:
      "What each provider took for the jobs completed from `from` until just before `to`",
    access: ["operator"],
    query: spanQuery.safeExtend({ dayStarts: dayStartsField.optional() }),
    reply: z.object({
      items: z.array(
        z.object({
          providerId: idField,
          name: z.string(),
          ...takingsSchema.shape,
        }),
      ),
      days: z.array(z.object({ from: instantField, ...takingsSchema.shape })),
    }),
  },
  "GET /operator/takings.csv": {
    summary: "The same jobs for a spreadsheet, one a row",
    access: ["operator"],
    query: spanQuery.safeExtend({
      decimal: z
        .enum(["point", "comma"])
        .optional()
        .describe("With a decimal comma, semicolons part the columns."),
    }),
    reply: z.string(),
    csv: true,
  },
  "GET /provider/takings": {
    summary: "A provider's own totals",
    access: ["provider"],
    query: spanQuery,
    reply: takingsSchema,
  },
} as const satisfies RouteTable;
