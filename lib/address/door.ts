import type { Translate } from "@/lib/i18n/types";
import type { Booking } from "@/shared/contract";

/** Whom the provider calls about a job: the person on site, or else the customer. */
export const phoneAtDoor = ({
  address,
  customer,
}: Pick<Booking, "address" | "customer">): string | undefined =>
  address?.personOnSite?.phone ?? customer?.phone;

/** A distance or travel time to an address, said as "about …" when its pin is not the door. */
export const roughIf = (
  approximate: boolean | undefined,
  amount: string,
  t: Translate,
): string => (approximate ? t("address.about", { amount }) : amount);
