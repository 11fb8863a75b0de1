import { outcomeOf, PASSWORD, signIn } from "../../support/people";
import type { Action, Stage } from "../support/actions";
import { button, fillIn, shown, topSheet } from "../support/controls";
import { expect } from "../support/fixtures";

const NEW_PASSWORD = "a new password";
const homeTab = (page) => page.getByRole("tab", { name: "Home" });

async function inSettings({ firm, openApp }: Stage, row: string | RegExp) {
  const customer = await firm.addCustomer({ name: "Old name" });
  const page = await openApp({ as: customer, path: "/settings" });
  await expect(shown(page, "+44")).toBeVisible();
  await button(page, row).click();
  return { customer, page };
}

/** An operator's action on one person, which must be recorded once. */
const onPeople = (route, row, confirm, kind, outcome): Action => ({
  name: confirm,
  route,
  async arrange({ firm, openApp }) {
    const { id } = await firm.addCustomer({ name: "Sample person" });
    const { call } = firm.operator;
    if (kind === "erased")
      await call("POST /operator/accounts/:id/block", {
        params: { id },
        body: { blocked: true },
      });
    const page = await openApp({ as: firm.operator, path: "/people" });
    await button(page, /^Sample person/).click();
    await button(topSheet(page), row).click();
    return {
      page,
      button: button(topSheet(page), confirm),
      async done() {
        await outcome(page);
        const { items } = await call("GET /operator/account-actions");
        expect(items.filter((action) => action.kind === kind)).toHaveLength(1);
      },
    };
  },
});

export const actions: Action[] = [
  {
    name: "Register",
    route: "POST /auth/register",
    async arrange({ server, openApp }) {
      const page = await openApp({ path: "/register" });
      await fillIn(page, {
        Name: "Newcomer",
        "Phone number": "020 7946 0958",
        Password: PASSWORD,
      });
      return {
        page,
        button: button(page, "Create account"),
        async done() {
          await expect(homeTab(page)).toBeVisible();
          expect(
            await server.query("select id from users where name = 'Newcomer'"),
          ).toHaveLength(1);
        },
      };
    },
  },
  {
    name: "Sign in",
    route: "POST /auth/sign-in",
    async arrange({ firm, openApp }) {
      const { phone } = await firm.addCustomer();
      const page = await openApp();
      await fillIn(page, { "Phone number": phone, Password: PASSWORD });
      return {
        page,
        button: button(page, "Sign in"),
        done: () =>
          expect(homeTab(page)).toHaveAttribute("aria-selected", "true"),
      };
    },
  },
  {
    name: "Sign out",
    route: "POST /auth/sign-out",
    async arrange(stage) {
      const { customer, page } = await inSettings(stage, "Sign out");
      return {
        page,
        button: button(topSheet(page), "Sign out"),
        async done() {
          await expect(button(page, "Sign in")).toBeVisible();
          await expect(shown(page, "You were signed out")).toBeHidden();
          expect(await outcomeOf(customer.call("GET /me"))).toBe(
            "unauthenticated",
          );
        },
      };
    },
  },
  {
    name: "Edit profile",
    route: "PATCH /me",
    async arrange(stage) {
      const { page } = await inSettings(stage, /^Old name/);
      await fillIn(page, {
        Name: "New name",
        "Phone number": "020 7946 0958",
        Password: PASSWORD,
      });
      return {
        page,
        button: button(page, "Save"),
        done: () =>
          expect(
            button(page, "New name Customer · +44 20 7946 0958"),
          ).toBeVisible(),
      };
    },
  },
  {
    name: "Change password",
    route: "POST /me/password",
    async arrange(stage) {
      const { customer, page } = await inSettings(stage, "Change password");
      await fillIn(page, {
        "Current password": PASSWORD,
        "New password": NEW_PASSWORD,
      });
      return {
        page,
        button: button(page, "Save"),
        async done() {
          // Still signed in, unless the socket told of the revoked token before the signal was back.
          await expect(
            button(page, /^Old name/).or(
              shown(page, "Your password was changed"),
            ),
          ).toBeVisible();
          await expect(page.getByRole("dialog")).toHaveCount(0);
          expect(
            await outcomeOf(signIn(stage.server, customer, NEW_PASSWORD)),
          ).toBe("ok");
        },
      };
    },
  },
  {
    name: "Delete account",
    route: "DELETE /me",
    async arrange(stage) {
      const { customer, page } = await inSettings(stage, "Delete my account");
      return {
        page,
        button: button(page, "Delete for good"),
        async done() {
          await expect(button(page, "Sign in")).toBeVisible();
          await expect(
            page.getByRole("main").getByText("Your account was deleted"),
          ).toBeVisible();
          expect(await outcomeOf(signIn(stage.server, customer))).toBe(
            "unauthenticated",
          );
        },
      };
    },
  },
  {
    name: "Replace their password",
    route: "POST /operator/temporary-password",
    async arrange({ server, firm, openApp }) {
      const customer = await firm.addCustomer({ name: "Sample person" });
      const page = await openApp({ as: firm.operator, path: "/people" });
      await button(page, /^Sample person/).click();
      await button(page, "Temporary password").click();
      return {
        page,
        button: button(page, "Replace their password"),
        async done() {
          const password = await page
            .getByTestId("temporary-password")
            .innerText();
          expect(await outcomeOf(signIn(server, customer, password))).toBe(
            "ok",
          );
        },
      };
    },
  },
  onPeople(
    "POST /operator/accounts/:id/block",
    "Block",
    "Block this account",
    "blocked",
    (page) => expect(button(page, "Unblock")).toBeVisible(),
  ),
  onPeople(
    "POST /operator/accounts/:id/make-operator",
    "Make an operator",
    "Make them an operator",
    "made_operator",
    (page) => expect(topSheet(page).getByText("Operator ·")).toBeVisible(),
  ),
  onPeople(
    "DELETE /operator/accounts/:id",
    "Erase",
    "Erase for good",
    "erased",
    (page) => expect(shown(page, "Sample person")).toHaveCount(0),
  ),
];
