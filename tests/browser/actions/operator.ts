import type { Page } from "@playwright/test";
import { HOUR, MINUTE, toIso } from "@/shared/durations";
import { LONDON, type TestFirm } from "../../support/people";
import type { Action, Stage } from "../support/actions";
import { button, field, shown, topSheet } from "../support/controls";
import { expect } from "../support/fixtures";

/** For a button that asks first: the last tap is the answer, and a retry needs both. */
async function question(page: Page, opener: string, answer = opener) {
  await button(page, opener).click();
  return {
    page,
    button: button(topSheet(page), answer),
    async again() {
      await button(page, opener).click();
      await button(topSheet(page), answer).click();
    },
  };
}

/** One provider has a job in two hours, and another is free. */
async function acceptedJob({ server, firm }: Stage) {
  const first = await firm.addProvider({ form: { name: "First provider" } });
  const customer = await firm.addCustomer();
  const { id } = await customer.book({
    scheduledFor: toIso(server.clock.now() + 2 * HOUR),
  });
  await first.takeTo(id, "accepted");
  await firm.addProvider({ form: { name: "Second provider" } });
  const replacements = async () =>
    (
      await firm.operator.call("GET /bookings/:id/history", { params: { id } })
    ).items.filter(({ replacementCause }) => replacementCause);
  return { id, replacements };
}

const bookForCaller = ({ operator, service }: TestFirm) =>
  operator.call("POST /operator/bookings", {
    body: {
      serviceTypeId: service.id,
      address: LONDON,
      caller: { name: "Sample caller", phone: "+442079460111" },
    },
  });

export const actions: Action[] = [
  {
    name: "Approve a provider",
    route: "POST /operator/providers/:userId/approval",
    async arrange({ firm, openApp }) {
      for (const name of ["First provider", "Second provider"])
        await firm.addProvider({
          approved: false,
          online: false,
          form: { name },
        });
      const page = await openApp({ as: firm.operator, path: "/providers" });
      const rows = page.getByTestId("provider-card");
      return {
        page,
        button: button(rows.first(), "Approve"),
        done: () =>
          expect(rows).toHaveText([
            /Second provider.*Approved/,
            /First provider.*Pending approval/,
          ]),
      };
    },
  },
  {
    name: "Set a provider's hours",
    route: "PATCH /operator/providers/:userId",
    async arrange({ firm, openApp }) {
      await firm.addProvider();
      const page = await openApp({ as: firm.operator, path: "/providers" });
      await button(page, "Working hours").click();
      await page.getByRole("radio", { name: "Usual week" }).click();
      return {
        page,
        button: button(page, "Save"),
        done: () =>
          expect(shown(page, "Mon – Fri 08:00 – 18:00")).toBeVisible(),
      };
    },
  },
  {
    name: "Off today",
    route: "POST /operator/providers/:userId/off-today",
    async arrange(stage) {
      const { replacements } = await acceptedJob(stage);
      const page = await stage.openApp({
        as: stage.firm.operator,
        path: "/providers",
      });
      await button(page, "Off today").last().click();
      return {
        page,
        button: button(topSheet(page), "Off today"),
        async done() {
          await expect(topSheet(page)).toContainText(
            "First provider is off today",
          );
          expect(await replacements()).toHaveLength(1);
        },
      };
    },
  },
  {
    name: "Assign a booking",
    route: "POST /operator/bookings/:id/assign",
    async arrange(stage) {
      const { id, replacements } = await acceptedJob(stage);
      const page = await stage.openApp({
        as: stage.firm.operator,
        path: `/bookings/${id}`,
      });
      await button(page, "Reassign").click();
      return {
        ...(await question(page, "Assign to Second provider", "Assign")),
        async done() {
          await expect(shown(page, "Assigned to Second provider")).toHaveCount(
            1,
          );
          expect(await replacements()).toHaveLength(1);
        },
      };
    },
  },
  {
    name: "Take a job from its provider",
    route: "POST /operator/bookings/:id/find-someone-else",
    async arrange(stage) {
      const { id, replacements } = await acceptedJob(stage);
      const page = await stage.openApp({
        as: stage.firm.operator,
        path: `/bookings/${id}`,
      });
      return {
        ...(await question(page, "Find someone else")),
        async done() {
          await expect(shown(page, "Offered to Second provider")).toHaveCount(
            1,
          );
          expect(await replacements()).toHaveLength(1);
        },
      };
    },
  },
  {
    name: "Book for a caller",
    route: "POST /operator/bookings",
    async arrange({ server, firm, openApp }) {
      await bookForCaller(firm);
      await server.advance(11 * MINUTE);
      await firm.addProvider();
      const page = await openApp({ as: firm.operator, path: "/book" });
      await field(page, "Phone number").fill("020 7946 0111");
      return {
        page,
        button: button(page, /^Confirm/),
        async done() {
          await expect(page.getByTestId("booking-history")).toBeVisible();
          const { items } = await firm.operator.call("GET /operator/bookings");
          expect(items).toHaveLength(1);
        },
      };
    },
  },
  {
    name: "Erase a caller",
    route: "DELETE /operator/callers/:id",
    async arrange({ server, firm, openApp }) {
      const { id } = await bookForCaller(firm);
      await server.advance(11 * MINUTE);
      const page = await openApp({
        as: firm.operator,
        path: `/bookings/${id}`,
      });
      return {
        ...(await question(page, "Erase this caller")),
        done: () => expect(shown(page, "Sample caller")).toHaveCount(0),
      };
    },
  },
  {
    name: "Mark as dealt with",
    route: "POST /operator/attention/:id/dealt-with",
    async arrange({ server, firm, openApp }) {
      for (const name of ["First customer", "Second customer"])
        await (await firm.addCustomer({ name })).book();
      await server.advance(11 * MINUTE);
      const page = await openApp({ as: firm.operator, path: "/attention" });
      const items = page.getByTestId("attention-item");
      const mark = button(
        items.filter({ hasText: "First customer" }),
        "Dealt with",
      );
      return {
        page,
        button: mark,
        again: () =>
          button(page, "Dismiss")
            .click()
            .then(() => mark.click()),
        done: () => expect(items).toHaveText([/Expired.*Second customer/]),
      };
    },
  },
  {
    name: "Mark as paid",
    route: "POST /operator/unpaid/:id/settle",
    async arrange({ firm, openApp }) {
      const provider = await firm.addProvider();
      const { id } = await (await firm.addCustomer()).book();
      await provider.takeTo(id, "in_progress");
      await provider.call("POST /bookings/:id/progress", {
        params: { id },
        body: { status: "completed", unpaid: true },
      });
      const page = await openApp({ as: firm.operator, path: "/unpaid" });
      await button(page, "Mark as paid").click();
      return {
        page,
        button: button(topSheet(page), "Mark as paid"),
        done: () => expect(shown(page, "Nothing is unpaid")).toBeVisible(),
      };
    },
  },
];
