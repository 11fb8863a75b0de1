import { DAY, toIso } from "@/shared/durations";
import { LONDON, type TestPerson } from "./people";
import { customer, firm, server } from "./shared-server";
import { TEST_START } from "./test-server";

const WEEK = [
  "Sun",
  "Mon",
  "Tue",
  "Wed",
  "Thu",
  "Fri",
  "Sat",
  "next Sun",
  "next Mon",
];

/** A day of the week that begins with the tests' Sunday. */
export const dateOf = (day: string) =>
  toIso(TEST_START + WEEK.indexOf(day) * DAY).slice(0, 10);

/** In London, which keeps UTC in January. */
export const at = (day: string, time: string) =>
  toIso(Date.parse(`${dateOf(day)}T${time}Z`));

export const weekdays = (from = "08:00", to = "18:00") =>
  [1, 2, 3, 4, 5].map((day) => ({ day, from, to }));

export const readSlots = (query = {}) =>
  customer.call("GET /slots", {
    query: {
      serviceTypeId: firm.service.id,
      lat: LONDON.lat,
      lng: LONDON.lng,
      ...query,
    },
  });

/** The times of day that are free, once the worker has caught up. */
export async function freeOn(day: string, query = {}) {
  await server.settle();
  return (await readSlots(query)).items
    .filter((slot) => slot.free && slot.at.startsWith(dateOf(day)))
    .map((slot) => slot.at.slice(11, 16));
}

export const noticesAbout = async (
  id: string,
  reader: Pick<TestPerson, "call"> = customer,
) =>
  (await reader.call("GET /me/notices")).items
    .filter(({ bookingId }) => bookingId === id)
    .map(({ kind, concern }) => concern ?? kind);
