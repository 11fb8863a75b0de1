import type { peopleRoutes } from "@/shared/contract/people";
import { listAccountActions } from "../../accounts/account-actions";
import { listAccounts, readListedAccount } from "../../accounts/account-list";
import {
  eraseBlockedAccount,
  grantOperatorRole,
  setBlocked,
} from "../../workflows/account-life";
import { issueTemporaryPassword } from "../../workflows/new-password";
import type { Handlers } from "../handler-types";

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  "GET /operator/accounts": ({ db }, { query }) => listAccounts(db, query),
  "GET /operator/accounts/:id": ({ db }, { params }) =>
    readListedAccount(db, params.id),
  "POST /operator/accounts/:id/block": (runtime, { caller, params, body }) =>
    setBlocked(runtime, caller, params.id, body.blocked),
  "POST /operator/accounts/:id/make-operator": (runtime, { caller, params }) =>
    grantOperatorRole(runtime, params.id, caller),
  "DELETE /operator/accounts/:id": (runtime, { caller, params }) =>
    eraseBlockedAccount(runtime, caller, params.id),
  "POST /operator/temporary-password": (runtime, { caller, body }) =>
    issueTemporaryPassword(runtime, caller, body.phone),
  "GET /operator/account-actions": ({ db }, { query }) =>
    listAccountActions(db, query),
};
