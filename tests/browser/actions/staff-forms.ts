// Further forms that send to routes which have a row elsewhere.
import type { Action } from "../support/actions";
import { button, shown, topSheet } from "../support/controls";
import { expect } from "../support/fixtures";
import { castOf } from "../support/news";

const cancelBy = (role: "provider" | "operator", label: string): Action => ({
  name: `${label}, with the ${role}'s reason`,
  route: "POST /bookings/:id/cancel",
  async arrange({ server, firm, openApp }) {
    const { provider, job } = await castOf(server, firm);
    const { id } = await job();
    const as = role === "provider" ? provider : firm.operator;
    const page = await openApp({ as, path: `/bookings/${id}` });
    await button(page, label).click();
    await topSheet(page).getByRole("textbox").fill("The van broke down");
    return {
      page,
      button: button(topSheet(page), label),
      async done() {
        await expect(page.getByRole("dialog")).toHaveCount(0);
        await expect(button(page, label)).toBeHidden();
        expect(
          await server.query(
            "select id from bookings where status = 'cancelled'",
          ),
        ).toEqual([{ id }]);
      },
    };
  },
});

export const actions: Action[] = [
  cancelBy("provider", "Cancel job"),
  cancelBy("operator", "Cancel booking"),
  {
    name: "Add the starter services",
    route: "POST /operator/service-types",
    async arrange({ server, firm, openApp }) {
      await server.query("delete from service_types");
      const page = await openApp({ as: firm.operator, path: "/setup" });
      return {
        page,
        button: button(page, "Add these services"),
        async done() {
          await expect(
            shown(page, "Customers can see your services"),
          ).toBeVisible();
          const names = async () =>
            (await firm.operator.call("GET /service-types")).items
              .map(({ nameByLang }) => nameByLang.en)
              .sort();
          await expect
            .poll(names)
            .toEqual(["Electrician", "Locksmith", "Mechanic", "Plumber"]);
        },
      };
    },
  },
];
