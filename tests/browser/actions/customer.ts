import type { Action, Stage } from "../support/actions";
import { button, field, fillIn, shown } from "../support/controls";
import {
  addCoupon,
  bookingsOf,
  lead,
  openForm,
  pickSlot,
  radio,
  visible,
} from "../support/customer";
import { expect } from "../support/fixtures";

const savedCardsOf = async (customer) =>
  (await customer.call("GET /payments/methods")).items;

async function saveCard({ firm, openApp }: Stage) {
  const customer = await firm.addCustomer();
  const page = await openApp({ as: customer, path: "/cards" });
  await button(page, "Add a card").click();
  await fillIn(page, {
    "Card number": "4242 4242 4242 4242",
    Expiry: "04/30",
    "Security code": "123",
  });
  return {
    page,
    button: button(page, "Save card"),
    async done() {
      await expect(button(page, "Save card")).toBeHidden();
      await expect(shown(page, /Visa ••••\s4242/)).toHaveCount(1);
      expect(await savedCardsOf(customer)).toHaveLength(1);
    },
  };
}

const couponStep = (name: string, code: string, total: string): Action => ({
  name,
  async arrange({ firm, openApp }) {
    await addCoupon(firm, { code: "SAVE20" });
    const { page, customer } = await openForm(firm, openApp);
    await field(page, "Coupon code").fill(code);
    if (code !== "SAVE20") await button(page, "Apply").click();
    return {
      page,
      button: button(page, name),
      async done() {
        await expect(button(page, "Confirm")).toBeEnabled();
        await expect(visible(page, "total")).toHaveText(total);
        expect(await bookingsOf(customer)).toEqual([]);
      },
    };
  },
});

export const actions: Action[] = [
  {
    name: "Confirm",
    route: "POST /bookings",
    async arrange({ firm, openApp }) {
      const { page, customer } = await openForm(firm, openApp);
      return {
        page,
        button: button(page, "Confirm"),
        async done() {
          await expect(lead(page)).toContainText("Finding your provider");
          expect(await bookingsOf(customer)).toHaveLength(1);
        },
      };
    },
  },
  couponStep("Apply the coupon", "SAVE20", "US$40.00"),
  couponStep("Continue without the coupon", "NOPE", "US$50.00"),
  {
    name: "Cancel booking, by its customer",
    route: "POST /bookings/:id/cancel",
    async arrange({ firm, openApp }) {
      const customer = await firm.addCustomer();
      const { id } = await customer.book();
      const page = await openApp({ as: customer, path: `/bookings/${id}` });
      await button(page, "Cancel").click();
      return {
        page,
        button: button(page, "Cancel booking"),
        async again() {
          await button(page, "Cancel").click();
          await button(page, "Cancel booking").click();
        },
        async done() {
          await expect(lead(page)).toContainText("You cancelled");
          expect(await bookingsOf(customer)).toMatchObject([
            { status: "cancelled" },
          ]);
        },
      };
    },
  },
  {
    name: "Confirm new time, by the customer",
    route: "POST /bookings/:id/reschedule",
    async arrange({ firm, openApp }) {
      await firm.addProvider();
      const customer = await firm.addCustomer();
      const { id } = await customer.book({ scheduledFor: "2027-01-13T09:00Z" });
      const page = await openApp({
        as: customer,
        path: `/bookings/${id}/reschedule`,
      });
      await pickSlot(page, /15 January/, "14:00");
      return {
        page,
        button: button(page, "Confirm new time"),
        async done() {
          await expect(lead(page)).toContainText("15 Jan at 14:00");
          expect(await bookingsOf(customer)).toMatchObject([
            { replacesId: id },
          ]);
        },
      };
    },
  },
  {
    name: "Submit a rating",
    route: "POST /bookings/:id/rating",
    async arrange({ firm, openApp }) {
      const provider = await firm.addProvider();
      const customer = await firm.addCustomer();
      const { id } = await customer.book();
      await provider.takeTo(id, "completed");
      const page = await openApp({
        as: customer,
        path: `/bookings/${id}/rate`,
      });
      await radio(page, "4 of 5 stars").click();
      return {
        page,
        button: button(page, "Submit"),
        async done() {
          await expect(
            page.getByRole("tab", { name: "Home", selected: true }),
          ).toBeVisible();
          expect((await customer.read(id)).rating).toMatchObject({ stars: 4 });
        },
      };
    },
  },
  { name: "Save card", route: "POST /payments/setup/:id", arrange: saveCard },
  {
    name: "Save card, at its first step",
    route: "POST /payments/setup",
    noButton: true,
    arrange: saveCard,
  },
  {
    name: "Delete a saved card",
    route: "DELETE /payments/methods/:id",
    async arrange({ firm, openApp }) {
      const customer = await firm.addCustomer();
      await customer.addCard("5555555555554444");
      await customer.addCard();
      const page = await openApp({ as: customer, path: "/cards" });
      await button(page, /^Delete Visa/).click();
      return {
        page,
        button: button(page, "Delete"),
        async again() {
          await button(page, /^Delete Visa/).click();
          await button(page, "Delete").click();
        },
        async done() {
          await expect(shown(page, /Visa/)).toHaveCount(0);
          expect(await savedCardsOf(customer)).toMatchObject([
            { last4: "4444" },
          ]);
        },
      };
    },
  },
];
