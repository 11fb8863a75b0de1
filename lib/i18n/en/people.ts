export const people = {
  search: "Search by name or number",
  show: "Who to show",
  filters: {
    all: "All",
    provider: "Providers",
    operator: "Operators",
    blocked: "Blocked",
  },
  blocked: "Blocked",
  none: "Nobody matches",
  noneHint:
    "Try part of the name, the last digits of the number, or another filter.",
  self: "This is you. Manage your own account in Settings.",
  actions: {
    temporary_password: "Temporary password",
    made_operator: "Make an operator",
    blocked: "Block",
    unblocked: "Unblock",
    erased: "Erase",
  },
  explained: {
    temporary_password:
      "Be sure who is asking. This replaces their password and signs them out everywhere.",
    made_operator:
      "An operator sees every booking and can do all that you can. This account can no longer book or take jobs, and can't be changed back. Numbers aren't verified, so check with the person that it is theirs.",
    unblocked:
      "They can sign in again. Cancelled bookings stay cancelled, and a provider needs your approval again.",
    erased:
      "Do this when they ask for it. Their name, number, addresses and messages are erased for good, and the number is free to register again.",
  },
  blocking: {
    customer:
      "They are signed out and can't sign in. Their bookings are cancelled, unless the provider has already arrived.",
    provider:
      "They are signed out, can't sign in and lose their approval. Their jobs go back to the search. One where they have already arrived is left for you to cancel.",
    operator:
      "They are signed out and can't sign in, so they no longer see or run the firm.",
  },
  confirm: {
    temporary_password: "Replace their password",
    made_operator: "Make them an operator",
    blocked: "Block this account",
    unblocked: "Unblock this account",
    erased: "Erase for good",
  },
  done: {
    temporary_password: "Given a temporary password",
    made_operator: "Made an operator",
    blocked: "Account blocked",
    unblocked: "Account unblocked",
    erased: "Account erased",
  },
  issued:
    "Give this to %{name}, who should change it in Settings. It won't be shown again.",
  openBookings:
    "They have an open booking. It must be finished or cancelled first.",
  erasedMeanwhile: "This account has been erased.",
  record: "Who did what",
  noRecord:
    "Nothing yet. Blocks, temporary passwords and new operators are recorded here.",
  by: "By %{name}",
  onServer: "On the server",
} as const;
