import { button, shown } from "./support/controls";
import { expect, test, untilSocketOpen } from "./support/fixtures";
import { NEARBY } from "./support/provider";

const day = (page, name) => page.getByRole("checkbox", { name });

test("a provider sets a week with a break and a night, and first sees which held time it costs", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider();
  const customer = await firm.addCustomer();
  await customer.book({ scheduledFor: "2027-01-13T09:00:00Z" });
  const atLunch = await customer.book({ scheduledFor: "2027-01-14T12:00:00Z" });
  const profile = () => provider.call("GET /provider/profile");
  const page = await openApp({ as: provider, at: NEARBY, path: "/agenda" });
  const held = page.getByTestId("held-time");
  await expect(held).toHaveText([/09:00 – 10:00/, /12:00 – 13:00/]);
  await expect(page.getByRole("main")).not.toContainText(customer.name);

  await page.getByRole("tab", { name: "Profile" }).click();
  await button(page, /^Working hours/).click();
  await page.getByRole("radio", { name: "Usual week" }).click();
  await button(page, "Change the hours: Mon").click();
  await button(page, "Add a break").click();
  await button(page, "Copy to other days").click();
  await page.getByRole("switch", { name: "Fri" }).click();
  await button(page, "Change the hours: Tue").click();
  await button(page, "Remove Tue (2)").click();
  await page.getByLabel("Tue, from").fill("22:00");
  await page.getByLabel("Tue, until").fill("02:00");
  await expect(shown(page, "Ends on the next day")).toBeVisible();

  await button(page, "Save").click();
  await expect(page.getByTestId("affected-time")).toHaveText([
    /14 Jan at 12:00.*Nobody else has room/,
  ]);
  expect((await profile()).workingHours).toBeNull();
  await button(page, "Save anyway").click();

  await page.getByRole("tab", { name: "Agenda" }).click();
  await expect(held).toHaveText([/09:00 – 10:00/]);
  expect((await customer.read(atLunch.id)).reserved).toBe(false);
  const { workingHours } = await profile();
  expect(
    workingHours.map(({ day, from, to }) => `${day} ${from}-${to}`),
  ).toEqual([
    ...["1 08:00-12:00", "1 13:00-18:00", "2 22:00-02:00"],
    ...["3 08:00-12:00", "3 13:00-18:00", "4 08:00-12:00", "4 13:00-18:00"],
  ]);
});

test("days off that two devices add at once are both kept", async ({
  firm,
  openApp,
}) => {
  const provider = await firm.addProvider({ online: false });
  const page = await openApp({ as: provider, path: "/profile/hours" });
  await button(page, "Add days off").click();
  await expect(day(page, /Saturday,? 9 January/)).toBeDisabled();
  await day(page, "20 January").click();
  await day(page, "21 January").click();
  await expect(shown(page, /20 Jan – Thu,? 21 Jan/)).toBeVisible();

  await untilSocketOpen(page);
  await firm.operator.call("PATCH /operator/providers/:userId", {
    params: { userId: provider.id },
    body: { daysOff: ["2027-01-25"] },
  });
  await expect(shown(page, "25 Jan")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await provider.call("GET /provider/profile")).daysOff)
    .toEqual(["2027-01-20", "2027-01-21", "2027-01-25"]);
});
