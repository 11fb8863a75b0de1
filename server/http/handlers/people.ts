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
  "POST /operator/accounts/:id/block": (runtime, { requester, params, body }) =>
    setBlocked(runtime, requester, params.id, body.blocked),
  "POST /operator/accounts/:id/make-operator": (
    runtime,
    { requester, params },
  ) => grantOperatorRole(runtime, params.id, requester),
  "DELETE /operator/accounts/:id": (runtime, { requester, params }) =>
    eraseBlockedAccount(runtime, requester, params.id),
  "POST /operator/temporary-password": (runtime, { requester, body }) =>
    issueTemporaryPassword(runtime, requester, body.phone),
  "GET /operator/account-actions": ({ db }, { query }) =>
    listAccountActions(db, query),
};
