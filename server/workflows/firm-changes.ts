import type {
  Coupon,
  EmergencyContact,
  FirmSettings,
  ParsedInput,
  ServiceType,
} from "@/shared/contract";
import type { Resource } from "@/shared/resources";
import { requireLikelyPhone } from "../accounts/phones";
import {
  findService,
  insertServiceType,
  updateServiceType,
  type NewServiceType,
} from "../catalog/service-types";
import {
  insertCoupon,
  readCoupon,
  updateCoupon,
  type NewCoupon,
} from "../coupons/coupon-list";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";
import { firmHoursChanged } from "../dispatch/firm-hours";
import {
  listEmergencyContacts,
  replaceEmergencyContacts,
} from "../emergency/contacts";
import { found, invalidField } from "../failure";
import { isCurrencyFixed, setCurrency } from "../settings/currency";
import {
  lockInstallation,
  readFirmSettings,
  updateFirmSettings,
} from "../settings/settings";
import type { Runtime } from "./runtime";
import { refuseStaleEdit } from "./stale-edit";

/** Operators' changes run one at a time, so each sees the last one's result, and open apps hear of it. */
function changeFirm<Result>(
  { transact }: Runtime,
  changed: Resource,
  change: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return transact(async (tx) => {
    await lockInstallation(tx);
    tx.announceChange(
      changed === "coupons" ? "operators" : "everyone",
      changed,
    );
    return change(tx);
  });
}

export async function showSettings(db: Db): Promise<FirmSettings> {
  return {
    ...(await readFirmSettings(db)),
    currencyFixed: await isCurrencyFixed(db),
  };
}

export function editSettings(
  runtime: Runtime,
  {
    previous,
    phoneConfirmed,
    ...changes
  }: ParsedInput<"PATCH /operator/settings">["body"],
): Promise<FirmSettings> {
  return changeFirm(runtime, "installation", async (tx) => {
    const stored = await readFirmSettings(tx.db);
    refuseStaleEdit(stored, changes, previous);
    const { phone, currency, openingHours, closedDates } = changes;
    if (phone && phone !== stored.phone)
      requireLikelyPhone(phone, phoneConfirmed);
    if (currency) await setCurrency(tx, currency);
    await updateFirmSettings(tx, {
      ...changes,
      ...(openingHours !== undefined && { hoursAnswered: true }),
      ...(closedDates && { closedDates: [...new Set(closedDates)].sort() }),
    });
    tx.announceChange("operators", "settings", "diary");
    if ("referralRewardMinor" in changes)
      tx.announceChange("everyone", "rewards");
    if (openingHours !== undefined || closedDates) await firmHoursChanged(tx);
    return showSettings(tx.db);
  });
}

export function addService(
  runtime: Runtime,
  service: NewServiceType,
): Promise<ServiceType> {
  return changeFirm(runtime, "service-types", async (tx) => {
    const firm = await readFirmSettings(tx.db);
    const currency = firm.currency ?? service.currency;
    if (!currency)
      throw invalidField("currency", "is needed until the firm has chosen one");
    if (service.currency && service.currency !== currency)
      throw invalidField(
        "currency",
        `must be ${currency}, the firm's currency`,
      );
    await setCurrency(tx, currency);
    return insertServiceType(tx, { ...service, currency });
  });
}

export function editService(
  runtime: Runtime,
  id: string,
  {
    previous,
    ...changes
  }: ParsedInput<"PATCH /operator/service-types/:id">["body"],
): Promise<ServiceType> {
  return changeFirm(runtime, "service-types", async (tx) => {
    refuseStaleEdit(found(await findService(tx.db, id)), changes, previous);
    if (changes.currency) await setCurrency(tx, changes.currency);
    tx.announceChange("everyone", "prices", "slots");
    return updateServiceType(tx, id, changes);
  });
}

export function addCoupon(
  runtime: Runtime,
  coupon: NewCoupon,
): Promise<Coupon> {
  return changeFirm(runtime, "coupons", (tx) => insertCoupon(tx, coupon));
}

export function editCoupon(
  runtime: Runtime,
  code: string,
  {
    previous,
    ...changes
  }: ParsedInput<"PATCH /operator/coupons/:code">["body"],
): Promise<Coupon> {
  return changeFirm(runtime, "coupons", async (tx) => {
    const coupon = await readCoupon(tx, code);
    refuseStaleEdit(coupon, changes, previous);
    return updateCoupon(tx, coupon, changes);
  });
}

export function editEmergencyContacts(
  runtime: Runtime,
  country: string,
  {
    contacts,
    previous,
  }: ParsedInput<"PUT /operator/emergency/:country">["body"],
): Promise<EmergencyContact[]> {
  return changeFirm(runtime, "emergency", async (tx) => {
    const stored = await listEmergencyContacts(tx.db, country);
    refuseStaleEdit(
      { contacts: stored.map(({ label, number }) => ({ label, number })) },
      { contacts },
      { contacts: previous },
    );
    return replaceEmergencyContacts(tx, country, contacts);
  });
}
