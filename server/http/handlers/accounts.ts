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
  "POST /auth/sign-out": (runtime, { requester }) =>
    signOut(runtime, requester),
  "GET /me": async ({ db }, { requester }) =>
    presentAccount(found(await findUser(db, "id", requester.id))),
  "PATCH /me": (runtime, { requester, body }) =>
    editAccount(runtime, requester, body),
  "DELETE /me": (runtime, { requester }) => deleteAccount(runtime, requester),
  "POST /me/password": (runtime, { requester, body }) =>
    changePassword(runtime, requester, body.currentPassword, body.newPassword),
  "GET /me/rewards": async ({ db }, { requester }) =>
    readRewards(db, found(await findUser(db, "id", requester.id))),
  "GET /me/addresses": ({ db }, { requester }) =>
    asList(recentAddresses(db, requester.id)),
};
