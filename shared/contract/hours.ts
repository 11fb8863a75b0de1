import * as z from "zod";

const timeOfDayField = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "must be a time such as 08:00");

export const hoursSchema = z
  .array(
    z.object({
      day: z.int().min(1).max(7).describe("Monday is 1."),
      from: timeOfDayField,
      to: timeOfDayField
        .or(z.literal("24:00"))
        .describe("On the next day, if it is not after `from`."),
    }),
  )
  .max(42)
  .nullable()
  .meta({
    id: "Hours",
    description:
      "A week on the wall clock at the job's address. Null is around the clock.",
  });
export type Hours = z.infer<typeof hoursSchema>;

export const MAX_DATES = 400;
export const datesSchema = z.array(z.iso.date()).max(MAX_DATES);
