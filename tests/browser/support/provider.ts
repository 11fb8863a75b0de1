import sharp from "sharp";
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

/** A job that a provider has taken as far as `last`. */
export async function acceptedJob(firm, form = {}, last = "accepted") {
  const provider = await firm.addProvider({ at: NEARBY });
  const customer = await firm.addCustomer();
  if (form.paymentMethod === "card") await customer.addCard();
  const { id } = await customer.book(form);
  await provider.takeTo(id, last);
  return { provider, customer, id, read: () => customer.read(id) };
}

export const samplePhoto = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: "teal" } })
    .png()
    .toBuffer();

export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).click();
  await (
    await chooser
  ).setFiles({ name: "me.png", mimeType: "image/png", buffer });
}
