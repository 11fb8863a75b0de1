import { MINUTE } from "@/shared/durations";
import { kmNorth, LONDON } from "../support/people";
import { button, shown } from "./support/controls";
import { expect, test, untilSocketOpen } from "./support/fixtures";
import { acceptedJob, NEARBY } from "./support/provider";

const TOMORROW = "2027-01-11T09:00:00Z";

const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });

const newestNotice = (page) => page.getByTestId("notice").first();

const spacedPhone = ({ phone }) => phone.replace(/^(\+44)(\d{4})/, "$1 $2 ");

test("a cash job goes from Start trip to Cash received, sharing the position on the way", async ({
  firm,
  openApp,
}) => {
  const { provider, customer, read } = await acceptedJob(firm);
  const page = await openApp({ as: provider, at: NEARBY });
  await expect(page.getByTestId("active-job")).toContainText(LONDON.label);
  await expect(page.getByTestId("active-job")).toContainText(
    spacedPhone(customer),
  );
  await expect(page.getByTestId("active-job")).toContainText(
    (await read()).reference,
  );
  const sharedLat = async () => (await read()).lastPosition?.lat;
  expect(await sharedLat()).toBeUndefined();

  await button(page, "Start trip").dblclick();
  await expect.poll(sharedLat).toBeCloseTo(NEARBY.lat, 5);
  expect((await read()).status).toBe("en_route");
  const { lat, lng } = kmNorth(1);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await expect.poll(sharedLat).toBeCloseTo(lat, 5);

  await button(page, "Arrived").click();
  await button(page, "Start work").click();
  await button(page, "Complete").click();
  await expect(heading(page, "Did you receive US$50.00?")).toBeVisible();
  await button(page, "Not yet").click();
  expect((await read()).status).toBe("in_progress");
  await button(page, "Complete").click();
  await button(page, "Cash received").click();
  await expect(page.getByText("Waiting for a job")).toBeVisible();
  expect(await read()).toMatchObject({
    status: "completed",
    paymentStatus: "paid",
  });

  await page.getByRole("tab", { name: "Agenda" }).click();
  await page.getByRole("radio", { name: "Past" }).click();
  await page.getByTestId("booking-card").click();
  await expect(page.getByText("Received in cash")).toBeVisible();
});

test("a provider who is not paid finishes the job as unpaid", async ({
  firm,
  openApp,
}) => {
  const { provider, id, read } = await acceptedJob(firm, {}, "in_progress");
  const page = await openApp({
    as: provider,
    at: NEARBY,
    path: `/bookings/${id}`,
  });
  await button(page, "Complete").click();
  await button(page, "Finish unpaid").click();
  await expect(shown(page, "Not paid. The firm follows it up")).toBeVisible();
  expect(await read()).toMatchObject({
    status: "completed",
    paymentStatus: "unpaid",
  });
});

test("Cash received after an operator's cancellation says that nothing was recorded", async ({
  firm,
  openApp,
}) => {
  const { provider, id } = await acceptedJob(firm, {}, "in_progress");
  const page = await openApp({ as: provider, at: NEARBY });
  await button(page, "Complete").click();
  await page.route("**/progress", async (route) => {
    await firm.operator.call("POST /bookings/:id/cancel", {
      params: { id },
      body: { reason: "Booked twice" },
    });
    await route.continue();
  });
  await button(page, "Cash received").click();
  await expect(page.getByRole("dialog")).toContainText(
    "no payment was recorded",
  );
  await button(page, "Done").click();
  await expect(newestNotice(page)).toContainText("Booked twice");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a job that the operator assigns appears with who and what is at the door", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ online: false });
  const page = await openApp({ as: provider, at: NEARBY });
  await untilSocketOpen(page);
  const customer = await firm.addCustomer();
  const { id } = await customer.book({
    address: {
      ...LONDON,
      approximate: true,
      directions: "Gate code 4821",
      personOnSite: { name: "Sample tenant", phone: "+447400123456" },
    },
  });
  await firm.operator.call("POST /operator/bookings/:id/assign", {
    params: { id },
    body: { providerId: provider.id },
  });
  await expect(newestNotice(page)).toContainText("gave you this job");
  await expect(page.getByTestId("active-job")).toContainText(
    /Approximate.*Gate code 4821.*Sample tenant.*\+44\s7400\s123456/,
  );
  await expect(button(page, "Start trip")).toBeEnabled();
});

test("a card job completes without a question about cash", async ({
  firm,
  openApp,
}) => {
  const { provider, read } = await acceptedJob(
    firm,
    { paymentMethod: "card" },
    "in_progress",
  );
  const page = await openApp({ as: provider, at: NEARBY });
  await expect(page.getByText("By card. Collect nothing")).toBeVisible();
  await button(page, "Complete").click();
  await expect.poll(async () => (await read()).paymentStatus).toBe("paid");
});

