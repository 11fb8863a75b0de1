import { eq } from "drizzle-orm";
import { emergencyContacts } from "@/drizzle/schema";
import type { EmergencyContact } from "@/shared/contract";
import type { Db } from "../db/database";
import type { Tx } from "../db/tx";

export function listEmergencyContacts(
  db: Db,
  countryCode?: string,
): Promise<EmergencyContact[]> {
  return db
    .select()
    .from(emergencyContacts)
    .where(
      countryCode ? eq(emergencyContacts.countryCode, countryCode) : undefined,
    )
    .orderBy(emergencyContacts.countryCode, emergencyContacts.order);
}

export async function replaceEmergencyContacts(
  tx: Tx,
  countryCode: string,
  contacts: Pick<EmergencyContact, "label" | "number">[],
): Promise<EmergencyContact[]> {
  const rows = contacts.map((contact, order) => ({
    ...contact,
    countryCode,
    order,
  }));
  await tx.db
    .delete(emergencyContacts)
    .where(eq(emergencyContacts.countryCode, countryCode));
  if (rows.length > 0) await tx.db.insert(emergencyContacts).values(rows);
  return rows;
}
