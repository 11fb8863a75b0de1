import { randomUUID } from "node:crypto";
import { eq, getTableColumns, ne } from "drizzle-orm";
import { bookings, serviceTypes } from "@/drizzle/schema";
import type { ParsedInput, ServiceType } from "@/shared/contract";
import { DEFAULT_DURATION_MINUTES } from "@/shared/scheduling";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure, found, invalidField } from "../failure";

export type NewServiceType =
  ParsedInput<"POST /operator/service-types">["body"];

const { position, ...fields } = getTableColumns(serviceTypes);

const selectAll = prepared((db) =>
  db.select(fields).from(serviceTypes).orderBy(position),
);
const selectOne = prepared((db) =>
  db
    .select(fields)
    .from(serviceTypes)
    .where(eq(serviceTypes.id, arg("id"))),
);

export const listServiceTypes = (db: Db): Promise<ServiceType[]> =>
  selectAll(db);

export const findService = async (
  db: Db,
  id: string,
): Promise<ServiceType | undefined> => (await selectOne(db, { id }))[0];

export function requireActive(
  service: ServiceType | null | undefined,
): ServiceType {
  if (!service?.active) throw new Failure("service_unavailable");
  return service;
}

export const bookableService = async (
  db: Db,
  id: string,
): Promise<ServiceType> => requireActive(await findService(db, id));

export async function installationCurrency(db: Db): Promise<string | null> {
  return (await listServiceTypes(db))[0]?.currency ?? null;
}

export async function isCurrencyFixed(db: Db): Promise<boolean> {
  return (
    (await db.select({ id: bookings.id }).from(bookings).limit(1)).length > 0
  );
}

const wrongCurrency = (currency: string) =>
  invalidField("currency", `must be ${currency}, the installation's currency`);

export async function insertServiceType(
  tx: Tx,
  input: NewServiceType,
): Promise<ServiceType> {
  const currency = await installationCurrency(tx.db);
  if (currency && currency !== input.currency) throw wrongCurrency(currency);
  const service = {
    id: randomUUID(),
    active: true,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    ...input,
  };
  await tx.db.insert(serviceTypes).values(service);
  return service;
}

export async function updateServiceType(
  tx: Tx,
  id: string,
  changes: Partial<NewServiceType>,
): Promise<ServiceType> {
  const currency = await installationCurrency(tx.db);
  if (currency && changes.currency && changes.currency !== currency) {
    if (await isCurrencyFixed(tx.db)) throw wrongCurrency(currency);
    await tx.db
      .update(serviceTypes)
      .set({ currency: changes.currency })
      .where(ne(serviceTypes.id, id));
  }
  const [service] = await tx.db
    .update(serviceTypes)
    .set({ id, ...changes })
    .where(eq(serviceTypes.id, id))
    .returning(fields);
  return found(service);
}
