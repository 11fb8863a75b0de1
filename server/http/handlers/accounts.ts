import type { accountRoutes } from "@/shared/contract/accounts";
import { findUser, presentAccount } from "../../accounts/users";
import { recentAddresses } from "../../bookings/lists";
import { found } from "../../failure";
import { readRewards } from "../../rewards/rewards";
import { deleteAccount } from "../../workflows/account-life";
import { editAccount } from "../../workflows/edit-account";
import { changePassword } from "../../workflows/new-password";
import { register, signIn, signOut } from "../../workflows/sign-in";
import { asList, type Handlers } from "../handler-types";
import { networkOf } from "../network";

export const accountHandlers: Handlers<typeof accountRoutes> = {
  "POST /auth/register": (runtime, { body, request }) =>
    register(runtime, body, networkOf(request)),
  "POST /auth/sign-in": (runtime, { body, request }) =>
    signIn(runtime, body, networkOf(request)),
  "POST /auth/sign-out": (runtime, { caller }) => signOut(runtime, caller),
  "GET /me": async ({ db }, { caller }) =>
    presentAccount(found(await findUser(db, "id", caller.id))),
  "PATCH /me": (runtime, { caller, body }) =>
    editAccount(runtime, caller, body),
  "DELETE /me": (runtime, { caller }) => deleteAccount(runtime, caller),
  "POST /me/password": (runtime, { caller, body }) =>
    changePassword(runtime, caller, body.currentPassword, body.newPassword),
  "GET /me/rewards": async ({ db }, { caller }) =>
    readRewards(db, found(await findUser(db, "id", caller.id))),
  "GET /me/addresses": ({ db }, { caller }) =>
    asList(recentAddresses(db, caller.id)),
};
