export const rewards = {
  yourCode: "Your referral code",
  how: "A friend enters it when signing up. When their first booking is completed, you earn %{amount} of credit.",
  noReward:
    "A friend enters it when signing up. The firm has no referral reward at the moment.",
  share: "Share",
  invitation: "Sign up to %{app} with my code: %{code}",
  referrals: "Successful referrals",
  balance: "Credit to spend",
  earned: "Credit earned",
  credit: "Referral reward",
  automatic: "Credit comes off your next booking automatically.",
  none: "No credit yet",
} as const;
