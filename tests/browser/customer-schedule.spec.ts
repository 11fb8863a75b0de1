import { MINUTE } from "@/shared/durations";
import { LONDON, NEW_YORK } from "../support/people";
import { TEST_START } from "../support/test-server";
import { button, field, shown } from "./support/controls";
import {
  bookingsOf,
  confirm,
  lead,
  openForm,
  pickSlot,
  pickTown,
  radio,
  typeTime,
  visible,
} from "./support/customer";
import { expect, test } from "./support/fixtures";

const IN_NEW_YORK = { at: NEW_YORK, timezone: "America/New_York" };
const bookedTime = async (customer) =>
  (await bookingsOf(customer))[0]?.scheduledFor;

test("acceptance check 6: 30 minutes ahead is refused, as is 31 days, each with the nearest time one tap away", async ({
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const { page, customer } = await openForm(firm, openApp);
  await radio(page, /Schedule/).click();
  for (const [day, limit, nearest] of [
    ["2027-01-10", "at least 1 hour", /^Use Today at 13:30/],
    ["2027-02-10", "at most 30 days", /^Use .*9 Feb at 12:00/],
  ]) {
    await typeTime(page, day, "12:30");
    await button(page, "Use this time").click();
    await button(page, "Confirm").click();
    await expect(page.getByRole("alert")).toContainText(limit);
    expect(await bookingsOf(customer)).toEqual([]);
    await button(page, nearest).click();
  }
  await confirm(page);
  expect(await bookedTime(customer)).toBe("2027-02-09T12:00:00.000Z");
});

test("a slot that goes stale drops away, and Confirm offers Now", async ({
  server,
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const { page, customer } = await openForm(firm, openApp);
  await pickSlot(page, /10 January/, "13:30");
  await server.advance(35 * MINUTE);
  await expect(radio(page, "13:30")).toBeHidden();
  await button(page, "Confirm").click();
  await button(page, "Switch to Now").click();
  await confirm(page);
  expect(await bookedTime(customer)).toBeNull();
});

test("a phone in London books for Delhi, keeping the clock time", async ({
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const { page, customer } = await openForm(firm, openApp);
  await pickSlot(page, /12 January/, "10:00");
  await visible(page, "job-address").click();
  await field(page, "Enter address").fill("5 Janpath");
  await pickTown(page, "New Delhi");
  await button(page, "Use this address").click();
  await expect(shown(page, "another time zone. We kept 10:00")).toBeVisible();
  await expect(shown(page, "Nobody covers this address")).toBeVisible();
  await confirm(page);
  await expect(lead(page).getByRole("heading")).toHaveText(/12 Jan at 10:00$/);
  await expect(
    lead(page).getByText("Time at the address (UTC+5:30)"),
  ).toHaveCount(1);
  expect(await bookedTime(customer)).toBe("2027-01-12T04:30:00.000Z");
});

test("a phone clock 10 minutes fast changes no slot or countdown", async ({
  server,
  firm,
  openApp,
}) => {
  await server.travelTo(TEST_START + 21 * MINUTE);
  await firm.addProvider();
  const { page } = await openForm(firm, openApp, {
    prepare: (page) => page.clock.install({ time: TEST_START + 31 * MINUTE }),
  });
  await pickSlot(page, /10 January/, "13:30");
  await radio(page, /Nearest free/).click();
  await confirm(page);
  await expect(visible(page, "countdown")).toHaveText(/^(10:00|9:\d\d)$/);
});

test.describe("when New York's clocks go forward", () => {
  test.use({ startAt: "2027-03-01T12:00:00Z" });
  test("02:30 is refused with the reason, and the search starts 24 elapsed hours before", async ({
    firm,
    openApp,
  }) => {
    await firm.addProvider({ at: NEW_YORK });
    const { page, customer } = await openForm(firm, openApp, IN_NEW_YORK);
    await pickSlot(page, /14 March/, "09:00");
    await typeTime(page, "2027-03-14", "02:30");
    await expect(page.getByRole("alert")).toContainText("clocks go forward");
    await button(page, "Close").click();
    await expect(visible(page, "when-summary")).toContainText(
      "13 Mar at 08:00",
    );
    await confirm(page);
    expect(await bookedTime(customer)).toBe("2027-03-14T13:00:00.000Z");
  });
});

test.describe("when New York's clocks go back", () => {
  test.use({ startAt: "2027-10-20T12:00:00Z" });
  test("01:30 is shown twice, told apart", async ({ firm, openApp }) => {
    await firm.addProvider({ at: NEW_YORK });
    const { page, customer } = await openForm(firm, openApp, IN_NEW_YORK);
    await pickSlot(page, / 7 November/, "09:00");
    await button(page, "Show night times").click();
    await expect(radio(page, /^01:30/)).toHaveCount(2);
    await radio(page, "01:30 (after clocks go back)").click();
    await confirm(page);
    expect(await bookedTime(customer)).toBe("2027-11-07T06:30:00.000Z");
  });
});

test("a reschedule opens the replacement, and Back leads Home", async ({
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const as = await firm.addCustomer();
  const { id } = await as.book({ scheduledFor: "2027-01-13T09:00:00Z" });
  const page = await openApp({ as, at: LONDON, path: `/bookings/${id}` });
  await button(page, "Reschedule").click();
  await expect(radio(page, /13 January/)).toBeChecked();
  await pickSlot(page, /15 January/, "14:00");
  await button(page, "Confirm new time").click();
  await expect(lead(page)).toContainText("15 Jan at 14:00");
  await expect(
    page.getByRole("status").getByText("You moved your booking"),
  ).toBeVisible();
  await button(page, "Back").click();
  await expect(visible(page, "booking-card")).toContainText("15 Jan at 14:00");
});

test("Schedule brings every day into view, a day its slots, and Earliest takes the first", async ({
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const { page, customer } = await openForm(firm, openApp);
  await radio(page, /Schedule/).click();
  await expect(radio(page, / 9 February/)).toBeInViewport({ ratio: 1 });
  await radio(page, /13 January/).click();
  await expect(radio(page, "09:00")).toBeInViewport();
  await button(page, /^Earliest/).click();
  await confirm(page);
  expect(await bookedTime(customer)).toBe("2027-01-10T13:30:00.000Z");
});
