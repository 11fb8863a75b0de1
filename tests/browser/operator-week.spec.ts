import { notifications } from "@/lib/i18n/en";
import { MINUTE } from "@/shared/durations";
import { kmNorth, LONDON } from "../support/people";
import { openTestSocket } from "../support/test-socket";
import {
  button,
  field,
  fillIn,
  MARKUP,
  shown,
  topSheet,
} from "./support/controls";
import { expect, expectToast, test, untilSocketOpen } from "./support/fixtures";
import { createSignal } from "./support/signal";

const DESKTOP = { width: 1440, height: 900 };
/** The 11th is a Monday, and London is on UTC. */
const january = (day: number, time: string) => `2027-01-${day}T${time}:00.000Z`;

test.use({ startAt: january(11, "08:00") });

for (const [device, viewport] of Object.entries({
  phone: undefined,
  desktop: DESKTOP,
}))
  test(`a firm's week needs no paper, on a ${device}`, async ({
    server,
    firm,
    openApp,
  }) => {
    test.slow();
    const first = await firm.addProvider({ form: { name: "First provider" } });
    const second = await firm.addProvider({
      form: { name: "Second provider" },
      at: kmNorth(3),
    });
    const customer = await firm.addCustomer({
      name: "Café Élan",
      phone: "+442079460958",
    });
    const page = await openApp({ as: firm.operator, viewport });
    await untilSocketOpen(page);

    const inView = (testId: string) =>
      page.getByTestId(testId).filter({ visible: true });
    const [entries, history, listed] = [
      "diary-entry",
      "booking-history",
      "attention-item",
    ].map(inView);
    const alerts = page.getByRole("group", { name: "Needs attention" });
    const radio = (name: string | RegExp) => page.getByRole("radio", { name });
    const leaveBooking = () =>
      button(page, viewport ? "Close" : "Back").click();
    const answer = (label: string) => button(topSheet(page), label).click();
    async function goTo(section: string | RegExp) {
      if (!viewport) await button(page, "Menu").click();
      await button(page.getByRole("navigation"), section).click();
    }
    async function travelTo(instant: string) {
      server.clock.set(Date.parse(instant));
      for (const provider of [first, second]) await provider.report();
      await server.travelTo(instant);
    }

    await test.step("the diary asks for hours, and one tap gives them", async () => {
      await expect(
        shown(page, "until you give your opening hours"),
      ).toBeVisible();
      await button(page, "Continue set-up").click();
      await button(page, /^Usual week/).click();
      await expect(shown(page, "Ready for bookings")).toBeVisible();
      await goTo("Diary");
      await expect(radio(/^Saturday,? 16 January.*Closed/)).toBeVisible();
    });

    await test.step("Monday: a caller is booked for Wednesday, and moved to Thursday", async () => {
      await button(page, "Book for a caller").click();
      await fillIn(page, {
        "Phone number": "020 7946 0111",
        Name: "Sample caller",
      });
      await inView("job-address").click();
      await topSheet(page).getByRole("textbox").first().fill("5 Example Road");
      await field(page, "Town or city").fill("London");
      await button(topSheet(page), /^London/)
        .first()
        .click();
      await answer("Use this address");
      await radio(/^Schedule/).click();
      await radio(/^Wednesday,? 13 January/).click();
      await radio("10:00").click();
      await button(page, /^Confirm/).click();
      await expect(shown(page, "You can assign it from then")).toBeVisible();

      await button(page, "Move").click();
      await radio(/^Thursday,? 14 January/).click();
      await radio("14:00").click();
      await page.getByRole("main").getByRole("button").last().click();
      await expect(history).toContainText(
        /Moved to another time.*Requested for Thu,? 14 Jan at 14:00/,
      );
      await leaveBooking();
      await radio(/^Thursday,? 14 January · 1 job/).click();
      await expect(entries).toHaveText([/14:00.*Reserved/]);
      await button(page, "Today").click();
    });

    await test.step("Monday: a drop-out rings, and is rescued in three taps", async () => {
      const { id } = await customer.book({
        scheduledFor: january(11, "13:00"),
        note: MARKUP,
      });
      await first.takeTo(id, "accepted");
      await expect(entries).toHaveText([/13:00.*Accepted/]);
      const chat = await openTestSocket(server, customer);
      chat.send({ type: "chat.send", bookingId: id, text: "Mind the dog" });
      await chat.next("chat.message");
      chat.socket.close();
      await second.goOffline();
      await page.evaluate(() => {
        HTMLAudioElement.prototype.play = async () => void (window.rang = true);
      });
      await first.cancel(id, "do not send anyone");
      await page.waitForFunction(() => window.rang);
      await expectToast(page, notifications.concern.dropped);

      await button(alerts, /^First provider dropped out/).click();
      await expect(inView("provider-choice")).toHaveText([
        /Second provider.*Offline/,
        /First provider.*Had this job before/,
      ]);
      await button(page, "Assign to Second provider").click();
      await answer("Assign");
      await expect(history).toContainText(
        /First provider dropped out.*do not send anyone.*Assigned to Second provider/,
      );
      await expect(inView("chat-transcript")).toContainText(
        /Café Élan.*Mind the dog/,
      );
      await expect(shown(page, MARKUP)).toBeVisible();
      await leaveBooking();
      await expect(alerts).toBeHidden();
    });

    await test.step("Monday: the job runs late, goes unpaid and is rated low", async () => {
      const [{ id }] = (await second.call("GET /bookings")).items;
      await travelTo(january(11, "12:50"));
      await second.call("POST /bookings/:id/running-late", {
        params: { id },
        body: { expectedAt: january(11, "13:30") },
      });
      await expect(entries).toHaveText([/13:00.*13:30/]);
      await second.progress(id, "en_route");
      await expect(shown(page, "Travelling")).toBeVisible();
      await second.progress(id, "arrived");
      await second.progress(id, "in_progress");
      await second.call("POST /bookings/:id/progress", {
        params: { id },
        body: { status: "completed", unpaid: true },
      });
      await customer.call("POST /bookings/:id/rating", {
        params: { id },
        body: { stars: 2, comment: "It still drips" },
      });

      await goTo(/^Needs attention ?1$/);
      await expect(listed).toHaveText([
        /US\$50\.00 is unpaid.*Rated 2 out of 5.*It still drips.*7946\s0958/,
      ]);
      await button(listed, "Details").click();
      await button(page, "Mark as paid").click();
      await radio("Bank transfer").click();
      await answer("Mark as paid");
      await expect(inView("payment")).toContainText(
        `Bank transferPaidSettled by ${firm.operator.name}`,
      );
      await leaveBooking();
      await button(listed, "Dealt with").click();
      await expect(shown(page, "Nothing needs you")).toBeVisible();
    });

    await test.step("Tuesday: a booking that nobody can reach says so, and stays listed once expired", async () => {
      await travelTo(january(12, "09:00"));
      await customer.book({
        address: { ...kmNorth(40), label: "Far Farm", countryCode: "GB" },
      });
      await server.advance(3 * MINUTE);
      await expect(listed).toHaveText([/no provider.*out of everyone's range/]);
      await server.advance(8 * MINUTE);
      await expect(listed).toHaveText([/Expired.*7946\s0958/]);
      await button(listed, "Details").click();
      await button(page, "Book again").click();
      await expect(field(page, "Name")).toHaveValue("Café Élan");
      await expect(inView("job-address")).toContainText("Far Farm");
      await button(page, "Back").click();
      await answer("Discard");
      await leaveBooking();
      await button(listed, "Dealt with").click();
      await goTo("Diary");
    });

    await test.step("Thursday: a provider is off sick, and the job that finds nobody is cancelled", async () => {
      await travelTo(january(14, "08:00"));
      await first.accept((await first.offers())[0].bookingId);
      await second.takeTo(
        (await customer.book({ scheduledFor: january(14, "14:00") })).id,
        "accepted",
      );
      await expect(entries).toHaveCount(2);
      if (!viewport) {
        await radio(/^First provider/).click();
        await expect(entries).toHaveText([/Sample caller/]);
      }
      await button(page, /^First provider/).click();
      await answer("Off today");
      await button(topSheet(page), /^Found nobody.*Sample caller/).click();
      await expect(
        inView("provider-choice").filter({ hasText: "Second provider" }),
      ).toContainText("Has another job then");
      await expect(button(page, "Assign to Second provider")).toHaveCount(0);

      await button(page, "Cancel booking").click();
      await answer("Cancel booking");
      await expect(shown(page, "Give a reason")).toBeVisible();
      await field(page, "Reason").fill("Will ring back");
      await answer("Cancel booking");
      await expect(history).toContainText(/Cancelled.*Will ring back/);
      await leaveBooking();
    });

    await test.step("Friday: any booking is found", async () => {
      await travelTo(january(15, "08:00"));
      await goTo("Find a booking");
      const found = inView("booking-card");
      await field(page, "Search").fill("020 7946 0111");
      await expect(found).toHaveText([/Sample caller.*Cancelled/]);
      await field(page, "Search").fill("ELAN");
      await expect(found).toHaveCount(3);
      await button(page, "Provider").click();
      await answer("Second provider");
      await expect(found).toHaveCount(2);
      await button(page, "Dates").click();
      await page.getByLabel("End date").fill("2027-01-12");
      await answer("Use these dates");
      await expect(found).toHaveText([/Completed/]);
      await button(page, "Status").click();
      await answer("Expired");
      await expect(shown(page, "Nothing matches")).toBeVisible();
    });
  });

test("eight providers fit a desktop, with the menu and a booking open, on the firm's own clock", async ({
  firm,
  openApp,
}) => {
  const providers = [];
  for (let km = 1; km <= 8; km++)
    providers.push(
      await firm.addProvider({
        at: kmNorth(km),
        form: { name: `Provider ${km}` },
      }),
    );
  const customer = await firm.addCustomer();
  await providers[0].takeTo(
    (await customer.book({ scheduledFor: january(11, "10:00") })).id,
    "accepted",
  );
  await customer.book({
    scheduledFor: january(11, "11:00"),
    address: { ...kmNorth(40), label: "Far Farm", countryCode: "GB" },
  });
  const page = await openApp({
    as: firm.operator,
    viewport: DESKTOP,
    timezone: "Asia/Kolkata",
  });
  const column = (name: string) =>
    page.getByRole("group", { name, exact: true });

  await expect(column("Nobody")).toContainText("11:00");
  await button(column("Provider 1"), /10:00/).click();
  await expect(page.getByRole("complementary")).toContainText("10:00");
  await expect(button(page.getByRole("navigation"), "Settings")).toBeInViewport(
    { ratio: 1 },
  );
  await expect(button(page, /^Provider 8/)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByTestId("now-line")).toBeInViewport();
  expect(
    await page
      .getByRole("region", { name: "The day, by provider" })
      .evaluate((grid) => grid.scrollWidth - grid.clientWidth),
  ).toBe(0);
});

test("the form for a caller never mixes up two people", async ({
  server,
  firm,
  openApp,
}) => {
  const book = (name: string, phone: string) =>
    firm.operator.call("POST /operator/bookings", {
      body: {
        serviceTypeId: firm.service.id,
        address: { ...LONDON, label: `House of ${name}` },
        caller: { name, phone },
      },
    });
  const { id } = await book("Caller one", "+442079460111");
  await book("Caller two", "+442079460222");
  await server.advance(11 * MINUTE);
  await firm.addProvider();
  const signal = createSignal();
  const page = await openApp({
    as: firm.operator,
    path: `/book?againOf=${id}`,
    prepare: signal.carry,
  });

  await expect(field(page, "Name")).toHaveValue("Caller one");
  await field(page, "Phone number").fill("020 7946 0222");
  await expect(field(page, "Name")).toHaveValue("Caller two");
  await expect(page.getByTestId("job-address")).toContainText(
    "House of Caller two",
  );

  signal.loseAfter("POST /operator/bookings");
  await button(page, /^Confirm/).click();
  await expect(shown(page, "It may have gone through")).toBeVisible();
  signal.regain();
  await field(page, "Name").fill("Caller three");
  await button(page, /^Confirm/).click();
  await expect(shown(page, "Your earlier try went through")).toBeVisible();
  expect(
    (await firm.operator.call("GET /operator/bookings")).items,
  ).toMatchObject([{ customer: { name: "Caller two" } }]);
});
