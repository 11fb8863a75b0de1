import { randomUUID } from "node:crypto";
import { eq, getTableColumns } from "drizzle-orm";
import { serviceTypes } from "@/drizzle/schema";
import type { ParsedInput, ServiceType } from "@/shared/contract";
import { DEFAULT_DURATION_MINUTES } from "@/shared/scheduling";
import type { Db } from "../db/database";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure, found } from "../failure";

export type NewServiceType =
  ParsedInput<"POST /operator/service-types">["body"];

const { position, ...fields } = getTableColumns(serviceTypes);

const selectAll = prepared((db) =>
  db.select(fields).from(serviceTypes).orderBy(position),
);
const byId = (db: Db) =>
  db
    .select(fields)
    .from(serviceTypes)
    .where(eq(serviceTypes.id, arg("id")));
const selectOne = prepared(byId);
const selectAndKeep = prepared((db) => byId(db).for("key share"));

export const listServiceTypes = (db: Db): Promise<ServiceType[]> =>
  selectAll(db);

export const findService = async (
  db: Db,
  id: string,
): Promise<ServiceType | undefined> => (await selectOne(db, { id }))[0];

/** Takes the lock that a booking's foreign key would, so that the currency cannot change before it is stored. */
export const lockServiceForBooking = async (
  tx: Tx,
  id: string,
): Promise<ServiceType | undefined> => (await selectAndKeep(tx.db, { id }))[0];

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

export async function insertServiceType(
  tx: Tx,
  input: NewServiceType & { currency: string },
): Promise<ServiceType> {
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
  const [service] = await tx.db
    .update(serviceTypes)
    .set({ id, ...changes })
    .where(eq(serviceTypes.id, id))
    .returning(fields);
  return found(service);
}
