import { MINUTE, SECOND } from "@/shared/durations";
import { DELHI, kmNorth, LONDON } from "../support/people";
import { button } from "./support/controls";
import { expect, expectToast, test, untilSocketOpen } from "./support/fixtures";
import { NEARBY, openWaitingProvider } from "./support/provider";

const TOMORROW = "2027-01-11T09:00:00Z";

const offer = (page) => page.getByTestId("open-offer");

/** The countdown is within a few seconds of what the server has left, however slow the machine. */
async function expectCountdown(page, server, provider) {
  const [{ expiresAt }] = await provider.offers();
  await expect
    .poll(async () => {
      const shown = Number(await page.getByRole("timer").innerText());
      return Math.abs(
        shown - (Date.parse(expiresAt) - server.clock.now()) / SECOND,
      );
    })
    .toBeLessThan(3);
}

async function swipe(page, distance) {
  await offer(page).hover();
  const { x, y, width } = await offer(page).boundingBox();
  await page.mouse.move(x + width / 2, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + 30, { steps: 12 });
  await page.mouse.up();
}

test("Now and scheduled offers say when and in which neighbourhood, and neither who nor the address", async ({
  firm,
  openApp,
}) => {
  const { provider, customer, page } = await openWaitingProvider(firm, openApp);

  const later = await customer.book({ scheduledFor: TOMORROW });
  await expect(offer(page)).toContainText(/Scheduled.*Tomorrow at 09:00/);
  const now = await customer.book({ note: "<b>Tap</b> drips %{time}" });
  await expect(offer(page).nth(1)).toContainText(
    /Now.*Needed right away.*Plumber.*2\.4.km away.*US\$50\.00.*Cash.*<b>Tap<\/b> drips %\{time\}/,
  );
  const [{ neighbourhood }] = await provider.offers();
  await expect(offer(page).first()).toContainText(`${neighbourhood} · `);
  await expect(page.getByRole("tab", { name: "Home, 2" })).toBeVisible();
  await expect(page.getByRole("main")).not.toContainText(LONDON.label);
  await expect(page.getByRole("main")).not.toContainText(customer.name);

  await button(offer(page).nth(1), "Decline").click();
  await expect(offer(page)).toHaveCount(1);
  await button(page, "Accept").click();
  await expectToast(page, "Added to your agenda: Tomorrow at 09:00");
  await expect(page.getByTestId("booking-card")).toContainText(
    "Leave by 08:30",
  );
  await expect(page.getByText("Offer ended")).toHaveCount(0);
  expect((await customer.read(later.id)).status).toBe("accepted");
  expect((await customer.read(now.id)).status).toBe("requested");
});

test("an offer for another zone says whose time it shows", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ at: DELHI });
  const customer = await firm.addCustomer();
  await customer.book({ address: DELHI, scheduledFor: "2027-01-11T04:30:00Z" });
  const page = await openApp({ as: provider, at: DELHI });
  await expect(offer(page)).toContainText(
    /10:00.*Time at the address \(UTC\+5:30\)/,
  );
});

for (const minutes of [10, -10]) {
  test(`a phone clock ${minutes} minutes off does not change the countdown`, async ({
    server,
    firm,
    openApp,
  }) => {
    const provider = await firm.addProvider();
    const customer = await firm.addCustomer();
    const page = await openApp({
      as: provider,
      at: NEARBY,
      prepare: (phone) =>
        phone.clock.setSystemTime(server.clock.now() + minutes * MINUTE),
    });
    await expect(page.getByText("Waiting for a job")).toBeVisible();
    await customer.book();
    await expectCountdown(page, server, provider);
  });
}

test("an offer comes back with its remaining time after a reload, and after a server restart", async ({
  server,
  firm,
  openApp,
}) => {
  const { provider, customer, page } = await openWaitingProvider(firm, openApp);
  const first = await customer.book();
  await server.advance(15 * SECOND);
  await page.reload();
  await expectCountdown(page, server, provider);
  await customer.cancel(first.id);

  // This one is offered while the app has no socket to hear it on.
  await page.context().setOffline(true);
  await server.stop();
  await server.start();
  await customer.book();
  await server.advance(10 * SECOND);
  await expect(offer(page)).toHaveCount(0);
  await page.context().setOffline(false);
  await expectCountdown(page, server, provider);
});

test("an offer says why it went", async ({ server, firm, openApp }) => {
  const { customer, page } = await openWaitingProvider(firm, openApp);

  async function expectToGo(end, why) {
    const { id } = await customer.book();
    await expect(offer(page)).toBeVisible();
    await end(id);
    await expect(page.getByText(why)).toBeVisible();
    await expect(offer(page)).toHaveCount(0);
    await button(page, "Dismiss").click();
    await expect(page.getByText(why)).toHaveCount(0);
  }

  await expectToGo(customer.cancel, "The booking was cancelled or moved");
  await expectToGo(() => server.advance(MINUTE), "The time to answer ran out");
  await expectToGo(
    () => page.getByRole("switch").click(),
    "You went offline or are no longer free",
  );
});

