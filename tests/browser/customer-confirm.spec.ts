import { MINUTE } from "@/shared/durations";
import { LONDON } from "../support/people";
import { button, shown } from "./support/controls";
import {
  bookingsOf,
  confirm,
  lead,
  note,
  openForm,
  pickSlot,
  radio,
  visible,
} from "./support/customer";
import { expect, test } from "./support/fixtures";
import { createSignal } from "./support/signal";

const WEDNESDAY = { scheduledFor: "2027-01-13T09:00:00.000Z" };
const FRIDAY = { scheduledFor: "2027-01-15T09:00:00.000Z" };

/** Confirms Wednesday at 09:00 as the signal goes: just after the request, or just before it. */
async function confirmUnanswered(firm, openApp, { arrives }) {
  await firm.addProvider();
  const signal = createSignal();
  const form = await openForm(firm, openApp, { prepare: signal.carry });
  await pickSlot(form.page, /13 January/, "09:00");
  if (arrives) signal.loseAfter("POST /bookings");
  else signal.lose();
  await button(form.page, "Confirm").click();
  await expect(shown(form.page, "you won't be booked twice")).toBeInViewport();
  return { ...form, signal };
}

test("an unanswered Confirm stands on Home and in My Bookings across a restart, and the form gives way to its booking", async ({
  firm,
  openApp,
}) => {
  const { page, customer, signal } = await confirmUnanswered(firm, openApp, {
    arrives: true,
  });
  await page.goto("/app/");
  await expect(shown(page, "Plumber: no answer yet")).toBeVisible();
  await page.goto("/app/bookings");
  await expect(shown(page, "Plumber: no answer yet")).toBeVisible();
  await button(page, "Open the form").click();
  await expect(shown(page, "you won't be booked twice")).toBeVisible();

  signal.regain();
  await expect(lead(page)).toContainText("13 Jan at 09:00");
  await expect(shown(page, "Your earlier try went through")).toBeVisible();
  expect(await bookingsOf(customer)).toMatchObject([WEDNESDAY]);

  await page.goto(`/app/book/${firm.service.id}`);
  await pickSlot(page, /15 January/, "09:00");
  await confirm(page);
  expect(await bookingsOf(customer)).toMatchObject([FRIDAY, WEDNESDAY]);
});

test("a Confirm that never arrived is called not booked, and the changed day is what gets booked", async ({
  server,
  firm,
  openApp,
}) => {
  const { page, customer, signal } = await confirmUnanswered(firm, openApp, {
    arrives: false,
  });
  await button(page, "Back").click();
  await server.advance(MINUTE);
  signal.regain();
  await expect(shown(page, "Plumber: not booked")).toBeVisible();
  await button(page, "Open the form").click();
  await pickSlot(page, /15 January/, "09:00");
  await confirm(page);
  await expect(shown(page, "went through")).toHaveCount(0);
  expect(await bookingsOf(customer)).toMatchObject([FRIDAY]);
});

test("if the first Confirm had landed, Status says that the later edits were not applied", async ({
  firm,
  openApp,
}) => {
  const { page, customer, signal } = await confirmUnanswered(firm, openApp, {
    arrives: true,
  });
  await pickSlot(page, /15 January/, "09:00");
  signal.regainOnRetry();
  await confirm(page);
  await expect(shown(page, "afterwards were not applied")).toBeVisible();
  expect(await bookingsOf(customer)).toMatchObject([WEDNESDAY]);
});

test("a lost Confirm whose booking has ended since is not called good news", async ({
  firm,
  openApp,
}) => {
  const { page, customer, signal } = await confirmUnanswered(firm, openApp, {
    arrives: true,
  });
  await button(page, "Back").click();
  const [params] = await bookingsOf(customer);
  await firm.operator.call("POST /bookings/:id/cancel", {
    params,
    body: { reason: "No parts" },
  });
  signal.regain();
  await expect(visible(page, "notice")).toContainText("No parts");
  await expect(shown(page, /no answer yet|went through/)).toHaveCount(0);
});

test("a move that had landed shows its time, and says that a later choice was not applied", async ({
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const as = await firm.addCustomer();
  const { id } = await as.book(WEDNESDAY);
  const page = await openApp({ as, path: `/bookings/${id}/reschedule` });
  await pickSlot(page, /14 January/, "09:00");
  await page.route("**/reschedule", (route) =>
    as.reschedule(id, FRIDAY.scheduledFor).then(() => route.continue()),
  );
  await button(page, "Confirm new time").click();
  await expect(page.getByRole("alert")).toContainText("was not applied");
  await expect(visible(page, "booking-card")).toContainText("15 Jan at 09:00");
});

test("the same service, address and time asks first", async ({
  firm,
  openApp,
}) => {
  const as = await firm.addCustomer();
  const { reference } = await as.book();
  const { page } = await openForm(firm, openApp, { as });
  await button(page, "Confirm").click();
  await expect(shown(page, `Booking ${reference} is already`)).toBeVisible();
  await button(page, "Don't book").click();
  expect(await bookingsOf(as)).toHaveLength(1);
  await button(page, "Confirm").click();
  await button(page, "Book another").click();
  await expect(lead(page)).toBeVisible();
  expect(await bookingsOf(as)).toHaveLength(2);
});

test("drafts stored by release 0.1.0 open: a passed day is no choice, and a lost reply is found", async ({
  firm,
  openApp,
}) => {
  const as = await firm.addCustomer();
  await firm.addProvider();
  const page = await openApp({ as, at: LONDON, locale: "en-US" });
  async function openWithDraft(changes) {
    const time = {
      wallTime: Date.UTC(2027, 0, 5, 9),
      secondPass: false,
      pickedIn: "Europe/London",
    };
    const draft = {
      when: { scheduled: true, time },
      note: "Side door",
      couponText: "",
      couponApplied: false,
      ...changes,
    };
    const state = { byService: { [firm.service.id]: draft }, street: "" };
    await page.goto("/health");
    await page.evaluate(
      (stored) => localStorage.setItem("personal.booking-drafts", stored),
      JSON.stringify({ state, version: 0 }),
    );
    await page.goto(`/app/book/${firm.service.id}`);
  }

  await openWithDraft({ editedSinceSent: true });
  await expect(note(page)).toHaveValue("Side door");
  await expect(shown(page, "The day you chose has passed")).toBeVisible();
  await expect(radio(page, /January 10/)).toBeChecked();
  await expect(visible(page, "when-summary")).not.toContainText("Jan");
  await expect(button(page, "Choose a time")).toBeDisabled();
  await expect(visible(page, "weekdays"), "a US week").toHaveText("SMTWTFS");

  await as.book(WEDNESDAY, "lost");
  await openWithDraft({ key: "lost", editedSinceSent: false });
  await expect(lead(page)).toContainText("Jan 13");
});
