export const takings = {
  own: "My takings",
  ownWeek: "%{amount} this week",
  inCash: "%{amount} in cash",
  period: "Period",
  periods: {
    today: "Today",
    thisWeek: "This week",
    lastWeek: "Last week",
    month: "Month",
  },
  earlierMonth: "Previous month",
  laterMonth: "Next month",
  total: "Total",
  jobs: {
    one: "%{count} job",
    other: "%{count} jobs",
  },
  shares: {
    cash: "Cash",
    card: "Card & other",
    unpaid: "Unpaid",
  },
  bestDay: "Best day: %{amount}",
  byProvider: "By provider",
  export: "Export",
  none: "No completed jobs",
  noneHint: "A job counts on the day when it is completed. Try another period.",
} as const;
