import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { queryKeys } from "@/lib/query/keys";
import {
  rememberUser,
  useSessionStore,
  type SessionUser,
} from "@/lib/stores/session";
import type { Account } from "@/shared/contract";

/** Known offline too. Null while signed out. */
export const useSessionUser = (): SessionUser | null =>
  useSessionStore(({ user }) => user);

/** The whole account, phone number included, so it is never kept offline. */
export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: queryKeys.me,
    enabled: useSessionUser() !== null,
    queryFn: async ({ signal }) => {
      const account = await api("GET /me", { signal });
      await rememberUser(account);
      return account;
    },
  });
}
