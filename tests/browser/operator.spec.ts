import { HOUR, toIso } from "@/shared/durations";
import { LONDON, PASSWORD, registerPerson } from "../support/people";
import { SETUP_CODE } from "../support/test-server";
import {
  button,
  field,
  fillIn,
  MARKUP,
  shown,
  topSheet,
} from "./support/controls";
import { expect, test } from "./support/fixtures";

test("the first operator gets from the set-up link to a job that a provider is offered", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ path: `/?setup=${SETUP_CODE}` });
  await fillIn(page, {
    Name: "Sample operator",
    "Phone number": "020 7946 0958",
    Password: PASSWORD,
  });
  await button(page, "Create account").click();

  await expect(field(page, "Currency code")).toHaveValue("GBP");
  await field(page, "Plumber").fill("1,234");
  await page.getByRole("radio", { name: "INR" }).click();
  await expect(field(page, "Electrician")).toHaveValue("400");
  await button(page, "Add these services").click();
  await expect(shown(page, "could be read two ways")).toBeVisible();
  await field(page, "Plumber").fill("449,50");
  await button(page, "Add these services").click();

  await expect(shown(page, "Customers can see your services")).toBeVisible();
  const provider = await registerPerson(server, "provider");
  await button(page, /^Approve your first provider/).click();
  await button(page, "Approve").click();
  await expect(button(page, "Withdraw approval")).toBeVisible();
  await button(page, "Menu").click();
  await button(page, "Set-up").click();
  await expect(shown(page, "Ready for bookings")).toBeVisible();

  const customer = await registerPerson(server, "customer");
  const { items } = await customer.call("GET /service-types");
  expect(items).toHaveLength(4);
  const { id } = items.find(({ nameByLang }) => nameByLang.en === "Plumber");
  await provider.call("PATCH /provider/profile", {
    body: { serviceTypeIds: [id] },
  });
  await provider.call("PUT /provider/presence", {
    body: { online: true, ...LONDON },
  });
  await customer.call("POST /bookings", {
    body: { serviceTypeId: id, address: LONDON, paymentMethod: "cash" },
  });
  expect((await provider.call("GET /provider/offers")).items).toMatchObject([
    { totalMinor: 44950, currency: "INR" },
  ]);
});

test("bookings at risk come first, show their offers, and are cancelled with a reason", async ({
  server,
  firm,
  openApp,
}) => {
  const inHours = (hours: number) => ({
    scheduledFor: toIso(server.clock.now() + hours * HOUR),
  });
  const provider = await firm.addProvider({
    form: { name: "Sample provider" },
  });
  const served = await firm.addCustomer({ name: "Served customer" });
  await provider.accept((await served.book(inHours(1.2))).id);
  const page = await openApp({ as: firm.operator });
  const cards = page.getByTestId("booking-card").filter({ visible: true });
  await expect(cards).toHaveCount(1);

  const second = await firm.addProvider({ form: { name: "Second provider" } });
  const waiting = await firm.addCustomer({ name: "Waiting customer" });
  const { id } = await waiting.book({ ...inHours(1.5), note: MARKUP });
  await second.decline(id);
  await expect(cards).toHaveText([
    /Waiting customer.*no provider yet.*Second provider declined/,
    /Served customer.*Sample provider accepted/,
  ]);

  await button(cards.first(), "Details").click();
  await expect(page.getByTestId("booking-history")).toContainText(
    /Offered to Second provider.*Second provider declined/,
  );
  await expect(shown(page, MARKUP)).toBeVisible();
  await button(page, "Cancel booking").click();
  await button(topSheet(page), "Cancel booking").click();
  await expect(shown(page, "Give a reason")).toBeVisible();
  await field(page, "Reason").fill("Nobody is free");
  await button(topSheet(page), "Cancel booking").click();
  await expect(page.getByTestId("booking-history")).toContainText("Cancelled");
  await button(page, "Back").click();
  await expect(cards).toHaveText([/Served customer/]);
  expect(await waiting.read(id)).toMatchObject({
    cancelCause: "operator",
    cancelReason: "Nobody is free",
  });

  await button(cards, "Cancel booking").click();
  await expect(topSheet(page)).toContainText("Served customer");
  await field(page, "Reason").fill("Asked by phone");
  await button(topSheet(page), "Cancel booking").click();
  await expect(shown(page, "No open bookings")).toBeVisible();
});

test("a service is added, edited and switched off, and closing asks before losing it", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({ as: firm.operator, path: "/services" });
  await button(page, "Add a service").click();
  await fillIn(page, { Price: "١٩٫٩٩", "Duration (min)": "2" });
  await button(page, "Save").click();
  await expect(
    shown(page, "Give a name in at least one language"),
  ).toBeVisible();
  await expect(shown(page, "Enter 5 to 1440 minutes")).toBeVisible();
  await button(topSheet(page), "Close").click();
  await button(page, "Keep editing").click();
  await fillIn(page, {
    "Name (English)": MARKUP,
    "Name (Español)": "Pintor",
    "Duration (min)": "९०",
  });
  await page.getByRole("radio", { name: "Painting" }).click();
  await button(page, "Save").click();

  await button(page, /US\$19\.99/).click();
  await expect(field(page, "Name (English)")).toHaveValue(MARKUP);
  await field(page, "Name (Español)").fill("");
  await page.getByRole("switch").click();
  await button(page, "Save").click();
  await expect(button(page, /US\$19\.99.*Off/)).toContainText(MARKUP);
  const { items } = await firm.operator.call("GET /operator/service-types");
  expect(items.find(({ active }) => !active)).toEqual({
    id: expect.any(String),
    nameByLang: { en: MARKUP },
    icon: "format-paint",
    basePriceMinor: 1999,
    currency: "USD",
    durationMinutes: 90,
    active: false,
  });
});

