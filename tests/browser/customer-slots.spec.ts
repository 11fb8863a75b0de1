import { MINUTE } from "@/shared/durations";
import { LONDON } from "../support/people";
import { button, shown } from "./support/controls";
import {
  addCoupon,
  bookingsOf,
  confirm,
  lead,
  note,
  openForm,
  openOnWeekdays,
  radio,
  typeTime,
  visible,
} from "./support/customer";
import { expect, test } from "./support/fixtures";

// The clock starts at noon on Sunday 10 January.

const timesShown = (page) =>
  page.getByRole("radiogroup", { name: "Time" }).getByRole("radio");
const freeTimes = (within) => visible(within, "free-times").getByRole("button");

test("a closed firm says when it opens, and the calendar shows only times that it can keep", async ({
  firm,
  openApp,
}) => {
  const provider = await openOnWeekdays(firm);
  await provider.call("PATCH /provider/profile", {
    body: { daysOff: ["2027-01-14"] },
  });
  const { page, customer } = await openForm(firm, openApp);
  await expect(shown(page, "Nobody is free right now")).toBeVisible();
  await expect(shown(page, "closed until tomorrow at 08:00")).toBeVisible();
  await button(page, "Earliest free: Tomorrow at 09:00").click();
  await expect(visible(page, "when-summary")).toContainText(
    "Tomorrow at 09:00",
  );
  await expect(visible(page, "weekdays")).toHaveText("MTWTFSS");

  await radio(page, /16 January, Closed$/).click();
  await expect(shown(page, "We're closed on this day")).toBeVisible();
  await expect(timesShown(page)).toHaveCount(0);
  await radio(page, /14 January, Nobody free$/).click();
  await radio(page, "10:00 (Not free)").click();
  await expect(shown(page, "Nobody is free at that time")).toBeVisible();
  await expect(button(page, "Ask anyway")).toBeEnabled();
  await typeTime(page, "2027-01-17", "03:00");
  await button(page, "Use this time").click();
  await expect(shown(page, "That is outside our hours")).toBeVisible();

  await radio(page, /13 January$/).click();
  await expect(timesShown(page).first()).toHaveText("08:00");
  await expect(timesShown(page).last()).toHaveText("17:00");
  await typeTime(page, "2027-01-13", "10:10");
  await button(page, "Use this time").click();
  await button(page, "Confirm").click();
  await expect(lead(page)).toContainText("Your time is reserved");
  expect(await bookingsOf(customer)).toMatchObject([
    { scheduledFor: "2027-01-13T10:10:00.000Z", reserved: true },
  ]);
});

test("a slot lost to another customer keeps the form and offers the nearest; asking anyway waits, and a move reserves", async ({
  firm,
  openApp,
}) => {
  await openOnWeekdays(firm);
  const rival = await firm.addCustomer();
  const { page, customer } = await openForm(firm, openApp);
  await note(page).fill("Leaking tap");
  await radio(page, /Schedule/).click();
  await radio(page, /12 January/).click();
  await radio(page, "10:00").click();
  const loseSlot = (path: string, scheduledFor: string) =>
    page.route(
      path,
      (route) => rival.book({ scheduledFor }).then(() => route.continue()),
      { times: 1 },
    );

  await loseSlot("**/bookings", "2027-01-12T10:00Z");
  await button(page, "Confirm").click();
  await expect(page.getByRole("alert")).toContainText("no longer free");
  await expect(freeTimes(page)).toHaveText(["08:00", "08:30", "11:30"]);
  await expect(note(page)).toHaveValue("Leaking tap");
  expect(await bookingsOf(customer)).toEqual([]);
  await button(page, "Ask anyway").click();
  await expect(lead(page)).toContainText("On the waiting list");

  await button(lead(page), "11:30").click();
  await expect(radio(page, "11:30")).toBeChecked();
  await loseSlot("**/reschedule", "2027-01-12T11:30Z");
  await button(page, "Confirm new time").click();
  await button(page.getByRole("alert"), "13:00").click();
  await button(page, "Confirm new time").click();
  await expect(lead(page)).toContainText(/Your time is reserved.*13:00/);
  expect(await bookingsOf(customer)).toMatchObject([
    { note: "Leaking tap", reserved: true },
  ]);
});

test("an expired Now booking leads with the earliest free time, with its coupon and an unsent note; unaccepted two hours before, other times are offered", async ({
  server,
  firm,
  openApp,
}) => {
  await openOnWeekdays(firm);
  await addCoupon(firm, { code: "SAVE20" });
  const as = await firm.addCustomer();
  const { id } = await as.book({ couponCode: "SAVE20", note: "Leaking tap" });
  const { page } = await openForm(firm, openApp, { as });
  await note(page).fill("Now the sink too");
  await server.advance(11 * MINUTE);
  await page.goto(`/app/bookings/${id}`);
  await expect(lead(page)).toContainText("closed until tomorrow at 08:00");
  await expect(button(page, /Call Pipes & Co/)).toBeInViewport();
  await button(page, "Earliest free: Tomorrow at 09:00").click();
  await expect(visible(page, "total")).toHaveText("US$40.00");
  await confirm(page);
  expect((await bookingsOf(as))[0]).toMatchObject({
    scheduledFor: "2027-01-11T09:00:00.000Z",
    note: "Now the sink too",
    address: LONDON,
    totalMinor: 4000,
  });

  await button(page, "Back").click();
  await server.travelTo("2027-01-11T07:00Z");
  await expect(freeTimes(page.getByTestId("notice"))).toHaveCount(3);
  await visible(page, "booking-card").click();
  await expect(lead(page)).toContainText("No provider has accepted yet");
  await freeTimes(lead(page)).last().click();
  await expect(button(page, "Confirm new time")).toBeEnabled();
});
