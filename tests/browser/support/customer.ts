import { expect, type Page } from "@playwright/test";
import { DAY, toIso } from "@/shared/durations";
import { LONDON } from "../../support/people";
import { TEST_START } from "../../support/test-server";
import { button, field } from "./controls";

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true });
export const visible = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
export const lead = (page: Page) => visible(page, "status-lead");
export const note = (page: Page) =>
  page.getByRole("textbox", { name: /problem/ });
export const bookingsOf = async (customer) =>
  (await customer.call("GET /bookings")).items;

/** 20% off, for one use, unless `terms` say otherwise. */
export const addCoupon = (firm, terms) =>
  firm.operator.call("POST /operator/coupons", {
    body: {
      percentOff: 20,
      maxUses: 1,
      perUserLimit: 1,
      minOrderMinor: 0,
      validFrom: toIso(0),
      validTo: toIso(TEST_START + 9 * DAY),
      ...terms,
    },
  });

/** Gives the firm a name, a phone and weekdays from 08:00 to 18:00, with one provider who is offline. */
export async function openOnWeekdays(firm) {
  await firm.operator.call("PATCH /operator/settings", {
    body: {
      name: "Pipes & Co",
      phone: "+442079460958",
      openingHours: [1, 2, 3, 4, 5].map((day) => ({
        day,
        from: "08:00",
        to: "18:00",
      })),
    },
  });
  const provider = await firm.addProvider();
  await provider.goOffline();
  return provider;
}

/** A customer in London, with the plumber's form open. */
export async function openForm(firm, openApp, phone = {}) {
  const customer = phone.as ?? (await firm.addCustomer());
  const page: Page = await openApp({
    as: customer,
    at: LONDON,
    path: `/book/${firm.service.id}`,
    ...phone,
  });
  await expect(button(page, "Confirm")).toBeEnabled();
  return { customer, page };
}

/** A free time, or any time of a day that has none. */
export async function pickSlot(page: Page, day: RegExp, time: string) {
  await radio(page, /Schedule/).click();
  await radio(page, day).click();
  await radio(page, time)
    .or(radio(page, `${time} (Not free)`))
    .click();
}

export async function typeTime(page: Page, day: string, time: string) {
  await button(page, "Another time").click();
  await page.getByRole("dialog").getByLabel("Day", { exact: true }).fill(day);
  await page.getByRole("dialog").getByLabel("Time", { exact: true }).fill(time);
}

export async function pickTown(page: Page, town: string) {
  await field(page, "Town or city").fill(town);
  await page.getByTestId("town").filter({ hasText: town }).first().click();
}

export async function confirm(page: Page) {
  await button(page, /^(Confirm|Ask anyway)$/).click();
  await expect(lead(page)).toBeVisible();
}
