import { expect, type Page } from "@playwright/test";
import { LONDON } from "../../support/people";
import { button, field } from "./controls";

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole("radio", { name, exact: true });
export const visible = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });
export const lead = (page: Page) => visible(page, "status-lead");
export const bookingsOf = async (customer) =>
  (await customer.call("GET /bookings")).items;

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

export async function pickSlot(page: Page, day: RegExp, time: string) {
  await radio(page, /Schedule/).click();
  await radio(page, day).click();
  await radio(page, time).click();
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
  await button(page, "Confirm").click();
  await expect(lead(page)).toBeVisible();
}
