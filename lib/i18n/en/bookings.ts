export const bookings = {
  upcoming: {
    label: "Upcoming",
    none: "Nothing booked",
    hint: "Book for now, or up to 30 days ahead.",
  },
  past: {
    label: "Past",
    none: "No past bookings",
    hint: "Finished jobs and their receipts are kept here.",
  },
  cancel: {
    reason: "Reason",
    reasonHint: "The customer and the operator can read it.",
    needsReason: "Give a reason of up to %{limit} characters.",
  },
} as const;
