export const hours = {
  firm: {
    title: "Opening hours",
    hint: "Customers can reserve times within these hours, by the clock at the job's address.",
    always: "Always open",
    off: "Closed",
    dates: "Closed dates",
    addDates: "Add closed dates",
  },
  provider: {
    title: "Working hours",
    hint: "Times are reserved only within both these hours and the firm's. Going online brings offers at any hour.",
    always: "Whenever the firm is open",
    off: "Not working",
    dates: "Days off",
    addDates: "Add days off",
  },
  usualWeek: "Usual week",
  aroundTheClock: "Around the clock",
  noHours: "No hours",
  emptyWeek: "With every day switched off, no time can be reserved.",
  range: "%{from} – %{to}",
  comma: ", ",
  from: "%{day}, from",
  to: "%{day}, until",
  edit: "Change the hours: %{day}",
  remove: "Remove %{what}",
  nextDay: "Ends on the next day",
  addBreak: "Add a break",
  copy: "Copy to other days",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  changedElsewhere:
    "These hours were changed on another device meanwhile. Saving replaces them: %{hours}",
  affected: {
    title: {
      one: "This affects %{count} booked time",
      other: "This affects %{count} booked times",
    },
    saveAnyway: "Save anyway",
    kept: "An accepted job outside the new hours. It stays as it is.",
    job: {
      colleague:
        "An accepted job goes back to the search. Someone else has room.",
      nobody:
        "An accepted job goes back to the search, and nobody else has room.",
    },
    reservation: {
      colleague: "The reservation moves to someone else.",
      nobody:
        "Nobody else has room. The customer goes on the waiting list and is told.",
    },
  },
} as const;
