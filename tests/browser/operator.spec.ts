import { HOUR, toIso } from "@/shared/durations";
import { LONDON, PASSWORD, PLUMBER, registerPerson } from "../support/people";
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

  await expect(page.getByRole("radio", { name: "GBP" })).toBeChecked();
  await field(page, "Plumber").fill("1,234");
  await page.getByRole("radio", { name: "INR" }).click();
  await expect(field(page, "Electrician")).toHaveValue("400");
  await button(page, "Add these services").click();
  await expect(shown(page, "could be read two ways")).toBeVisible();
  await field(page, "Plumber").fill("449,50");
  await button(page, "Add these services").click();

  await expect(shown(page, "Customers can see your services")).toBeVisible();
  await button(page, /^Always open/).click();
  await expect(button(page, /^Opening hours.*Around the clock/)).toBeVisible();
  const provider = await registerPerson(server, "provider");
  await button(page, /^Approve your first provider/).click();
  await button(page, "Approve").click();
  await expect(button(page, "Withdraw approval")).toBeVisible();
  await button(page, "Menu").click();
  await button(page, "Set-up").click();
  await expect(shown(page, /^Nobody offers: .*Plumber/)).toBeVisible();
  await expect(shown(page, "Ready for bookings")).toBeHidden();

  const customer = await registerPerson(server, "customer");
  const { items } = await customer.call("GET /service-types");
  expect(items).toHaveLength(4);
  const { id } = items.find(({ nameByLang }) => nameByLang.en === "Plumber");
  await provider.call("PATCH /provider/profile", {
    body: { serviceTypeIds: [id] },
  });
  await expect(shown(page, "Ready for bookings")).toBeVisible();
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

test("two operator devices keep each other's changes, or say so", async ({
  firm,
  openApp,
}) => {
  const { call } = firm.operator;
  const params = { id: firm.service.id };
  // With no socket, this device hears nothing of the other.
  const page = await openApp({
    as: firm.operator,
    path: "/services",
    prepare: (page) => page.routeWebSocket(/\/ws/, () => {}),
  });
  await button(page, /^Plumber/).click();
  await call("PATCH /operator/service-types/:id", {
    params,
    body: { active: false, basePriceMinor: 7000 },
  });
  await field(page, "Duration (min)").fill("90");
  await button(page, "Save").click();
  await button(page, /US\$70\.00 · 1 h 30 min.*Off/).click();

  await call("PATCH /operator/service-types/:id", {
    params,
    body: { basePriceMinor: 7500 },
  });
  await field(page, "Price").fill("80");
  await button(page, "Save").click();
  await expect(topSheet(page)).toContainText("Someone else changed this");
  await button(page, "Save").click();
  await expect(button(page, /US\$80\.00.*Off/)).toBeVisible();

  await page.goto("/app/emergency-contacts");
  await button(page, "Add a contact").click();
  await call("PUT /operator/emergency/:country", {
    params: { country: "GB" },
    body: { contacts: [{ label: "Gas", number: "0800 111 999" }] },
  });
  await fillIn(page, { Label: "Night desk", Number: "(800) 555-0133" });
  await button(page, "Save").click();
  await expect(page.getByTestId("listed-contact")).toHaveText([
    /^Gas/,
    /^Night desk\(800\) 555-0133/,
  ]);
});

test("a new service reaches an open Home and Profile, and a coupon shows its held uses", async ({
  server,
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer();
  const pages = [
    await openApp({ as: customer }),
    await openApp({
      as: await firm.addProvider({ online: false }),
      path: "/profile",
    }),
  ];
  for (const page of pages) await expect(shown(page, "Plumber")).toBeVisible();
  await firm.operator.call("POST /operator/service-types", {
    body: { ...PLUMBER, nameByLang: { en: "Painter" } },
  });
  for (const page of pages) await expect(shown(page, "Painter")).toBeVisible();

  const page = await openApp({ as: firm.operator, path: "/coupons" });
  await button(page, "Add a coupon").click();
  await fillIn(page, {
    Code: "TWO",
    "Percent off": "5",
    "Uses in all": "2",
    "Per customer": "2",
  });
  await button(page, "Save").click();
  await expect(button(page, /^TWO/)).toContainText("Used 0 of 2");
  for (const hours of [3, 6])
    await customer.book({
      couponCode: "TWO",
      scheduledFor: toIso(server.clock.now() + hours * HOUR),
    });
  await expect(button(page, /^TWO/)).toContainText(
    "Used upUsed 2 of 2 · 2 on open bookings",
  );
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
  await expect(shown(page, "Withdrawn")).toBeVisible();
  expect(await provider.call("GET /provider/profile")).toMatchObject({
    approved: false,
  });
});

test("the referral amount keeps its face value in a currency picked from the list", async ({
  firm,
  openApp,
}) => {
  const page = await openApp({ as: firm.operator, path: "/firm" });
  await button(page, /^Referral reward/).click();
  await field(page, "Amount").fill("12,50");
  await button(page, "Save").click();
  await expect(button(page, /^Referral reward/)).toContainText("US$12.50");

  await button(page, /^Currency/).click();
  await field(page, "Search").fill("UDS");
  await expect(shown(page, "No currency matches")).toBeVisible();
  await field(page, "Search").fill("kuwait");
  await button(page, /^Kuwaiti dinar/).click();
  await expect(button(page, /^Referral reward/)).toContainText("KWD 12.500");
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
