export const demo = {
  tryAs: "Try the demo as",
  sample: {
    customer: "Sample customer",
    provider: "Sample provider",
    operator: "Sample operator",
  },
  clock: "Demo · %{time}",
  skip: "Skip ahead",
  skipExplained:
    "Moves the demo's clock forward for everyone, so you needn't wait for a scheduled booking.",
  until: {
    search: "To when the search starts",
    trip: "To when the trip can start",
  },
} as const;
