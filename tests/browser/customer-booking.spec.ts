import { DAY, toIso } from "@/shared/durations";
import { kmNorth, LONDON, registerPerson } from "../support/people";
import { TEST_START } from "../support/test-server";
import { button, field, shown } from "./support/controls";
import {
  addCoupon,
  bookingsOf,
  confirm,
  lead,
  openForm,
  pickSlot,
  pickTown,
  radio,
  visible,
} from "./support/customer";
import { expect, test } from "./support/fixtures";

test("acceptance check 1: an empty app says that no services are available", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await registerPerson(server, "customer") });
  await expect(shown(page, "No services available yet")).toBeVisible();
});

test("acceptance check 2: the address fills in from the position, and Now takes two taps", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer, at: LONDON });
  await expect(visible(page, "job-address")).toContainText("London");
  await button(page, /Plumber/).click();
  await confirm(page);
  await expect(lead(page)).toContainText("Finding your provider");
  expect(await bookingsOf(customer)).toMatchObject([
    { scheduledFor: null, address: { lat: LONDON.lat } },
  ]);
  await button(page, "Back").click();
  await expect(visible(page, "booking-card")).toContainText("Plumber");
});

test("acceptance check 3: with location denied, a typed address can be booked", async ({
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer });
  await expect(shown(page, "Location is off")).toBeVisible();
  await field(page, "Enter address").fill("5 Example Road");
  await pickTown(page, "Leeds");
  await button(page, /Plumber/).click();
  await confirm(page);
  const [{ address }] = await bookingsOf(customer);
  expect(address.label).toBe("5 Example Road, Leeds, England");
  expect(address.lat).toBeCloseTo(53.8, 1);
  await button(page, "Back").click();
  await expect(visible(page, "job-address")).toContainText("5 Example Road");
});

test("a town that is not found in another script points to Latin letters", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({ as: await firm.addCustomer() });
  await field(page, "Town or city").fill("قريةمجهولة");
  await expect(shown(page, "Try its name in Latin letters")).toBeVisible();
});

test("acceptance check 7: a 20% coupon makes 5000 into 4000, and each refusal has its own message", async ({
  firm,
  openApp,
}) => {
  for (const coupon of [
    { code: "SAVE20" },
    { code: "GONE" },
    { code: "MINE" },
    { code: "OLD", validTo: toIso(DAY) },
    { code: "SOON", validFrom: toIso(TEST_START + 2 * DAY) },
    { code: "BIG", minOrderMinor: 9000 },
  ])
    await addCoupon(firm, coupon);
  await (await firm.addCustomer()).book({ couponCode: "GONE" });
  const { page, customer } = await openForm(firm, openApp);
  await customer.book({
    couponCode: "MINE",
    scheduledFor: "2027-01-13T09:00Z",
  });
  await page.route("**/coupons/check", (route) =>
    route.request().postDataJSON().code === "lost"
      ? route.abort()
      : route.continue(),
  );
  for (const [code, message] of [
    ["old", "expired"],
    ["gone", "used up"],
    ["mine", "already on one of your open bookings"],
    ["soon", /isn't valid yet\. It starts on .*12 Jan at 12:00/],
    ["big", /Minimum not met.*US\$90\.00/],
    [
      "lost",
      /^Can't reach the server\. Check your connection and try again\.$/,
    ],
    ["nope", "Unknown code"],
  ]) {
    await field(page, "Coupon code").fill(code);
    await button(page, "Apply").click();
    await expect(shown(page, message).first()).toBeVisible();
    await expect(shown(page, "booked twice")).toHaveCount(0);
  }
  await field(page, "Coupon code").fill(" save20 ");
  await button(page, "Apply the coupon").click();
  await expect(visible(page, "total")).toHaveText("US$40.00");
  await confirm(page);
  expect(await bookingsOf(customer)).toContainEqual(
    expect.objectContaining({ couponCode: "SAVE20", totalMinor: 4000 }),
  );
});

test("acceptance check 9: a declined card keeps the form and books nothing", async ({
  firm,
  openApp,
}) => {
  const as = await firm.addCustomer();
  await as.addCard("4000000000000002");
  const { page } = await openForm(firm, openApp, { as });
  await radio(page, /0002.*Test payment/).click();
  await button(page, "Confirm").click();
  await expect(page.getByRole("alert")).toContainText("declined");
  expect(await bookingsOf(as)).toEqual([]);
  await radio(page, /Cash/).click();
  await confirm(page);
});

test("a changed price books nothing until the new total is confirmed", async ({
  firm,
  openApp,
}) => {
  const { page, customer } = await openForm(firm, openApp);
  await page.route("**/bookings", async (route) => {
    await firm.operator.call("PATCH /operator/service-types/:id", {
      params: { id: firm.service.id },
      body: { basePriceMinor: 6000 },
    });
    await route.continue();
  });
  await button(page, "Confirm").click();
  await expect(page.getByRole("alert")).toContainText("price has changed");
  await expect(visible(page, "total")).toHaveText("US$60.00");
  expect(await bookingsOf(customer)).toEqual([]);
  await confirm(page);
});

test("the draft outlasts a reload and a new position, and Confirm waits for a connection", async ({
  firm,
  openApp,
}) => {
  await firm.addProvider();
  const { page, customer } = await openForm(firm, openApp);
  const note = "🚿".repeat(500);
  await visible(page, "job-address").click();
  await field(page, "Enter address").fill("Flat 2");
  await button(page, "Use this address").click();
  await pickSlot(page, /13 January/, "09:00");
  await page.getByRole("textbox", { name: /problem/ }).fill(`${note}!`);
  await expect(button(page, "Shorten the note")).toBeDisabled();
  await page.getByRole("textbox", { name: /problem/ }).fill(note);
  await page
    .context()
    .setGeolocation({ latitude: kmNorth(30).lat, longitude: LONDON.lng });
  await page.reload();
  await expect(radio(page, "09:00")).toBeChecked();

  await page.context().setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, "Go online to confirm")).toBeDisabled();
  await page.context().setOffline(false);
  await confirm(page);
  expect(await bookingsOf(customer)).toMatchObject([
    {
      note,
      scheduledFor: "2027-01-13T09:00:00.000Z",
      address: { lat: LONDON.lat, label: expect.stringMatching(/^Flat 2, /) },
    },
  ]);
});

test.describe("without a card gateway", () => {
  test.use({ serverOptions: { cardGateway: undefined } });
  test("cash is the only way to pay, credit comes off the total, and a card saved earlier can be deleted", async ({
    server,
    firm,
    openApp,
  }) => {
    const as = await firm.addCustomer();
    await server.query(
      "update users set reward_balance_minor = 1200 where id = $1",
      [as.id],
    );
    await server.query(
      "insert into cards (id, user_id, gateway_token, brand, last4) values ($1, $1, 'token', 'Visa', '4242')",
      [as.id],
    );
    const { page } = await openForm(firm, openApp, { as });
    await expect(
      page.getByRole("radiogroup", { name: "Payment" }).getByRole("radio"),
    ).toHaveCount(1);
    await expect(button(page, "Add a card")).toBeHidden();
    await expect(shown(page, "Reward credit")).toBeVisible();
    await expect(visible(page, "total")).toHaveText("US$38.00");
    await confirm(page);

    await page.goto("/app/cards");
    await expect(shown(page, "Cash only")).toBeVisible();
    await expect(button(page, "Add a card")).toBeHidden();
    await button(page, /^Delete Visa/).click();
    await button(page, "Delete").click();
    await expect(shown(page, /Visa/)).toHaveCount(0);
  });
});
