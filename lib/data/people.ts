import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { failureCode } from "@/lib/api/failure";
import { queryClient } from "@/lib/query/client";
import { pagesQuery, usePages, type Pages } from "@/lib/query/pages";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import type {
  AccountAction,
  AccountActionKind,
  ListedAccount,
} from "@/shared/contract";
import type { Role } from "@/shared/vocabulary";

export const PEOPLE_KEY = ["people"] as const;

export type PeopleFilter = "all" | "provider" | "operator" | "blocked";

const personKey = (id: string) => [...PEOPLE_KEY, "one", id];

function queryFor(filter: PeopleFilter): { role?: Role; blocked?: string } {
  if (filter === "all") return {};
  return filter === "blocked" ? { blocked: "true" } : { role: filter };
}

export const usePeople = (
  q: string,
  filter: PeopleFilter,
): Pages<ListedAccount> =>
  usePages({
    ...pagesQuery([...PEOPLE_KEY, "list", filter, q], (cursor) =>
      api("GET /operator/accounts", {
        query: { q, cursor, ...queryFor(filter) },
      }),
    ),
    placeholderData: keepPreviousData,
  });

/** Starts from the row that was tapped, and stays current after the list has dropped it. */
export const usePerson = (
  listed: ListedAccount,
): UseQueryResult<ListedAccount> =>
  useQuery({
    queryKey: personKey(listed.id),
    queryFn: () =>
      api("GET /operator/accounts/:id", { params: { id: listed.id } }),
    initialData: listed,
    gcTime: 0,
  });

/** What was done to one account, or to any. */
export const useAccountActions = (accountId?: string): Pages<AccountAction> =>
  usePages(
    pagesQuery([...PEOPLE_KEY, "actions", accountId], (cursor) =>
      api("GET /operator/account-actions", { query: { accountId, cursor } }),
    ),
  );

type Order = {
  kind: AccountActionKind;
  person: Pick<ListedAccount, "id" | "phone">;
};
/** Only a temporary password has something to show. */
type Outcome = { password?: string };

const actOnAccount = defineWrite<Order, Outcome>({
  async send({ kind, person: { id, phone } }, api) {
    const params = { id };
    if (kind === "temporary_password")
      return api("POST /operator/temporary-password", { body: { phone } });
    if (kind === "erased") {
      await api("DELETE /operator/accounts/:id", { params });
      return {};
    }
    const changed = await (kind === "made_operator"
      ? api("POST /operator/accounts/:id/make-operator", { params })
      : api("POST /operator/accounts/:id/block", {
          params,
          body: { blocked: kind === "blocked" },
        }));
    queryClient.setQueryData(personKey(id), changed);
    return {};
  },
  changes: ["people", "providers"],
  // The others can simply be repeated.
  landed: async ({ kind, person: { id } }) =>
    kind === "erased" &&
    api("GET /operator/accounts/:id", { params: { id } }).then(
      () => false as const,
      (error: unknown) => failureCode(error) === "not_found" && {},
    ),
});

export const useActOnAccount = (): WriteState<Order, Outcome> =>
  useWrite(actOnAccount);
