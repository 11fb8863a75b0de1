import { kmNorth } from "../../support/people";
import { expect, untilSocketOpen } from "./fixtures";

export const NEARBY = kmNorth(2.4);

/** A provider who is online and idle on Home, and a customer to book them. */
export async function openWaitingProvider(firm, openApp, phone = {}) {
  const provider = await firm.addProvider({ at: NEARBY });
  const customer = await firm.addCustomer();
  const page = await openApp({ as: provider, at: NEARBY, ...phone });
  await expect(page.getByText("Waiting for a job")).toBeVisible();
  await untilSocketOpen(page);
  return { provider, customer, page };
}