test("a coupon is made by percent, with dates in the phone's zone, then changed to an amount", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({
    as: firm.operator,
    path: "/coupons",
    timezone: "Asia/Kolkata",
  });
  const customer = await firm.addCustomer();
  const total = async () =>
    (
      await customer.call("POST /coupons/check", {
        body: { code: "spring", serviceTypeId: firm.service.id },
      })
    ).totalMinor;

  await button(page, "Add a coupon").click();
  await fillIn(page, { Code: " spring ", "Percent off": "20%" });
  await page.getByLabel("End date").fill("2026-12-01");
  await button(page, "Save").click();
  await expect(shown(page, "The end can't be before the start")).toBeVisible();
  await page.getByLabel("End date").fill("2027-03-01");
  await page.getByLabel("End time").fill("23:30");
  await button(page, "Save").click();
  await button(page, /^SPRING.*20%/).click();
  expect(await total()).toBe(4000);

  await page.getByRole("radio", { name: "Amount off" }).click();
  await field(page, "Amount off").fill("7,5");
  await button(page, "Save").click();
  await expect(button(page, /^SPRING.*US\$7\.50/)).toBeVisible();
  expect(await total()).toBe(4250);
  const [{ validTo }] = (await firm.operator.call("GET /operator/coupons"))
    .items;
  expect(Date.parse(validTo)).toBe(Date.parse("2027-03-01T18:00:00Z"));

  await button(page, "Add a coupon").click();
  await fillIn(page, { Code: "Spring", "Percent off": "5" });
  await button(page, "Save").click();
  await expect(shown(page, "already exists")).toBeVisible();
});

test("a country's emergency contacts are added, moved, edited and deleted", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({
    as: firm.operator,
    path: "/emergency-contacts",
  });
  const rows = page.getByTestId("listed-contact");
  await button(page, "Change").click();
  await field(page, "Search").fill("morocco");
  await button(page, "Morocco").click();
  await button(page, "Add a contact").click();
  await fillIn(page, { Label: "Police", Number: "call us" });
  await button(page, "Save").click();
  await expect(shown(page, "a phone can dial")).toBeVisible();
  await field(page, "Number").fill("١٩");
  await button(page, "Save").click();
  await expect(rows).toHaveCount(1);
  await button(page, "Add a contact").click();
  await fillIn(page, { Label: "Night desk", Number: "150" });
  await button(page, "Save").click();
  await button(page, "Move Night desk up").click();
  await expect(rows).toHaveText([/Night desk150/, /Police19/]);

  await button(page, "Edit Police").click();
  await field(page, "Number").fill("190");
  await button(page, "Save").click();
  await button(page, "Delete Night desk").click();
  await button(page, "Delete").click();
  await expect(rows).toHaveText([/Police190/]);
  const { items } = await firm.operator.call("GET /emergency", {
    query: { country: "MA" },
  });
  expect(items).toMatchObject([{ label: "Police", number: "190" }]);
});

test("approval is withdrawn only after a question", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ form: { name: MARKUP } });
  const page = await openApp({ as: firm.operator, path: "/providers" });
  await button(page, "Withdraw approval").click();
  await expect(topSheet(page)).toContainText(MARKUP);
  await button(topSheet(page), "Withdraw approval").click();
  await expect(shown(page, "Pending approval")).toBeVisible();
  expect(await provider.call("GET /provider/profile")).toMatchObject({
    approved: false,
  });
});

test("sets the referral amount, and a temporary password that signs in", async ({
  firm,
  openApp,
}) => {
  const { phone } = await firm.addCustomer({ phone: "+442079460958" });
  const page = await openApp({ as: firm.operator, path: "/firm" });
  await button(page, /^Referral reward/).click();
  await field(page, "Amount").fill("12,50");
  await button(page, "Save").click();
  await expect(button(page, /^Referral reward/)).toContainText("US$12.50");

  await button(page, /^Temporary password/).click();
  await field(page, "Phone number").fill("020 7946 0000");
  await button(page, "Replace their password").click();
  await expect(
    shown(page, "No customer or provider has that number"),
  ).toBeVisible();
  await field(page, "Phone number").fill("020 7946 0958");
  await button(page, "Replace their password").click();
  const password = await page.getByTestId("temporary-password").innerText();
  const { user } = await firm.operator.call("POST /auth/sign-in", {
    body: { phone, password },
  });
  expect(user.phone).toBe(phone);
});

test("a job whose card hold lapsed is listed as unpaid until it is marked paid", async ({
  server,
  firm,
  openApp,
}) => {
  const [customer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  await customer.addCard();
  const { id } = await customer.book({ paymentMethod: "card" });
  await provider.takeTo(id, "in_progress");
  await server.advance(8 * 24 * HOUR);
  await provider.progress(id, "completed");
  await expect
    .poll(async () => (await customer.read(id)).paymentStatus)
    .toBe("unpaid");

  const page = await openApp({ as: firm.operator, path: "/unpaid" });
  await button(page, "Mark as paid").click();
  await button(topSheet(page), "Mark as paid").click();
  await expect(shown(page, "Nothing is unpaid")).toBeVisible();
  expect((await customer.read(id)).paymentStatus).toBe("paid");
});
