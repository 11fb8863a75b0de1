import { readFile } from "node:fs/promises";
import { DAY } from "@/shared/durations";
import { outcomeOf, signIn } from "../support/people";
import { openTrade } from "../support/trade";
import { button, field, MARKUP, shown, topSheet } from "./support/controls";
import {
  expect,
  expectAccessible,
  expectNoOverflow,
  test,
} from "./support/fixtures";

const SMALL_PHONE = { width: 320, height: 568 };

test.use({ startAt: "2027-01-06T12:00:00Z" });

test("People finds someone, refuses with the reason, blocks, and says who did it", async ({
  server,
  firm,
  openApp,
}) => {
  const customer = await firm.addCustomer({
    name: "Café Élan",
    phone: "+442079460958",
  });
  await customer.book();
  await firm.addProvider({ form: { name: MARKUP } });
  const page = await openApp({
    as: firm.operator,
    path: "/people",
    viewport: SMALL_PHONE,
  });
  await expect(shown(page, MARKUP)).toBeVisible();
  await expectAccessible(page);
  await expectNoOverflow(page);

  await field(page, "Search by name or number").fill("elan");
  await expect(shown(page, MARKUP)).toBeHidden();
  await button(page, "Café Élan Customer · +44 20 7946 0958").click();
  const sheet = topSheet(page);
  await button(sheet, "Make an operator").click();
  await button(sheet, "Make them an operator").click();
  await expect(sheet.getByRole("alert")).toHaveText(
    /They have an open booking/,
  );
  await expectAccessible(page);

  await button(sheet, "Back").click();
  await button(sheet, "Block").click();
  await expect(sheet).toContainText("Their bookings are cancelled");
  await button(sheet, "Block this account").click();
  await expect(button(sheet, "Erase")).toBeVisible();
  expect(await outcomeOf(signIn(server, customer))).toBe("account_blocked");
  await button(sheet, "Who did what").click();
  await expect(sheet).toContainText(
    `Account blockedBy ${firm.operator.name} · Today`,
  );

  await button(sheet, "Back").click();
  await firm.operator.call("DELETE /operator/accounts/:id", {
    params: { id: customer.id },
  });
  await expect(sheet).toContainText("This account has been erased");
  await expect(shown(page, "Café")).toHaveCount(0);
});

test("Takings follow the jobs live, export them, and show a provider their own", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, provider, job } = await openTrade(firm, {
    customerForm: { name: "عميل" },
  });
  await customer.addCard();
  await job("completed", { paymentMethod: "card" });
  await server.advance(7 * DAY);
  const page = await openApp({
    as: firm.operator,
    path: "/takings",
    // Already on the next day, so the bars must go by the firm's.
    timezone: "Pacific/Auckland",
    viewport: SMALL_PHONE,
  });
  const total = page.getByRole("group", { name: "Total" });
  await expect(shown(page, "No completed jobs")).toBeVisible();

  await job("completed");
  await expect(total).toContainText(/1 jobCash\S*50\.00Card & other\S*\$0\.00/);
  await expect(total.getByRole("img")).toHaveCount(7);
  await expect(
    total.getByRole("img", { name: /Wed.*13 Jan.*50\.00/ }),
  ).toBeVisible();
  await page.getByRole("radio", { name: "Last week" }).click();
  await expect(total).toContainText(/1 jobCash\S*\$0\.00Card & other\S*50\.00/);
  await page.getByRole("radio", { name: "Month" }).click();
  await expect(total.getByRole("img")).toHaveCount(31);
  await expect(page.getByRole("group", { name: provider.name })).toContainText(
    /2 jobs\S*100\.00/,
  );
  await expectAccessible(page);
  await expectNoOverflow(page);

  const saving = page.waitForEvent("download");
  await button(page, "Export").click();
  const download = await saving;
  expect(download.suggestedFilename()).toBe(
    "takings_2027-01-01_2027-01-31.csv",
  );
  expect(await readFile(await download.path(), "utf8")).toMatch(
    /^\ufeffReference,.*\r\n\d+,2027-01-06,.*,عميل,.*\r\n\d+,2027-01-13,.*\r\n$/,
  );

  const agenda = await openApp({ as: provider, path: "/agenda" });
  await button(agenda, /50\.00 this week/).click();
  await agenda.getByRole("radio", { name: "Month" }).click();
  await expect(topSheet(agenda)).toContainText(/100\.002 jobs/);
});
