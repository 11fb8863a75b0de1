import {
  queryOptions,
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { failureCode } from "@/lib/api/failure";
import { queryClient } from "@/lib/query/client";
import { enterAccount } from "@/lib/session/actions";
import {
  forgetUnansweredChange,
  whileRevokingToken,
} from "@/lib/session/unanswered-change";
import {
  beginSession,
  endSession,
  rememberUser,
  useSessionStore,
  type SessionUser,
} from "@/lib/stores/session";
import { defineWrite, useWrite, type WriteState } from "@/lib/writes";
import { reportFailure } from "@/lib/writes/unshown-failures";
import type { Account, RouteInput, SignedIn } from "@/shared/contract";

type Credentials = RouteInput<"POST /auth/sign-in">["body"];
type Registration = RouteInput<"POST /auth/register">["body"];
type AccountEdit = RouteInput<"PATCH /me">["body"];
type PasswordChange = RouteInput<"POST /me/password">["body"];

const accountQuery = queryOptions({
  queryKey: ["me"],
  queryFn: async ({ signal }) => {
    const account = await api("GET /me", { signal });
    await rememberUser(account);
    await forgetUnansweredChange();
    return account;
  },
});

/** Known offline too. Null while signed out. */
export const useSessionUser = (): SessionUser | null =>
  useSessionStore(({ user }) => user);

/** The whole account, phone number included, so it is never kept offline. */
export const useAccount = (): UseQueryResult<Account> =>
  useQuery({ ...accountQuery, enabled: useSessionUser() !== null });

const signIn = defineWrite({
  send: (body: Credentials, api) => api("POST /auth/sign-in", { body }),
  changes: [],
  onDone: (signedIn) => enterAccount(signedIn),
});
export const useSignIn = (): WriteState<Credentials, SignedIn> =>
  useWrite(signIn);

const register = defineWrite({
  send: (body: Registration, api) => api("POST /auth/register", { body }),
  changes: ["me"],
  landed: ({ phone, password }) =>
    api("POST /auth/sign-in", { body: { phone, password } }),
  onDone: (signedIn) => enterAccount(signedIn),
});
export const useRegister = (): WriteState<Registration, SignedIn> =>
  useWrite(register);

const editAccount = defineWrite({
  send: (body: AccountEdit, api) => api("PATCH /me", { body }),
  changes: ["me"],
  onDone: (account) => {
    queryClient.setQueryData(accountQuery.queryKey, account);
    return rememberUser(account);
  },
});
export const useEditAccount = (): WriteState<AccountEdit, Account> =>
  useWrite(editAccount);

const sendPasswordChange = defineWrite({
  send: (body: PasswordChange, api) => api("POST /me/password", { body }),
  changes: ["me"],
  landed: async ({ newPassword: password }) => {
    const phone = queryClient.getQueryData(accountQuery.queryKey)?.phone;
    return phone
      ? api("POST /auth/sign-in", { body: { phone, password } })
      : false;
  },
  onDone: beginSession,
});

export function useChangePassword(): (body: PasswordChange) => Promise<void> {
  // A lost reply is made good by signing in again, which needs the number.
  useAccount();
  return (body) =>
    whileRevokingToken("password", () => sendPasswordChange(body));
}

const sendDeletion = defineWrite<void, void>({
  send: (_nothing, api) => api("DELETE /me"),
  changes: ["me"],
  landed: () =>
    api("GET /me").then(
      () => false as const,
      (error: unknown) => {
        if (failureCode(error) !== "unauthenticated") throw error;
      },
    ),
  // Sign-in then says that the account was deleted.
  onDone: () => endSession({ revoked: true }),
});

export const useDeleteAccount = (): WriteState<void, void> =>
  useMutation<void>({
    mutationFn: () => whileRevokingToken("deletion", sendDeletion),
    onError: reportFailure,
  });
