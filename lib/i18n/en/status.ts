export const status = {
  details: "Your booking",
  receipt: "Receipt",
  timeline: "Progress",
  reason: "Reason",
  reasonGiven: "Reason: %{reason}",
  unrated: "New",
  carriedOver:
    "This booking takes over, with the same address, note and price.",
  waiting: {
    title: "Requested for %{time}",
    next: "No provider yet. We start looking %{time}.",
  },
  searching: {
    title: "Finding your provider",
    next: "We're asking the nearest providers, one at a time.",
    until: "We keep asking nearby providers until your time: %{time}.",
    left: "Search time left",
  },
  accepted: {
    title: "%{name} has accepted",
    next: "They will set off shortly.",
    at: "Expect them %{time}.",
  },
  en_route: {
    title: "%{name} is on the way",
    next: "Follow the trip on the map.",
  },
  arrived: {
    title: "%{name} has arrived",
    next: "Meet them at the address, and work can start.",
  },
  in_progress: {
    title: "%{name} is at work",
    next: "You pay when the job is done.",
  },
  completed: {
    title: "Job done",
    next: "Thank you. Your receipt is below.",
  },
  expired: {
    title: "Nobody accepted in time",
    next: "You haven't been charged. Try again, or pick another time.",
  },
  late: {
    title: "%{name} is running late",
    next: "Call them, or we can look for someone else now at the same price.",
  },
  ended: {
    customer: "You cancelled this booking",
    provider: "Your provider cancelled",
    operator: "Our team cancelled this booking",
    rescheduled: "You moved your booking",
    provider_dropped: "Your provider can no longer come",
    payment_failed: "Cancelled: your card was declined",
    free: "You haven't been charged, and you can book again.",
    replaced: "A new booking took its place, at the same price.",
    late: "You asked for another provider",
  },
  trip: {
    eta: "About %{duration} away",
    stale: "Last update %{seconds} s ago",
    waiting: "Waiting for their position…",
    notStarted: "You'll see them here once they set off.",
  },
  payment: {
    pending: "Due when the job is done",
    authorized: "Held, and charged when the job is done",
    collecting: "Being charged",
    paid: "Paid",
    released: "Not charged",
    unpaid: "Unpaid: the card could not be charged",
    nothing: "Nothing to pay",
  },
  action: {
    reschedule: "Reschedule",
    someoneElse: "Find someone else",
    again: "Book again",
    rate: "Rate this job",
    open: "View booking",
    openNew: "View the new booking",
  },
  cancel: {
    title: "Cancel this booking?",
    confirm: "Cancel booking",
    keep: "Keep booking",
  },
} as const;