test("a scheduled job says when to leave and when Start trip opens, and then that it is late, when a new time can be given", async ({
  server,
  firm,
  openApp,
}) => {
  const { provider, read } = await acceptedJob(firm, {
    scheduledFor: TOMORROW,
  });
  const page = await openApp({ as: provider, at: NEARBY, path: "/agenda" });
  await expect(heading(page, "Tomorrow")).toBeVisible();
  const row = page.getByTestId("booking-card");
  await expect(row).toContainText(
    /09:00.*Leave by 08:30.*Start trip opens: 07:00/,
  );
  await row.click();
  await expect(
    button(page, "Start trip opens: Tomorrow at 07:00"),
  ).toBeDisabled();

  await server.travelTo("2027-01-11T07:00:00Z");
  await expect(button(page, "Start trip")).toBeEnabled();
  await server.travelTo("2027-01-11T08:31:00Z");
  await expect(heading(page, "Time to leave")).toBeVisible();
  await server.travelTo("2027-01-11T09:16:00Z");
  await expect(heading(page, "You're late")).toBeVisible();

  await button(page, "Running late").click();
  await button(page, "09:40").click();
  await expect(shown(page, "You said you'll be there at 09:40")).toBeVisible();
  expect((await read()).expectedAt).toBe("2027-01-11T09:40:00.000Z");
});

test("a second trip cannot start while a job is under way", async ({
  server,
  firm,
  openApp,
}) => {
  const { provider, customer } = await acceptedJob(firm, {}, "in_progress");
  const { id } = await customer.book({ scheduledFor: "2027-01-10T15:00:00Z" });
  await provider.accept(id);
  await server.advance(61 * MINUTE);
  const page = await openApp({
    as: provider,
    at: NEARBY,
    path: `/bookings/${id}`,
  });
  await expect(button(page, "Finish your active job first")).toBeDisabled();
});

test("a job leads to the maps and to the chat", async ({ firm, openApp }) => {
  const { provider, id } = await acceptedJob(firm);
  const page = await openApp({
    as: provider,
    at: NEARBY,
    prepare: (phone) =>
      phone.addInitScript(() => (window.open = (url) => (window.opened = url))),
  });
  await button(page, "Open in maps").click();
  expect(await page.evaluate(() => window.opened)).toMatch(
    /to=51\.507400,-0\.127800$/,
  );
  await button(page, "Chat").click();
  await expect(page).toHaveURL(`/app/bookings/${id}/chat`);
});

test("cancelling needs a reason, keeps it through a failure, and hands the job back", async ({
  firm,
  openApp,
}) => {
  const { provider, customer, id, read } = await acceptedJob(firm, {
    scheduledFor: TOMORROW,
  });
  const page = await openApp({
    as: provider,
    at: NEARBY,
    path: `/bookings/${id}`,
  });
  await button(page, "Cancel job").click();
  const confirm = button(page.getByRole("dialog"), "Cancel job");
  await confirm.click();
  await expect(
    page.getByText("Give a reason of up to 500 characters."),
  ).toBeVisible();

  await button(page, "Vehicle trouble").click();
  await page.route("**/cancel", (route) => route.abort(), { times: 1 });
  await confirm.click();
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText(
    "Can't reach the server",
  );
  await confirm.click();

  await expect(heading(page, "Job cancelled")).toBeVisible();
  await expect(page.getByRole("main")).not.toContainText(LONDON.label);
  await expect(page.getByRole("main")).not.toContainText(spacedPhone(customer));
  expect(await read()).toMatchObject({
    cancelCause: "provider_dropped",
    cancelReason: "Vehicle trouble",
    replacedById: expect.any(String),
  });
});

test("the provider is told when the customer cancels", async ({
  firm,
  openApp,
}) => {
  const { provider, customer, id } = await acceptedJob(firm, {}, "en_route");
  const page = await openApp({ as: provider, at: NEARBY });
  await expect(button(page, "Arrived")).toBeVisible();
  await expect
    .poll(async () => (await customer.read(id)).lastPosition)
    .toBeDefined();
  await untilSocketOpen(page);
  await customer.cancel(id);
  await expect(newestNotice(page)).toContainText("The customer cancelled");
  await expect(page.getByTestId("active-job")).toHaveCount(0);
});

test("going offline with a job ahead says that it stays", async ({
  firm,
  openApp,
}) => {
  const { provider, read } = await acceptedJob(firm, {
    scheduledFor: TOMORROW,
  });
  const page = await openApp({ as: provider, at: NEARBY });
  await expect(page.getByTestId("booking-card")).toBeVisible();
  await page.getByRole("switch").click();
  await expect(page.getByText("Your accepted job stays yours")).toBeVisible();
  await button(page, "Go offline").click();
  await expect(page.getByRole("switch")).not.toBeChecked();
  await expect(page.getByTestId("booking-card")).toBeVisible();
  expect((await read()).status).toBe("accepted");
});
