import { eq } from "drizzle-orm";
import { serviceTypes, users } from "@/drizzle/schema";
import { isLiveUser } from "../accounts/users";
import { arg, prepared } from "../db/prepared";
import type { Tx } from "../db/tx";
import { Failure } from "../failure";
import type { Order } from "./quote";

const { id, role, rewardBalanceMinor } = users;
const { active, basePriceMinor, currency, durationMinutes, nameByLang, icon } =
  serviceTypes;

const selectForUpdate = prepared((db) =>
  db
    .select({
      customer: { id, role, rewardBalanceMinor },
      service: {
        id: serviceTypes.id,
        active,
        basePriceMinor,
        currency,
        durationMinutes,
        nameByLang,
        icon,
      },
    })
    .from(users)
    .leftJoin(serviceTypes, eq(serviceTypes.id, arg("serviceTypeId")))
    .where(isLiveUser(arg("customerId")))
    .for("no key update", { of: users }),
);

/** The lock that `lockUser` takes, and the service with it: each statement is a large part of Confirm's time. */
export async function lockCustomerWithService(
  tx: Tx,
  customerId: string,
  serviceTypeId: string,
): Promise<{ customer: Order["customer"]; service: Order["service"] | null }> {
  const [row] = await selectForUpdate(tx.db, { customerId, serviceTypeId });
  if (!row) throw new Failure("unauthenticated");
  return row;
}
