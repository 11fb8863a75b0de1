export const booking = {
  lasts: "About %{duration}",
  confirm: "Confirm",
  noReply:
    "No answer yet, so this may be booked. We keep checking, and if you confirm again you won't be booked twice.",
  wentThrough: "Your earlier try went through",
  searchAtOnce: "We start looking as soon as you confirm",
  searchLater: "Search starts: %{time}",
  freeToCancel: "Cancelling is free until the provider arrives.",
  needs: {
    offline: "Go online to confirm",
    address: "Add an address",
    time: "Choose a time",
    note: "Shorten the note",
    coupon: "Apply the coupon",
    badCoupon: "Continue without the coupon",
    retry: "Try again",
  },
  when: {
    title: "When",
    now: "Now",
    nowHint: "Nearest free provider",
    schedule: "Schedule",
    scheduleHint: "1 hour to 30 days ahead",
    addressFirst:
      "Add the address first, since times are those at the address.",
    day: "Day",
    time: "Time",
    earliest: "Earliest free: %{time}",
    other: "Another time",
    useTime: "Use this time",
    useNearest: "Use %{time}",
    useNow: "Switch to Now",
    showNight: "Show night times",
    night: "Night",
    morning: "Morning",
    afternoon: "Afternoon",
    evening: "Evening",
    skipped:
      "%{time} doesn't exist that day, because the clocks go forward. Choose another time.",
    repeated:
      "%{time} happens twice that day, because the clocks go back. Which do you mean?",
    zoneChanged:
      "This address is in another time zone. We kept %{time}, as the time there.",
    passed:
      "The day you chose has passed. Choose a time at least 1 hour ahead.",
  },
  coverage: {
    free: "Providers are free near this address.",
    busy: "You can still ask for Now, and we'll search for 10 minutes.",
    none: "No provider covers this address yet. You can ask anyway, but we may find nobody.",
    nobodyNow: "Nobody is free right now",
    nothingFree:
      "Nobody is free in the next 30 days. You can still ask for a time.",
    closed: "We're closed for now.",
    closedUntil: "We're closed until %{time}.",
  },
  note: {
    label: "What's the problem? (optional)",
    hint: "Providers read this before they accept.",
  },
  pay: {
    title: "Payment",
    cash: "Pay when the job is done",
    card: "Held now, charged when the job is done",
    test: "Test payment: no money is taken",
  },
  coupon: {
    label: "Coupon code",
    apply: "Apply",
    remove: "Remove",
    applied: "Coupon applied.",
    minimum: "Minimum not met: this coupon is for orders of %{amount} or more.",
    startsAt: "This coupon isn't valid yet. It starts on %{time}.",
  },
  price: {
    coupon: "Coupon %{code}",
    credit: "Reward credit",
    total: "Total",
  },
  move: {
    newTime: "New time",
    confirm: "Confirm new time",
    keeps: "The address, note and price stay the same.",
    losesProvider:
      "The price stays the same. We search again, so you may get another provider.",
    releasesProvider:
      "The price stays the same. The provider is released, and the search starts again.",
    unchanged: "Already booked for this time",
    movedAlready: "This booking has been moved",
    notApplied:
      "The time you chose last was not applied. The booking stands as shown below.",
  },
  askAnyway: "Ask anyway",
  doubt: {
    unanswered: "%{service}: no answer yet",
    unansweredHint:
      "Your booking may have gone through. We keep checking, so don't book it again elsewhere.",
    notBooked: "%{service}: not booked",
    notBookedHint:
      "Your earlier try didn't go through. Confirm again if you still want it.",
    booked: "%{service}: your booking went through",
    recovered: "It was booked once, so there is no need to confirm again.",
    editsLost:
      "The changes you made afterwards were not applied. Check the booking's time and details.",
    openForm: "Open the form",
  },
  twin: {
    title: "Book this a second time?",
    message:
      "Booking %{reference} is already for this service, address and time.",
    confirm: "Book another",
    cancel: "Don't book",
  },
  day: {
    free: "Free times",
    full: "Nobody free",
    closed: "Closed",
    fullHint: "Nobody is free on this day. You can still ask for a time.",
    closedHint: "We're closed on this day.",
    overHint: "There are no times left today.",
    nextFree: "Next free: %{time}",
  },
  notFree: {
    label: "Not free",
    show: "Show times that aren't free",
    taken: "Nobody is free at that time",
    closed: "That is outside our hours",
    uncovered: "Nobody covers this address",
    refused: "That time is no longer free",
    orNearest: "Take one of the nearest free times, or ask anyway.",
    ask: "You can ask anyway, but we may find nobody.",
  },
  outlook: {
    free: "Reserved as soon as you confirm",
    waiting: "Goes on the waiting list",
    unchecked: "Booked only if someone is free then",
  },
} as const;