test("an offer rings until it is answered", async ({ firm, openApp }) => {
  const { customer, page } = await openWaitingProvider(firm, openApp, {
    prepare: (phone) =>
      phone.addInitScript(() => {
        window.Audio = class extends Audio {
          constructor(source) {
            super(source);
            window.ring = this;
          }
        };
      }),
  });
  await page.getByText("Waiting for a job").click();
  await customer.book();
  await page.waitForFunction(
    () => window.ring?.loop && window.ring.currentTime > 0.5,
  );
  await button(page, "Decline").click();
  await page.waitForFunction(() => window.ring.paused);
});

test("an offer that arrives leaves the active job's button where it was", async ({
  firm,
  openApp,
}) => {
  const { provider, customer, page } = await openWaitingProvider(firm, openApp);
  const { id } = await customer.book();
  await provider.takeTo(id, "en_route");
  await button(page, "Arrived").hover();
  const later = await customer.book({ scheduledFor: TOMORROW });
  await expect(button(page, "Accept")).toBeInViewport({ ratio: 1 });
  await page.mouse.down();
  await page.mouse.up();
  await expect(button(page, "Start work")).toBeVisible();
  expect((await customer.read(later.id)).status).toBe("requested");
});

test("a missed job stands on Home, and can be taken once no colleague is being asked", async ({
  server,
  firm,
  openApp,
}) => {
  const { provider, customer, page } = await openWaitingProvider(firm, openApp);
  const colleague = await firm.addProvider({ at: kmNorth(6) });
  const { id } = await customer.book();
  await expect(offer(page)).toBeVisible();
  await server.advance(MINUTE);

  await button(page, "Take this job").click();
  await expect(page.getByRole("alert")).toContainText(
    "A colleague is being asked",
  );
  await colleague.decline(id);
  await button(page, "Take this job").click();
  await expect(button(page, "Start trip")).toBeVisible();
  await expect(page.getByTestId("missed-job")).toHaveCount(0);
  expect((await customer.read(id)).providerId).toBe(provider.id);
});

test("a Now offer warns of the reservation that accepting it would strand", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, page } = await openWaitingProvider(firm, openApp);
  await customer.book({ scheduledFor: "2027-01-10T13:30:00Z" });
  await expect(offer(page)).toBeVisible();
  await server.advance(MINUTE);
  await customer.book();
  await expect(
    offer(page).filter({ hasText: "Needed right away" }),
  ).toContainText("A customer's time is held with you, today at 13:30");
});

test("an Accept whose reply is lost still ends on the job", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider();
  await (await firm.addCustomer()).book();
  const page = await openApp({ as: provider, at: NEARBY });
  await page.route("**/accept", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, "Accept").click();
  await expect(button(page, "Start trip")).toBeVisible();
  await expect(offer(page)).toHaveCount(0);
  await expect(page.getByText("Offer ended")).toHaveCount(0);
});

for (const [language, forward] of [
  ["en", 1],
  ["ar", -1],
] as const) {
  test(`swiping along the text accepts and against it declines (${language})`, async ({
    firm,
    openApp,
  }) => {
    const provider = await firm.addProvider();
    const customer = await firm.addCustomer();
    const page = await openApp({ as: provider, at: NEARBY, language });
    await page.getByRole("switch").waitFor();

    const declined = await customer.book();
    await swipe(page, 60 * forward);
    await swipe(page, -160 * forward);
    await expect(offer(page)).toHaveCount(0);
    expect((await customer.read(declined.id)).status).toBe("requested");

    const accepted = await customer.book();
    await swipe(page, 160 * forward);
    await expect(page.getByTestId("active-job")).toBeVisible();
    expect((await customer.read(accepted.id)).status).toBe("accepted");
  });
}

test("a new offer raises one browser notification, which leads back to it", async ({
  server,
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider();
  const customer = await firm.addCustomer();
  const { items: earlier } = await provider.call("GET /me/notices");
  await provider.call("POST /me/notices/seen", {
    body: { ids: earlier.map(({ id }) => id) },
  });
  const page = await openApp({
    as: provider,
    at: NEARBY,
    path: "/agenda",
    // Headless Chromium shows none of its own.
    prepare: (phone) =>
      phone.addInitScript(() => {
        window.raised = [];
        window.Notification = class {
          static permission = "granted";
          constructor(title, { body }) {
            window.raised.push(Object.assign(this, { title, body }));
          }
          close() {}
        };
      }),
  });
  await expect(page.getByText("No jobs ahead")).toBeVisible();
  await untilSocketOpen(page);
  await customer.book({ scheduledFor: TOMORROW });
  await expect(page.getByRole("tab", { name: "Home, 1" })).toBeVisible();
  const reported = page.waitForResponse("**/provider/presence");
  await server.advance(SECOND);
  await reported;

  await page.waitForFunction(() => window.raised.length > 0);
  await page.evaluate(() => window.raised[0].onclick());
  await expect(button(page, "Accept")).toBeVisible();
  expect(
    await page.evaluate(() => window.raised.map(({ title }) => title)),
  ).toEqual([expect.stringMatching(/^New job: Mon,? 11 Jan at 09:00$/)]);
});
