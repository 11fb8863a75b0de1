import { at } from "./diary";
import { customer, firm } from "./shared-server";

export const book = (day: string, time: string, form = {}) =>
  customer.book({ scheduledFor: at(day, time), ...form });

export const isReserved = async (id: string) =>
  (await customer.read(id)).reserved;

export const takeOffToday = ({ id: userId }) =>
  firm.operator.call("POST /operator/providers/:userId/off-today", {
    params: { userId },
  });
