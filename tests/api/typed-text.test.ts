import fc from "fast-check";
import { getCountries, getExampleNumber } from "libphonenumber-js";
import examples from "libphonenumber-js/mobile/examples";
import { describe, expect, test } from "vitest";
import { requireLikelyPhone } from "@/server/accounts/phones";
import { codeField } from "@/shared/contract/fields";
import { toE164 } from "@/shared/phone";
import { LONDON, PASSWORD, refusalOf, signIn } from "../support/people";
import { sendRaw } from "../support/raw-http";
import { firm, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";
import { openTrade } from "../support/trade";

shareFirm();

describe("phones", () => {
  test.each([
    ["GB", "020 7946 0958", "+442079460958"],
    ["IN", "098765 43210", "+919876543210"],
    ["IN", "९८७६५४३२१०", "+919876543210"],
    ["SA", "٠٥٠١٢٣٤٥٦٧", "+966501234567"],
    ["IT", "02 1234 5678", "+390212345678"],
    ["SA", "\u061c۰۵۰۱۲۳۴۵۶۷", "+966501234567"],
    ["FR", "06\u202f12\u00a034.56-78", "+33612345678"],
    ["FR", "0044 20 7946 0958", "+442079460958"],
    ["ES", "(+44) 20 7946 0958", "+442079460958"],
    ["US", "\u202a＋４４ (0)20 7946 0958\u202c", "+442079460958"],
    ["US", "+52 1 222 123 4567", "+522221234567"],
    ["GB", "020 7946\ufe0f 0958\u{e0001}", "+442079460958"],
  ])("in %s, %j is %s", (country, typed, phone) => {
    expect(toE164(typed, country)).toBe(phone);
  });

  test.each([
    ["IN", "98765 4321"],
    ["GB", "07400 12345"],
    ["US", "98765 43210"],
    ["DE", "49 171 3920012"],
  ])(
    "in %s, %j is doubted until it is confirmed, and then signs in",
    async (country, typed) => {
      const phone = toE164(typed, country);
      const DOUBTFUL = { status: 422, code: "phone_doubtful" };
      const edit = ({ call }, body) =>
        call("PATCH /me", { body: { phone, ...body } });
      expect(
        await refusalOf(firm.addCustomer({ phone, phoneConfirmed: undefined })),
      ).toMatchObject(DOUBTFUL);
      expect(
        await refusalOf(edit(await firm.addCustomer(), { password: PASSWORD })),
      ).toMatchObject(DOUBTFUL);

      const customer = await firm.addCustomer({ phone, phoneConfirmed: true });
      expect(
        await edit(await signIn(server, customer), { name: "Renamed" }),
      ).toMatchObject({ phone, name: "Renamed" });
    },
  );

  test("no region's example number is doubted", () => {
    for (const country of getCountries())
      expect(
        () =>
          requireLikelyPhone(getExampleNumber(country, examples).number, false),
        country,
      ).not.toThrow();
  });

  test("an emergency number may be written in any usual way, and must have digits", async () => {
    const save = (...numbers) =>
      firm.operator.call("PUT /operator/emergency/:country", {
        params: { country: "US" },
        body: {
          contacts: numbers.map((number) => ({
            label: `Line ${number}`,
            number,
          })),
        },
      });
    const numbers = [
      "(800) 555-0133",
      "1.800.555.0133",
      "*77",
      "#77",
      "+1 800 555 0133",
    ];
    expect((await save(...numbers)).items.map(({ number }) => number)).toEqual(
      numbers,
    );
    for (const number of ["()-", "9", "call 911", "911;ext=1"])
      expect(await refusalOf(save(number))).toMatchObject({
        field: "contacts.0.number",
      });
  });

  test("the server reads a full number in any script", async () => {
    const { id, phone } = await firm.addCustomer({ phone: "+९१ ९८७६५ ४३२१०" });
    expect(phone).toBe("+919876543210");
    const { body } = await sendRaw(server, "POST /auth/sign-in", {
      body: { phone: " +٩١٩٨٧٦٥٤٣٢١٠ ", password: PASSWORD },
    });
    expect(body.user.id).toBe(id);
  });

  test.each([
    "020 7946 0958",
    "+44 20",
    "+999 123456789",
    "call +442079460958",
    "",
  ])("%j is refused with the reason", async (phone) => {
    expect(await refusalOf(firm.addCustomer({ phone }))).toMatchObject({
      status: 400,
      field: "phone",
      message: expect.stringContaining("country code"),
    });
  });
});

test("a stored code typed back is the same code", () => {
  const codes = fc.string({
    unit: fc.oneof(
      fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
      fc.constantFrom(..."ßΐŉİǆ ﬁ٣\u0301\u200d"),
    ),
  });
  fc.assert(
    fc.property(codes, (typed) => {
      const { data: stored = "" } = codeField.safeParse(typed);
      expect(codeField.parse(stored)).toBe(stored);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a time without an offset is refused with an example", async () => {
  const customer = await firm.addCustomer();
  expect(
    await refusalOf(customer.book({ scheduledFor: "2027-01-12T09:00" })),
  ).toMatchObject({
    field: "scheduledFor",
    message: expect.stringMatching(/offset.*2027-01-12T09:00:00Z/),
  });
});

test("lengths count code points", async () => {
  const { customer, book } = await openTrade(firm);
  const emoji = (count) => "🚿".repeat(count);
  expect(await book({ note: emoji(500) })).toMatchObject({ note: emoji(500) });
  expect(await refusalOf(book({ note: emoji(501) }))).toMatchObject({
    status: 400,
    field: "note",
  });
  expect(
    await refusalOf(book({ address: { ...LONDON, label: emoji(301) } })),
  ).toMatchObject({ field: "address.label" });
  expect(
    await customer.call("PATCH /me", { body: { name: emoji(100) } }),
  ).toMatchObject({ name: emoji(100) });
  for (const name of [emoji(101), "  ", "\u200f\ufe0f \u3164"])
    expect(
      await refusalOf(customer.call("PATCH /me", { body: { name } })),
    ).toMatchObject({ field: "name" });
});

test.each([
  "'); delete from bookings; --",
  "<b>bold</b> &amp; %{name} ${name} $1 $&",
  'back\\slash "quoted" {braces,NULL} 100% \\u0000',
  "line one\r\nSet-Cookie: line=two",
  "می\u200cخواهم 👨\u200d🔧 e\u0301 ٣",
])("%j comes back as it was typed, everywhere", async (text) => {
  const { customer, provider, book } = await openTrade(firm, {
    customerForm: { name: text },
  });
  const socket = await openTestSocket(server, provider);
  const { id } = await book({
    note: text,
    address: { ...LONDON, label: text },
  });
  expect(await socket.next("offer.made")).toMatchObject({ note: text });
  await provider.takeTo(id, "arrived");
  socket.send({ type: "chat.send", bookingId: id, text });
  expect(await socket.next("chat.message")).toMatchObject({ text });
  await provider.cancel(id, text);
  expect(await customer.read(id)).toMatchObject({
    note: text,
    cancelReason: text,
    address: { label: text },
    customer: { name: text },
  });
  expect(
    (await customer.call("GET /bookings/:id/messages", { params: { id } }))
      .items,
  ).toMatchObject([{ text }]);
});
