export const notifications = {
  channel: "Bookings and jobs",
  customer: {
    accepted: "%{name} accepted your booking",
    en_route: "%{name} is on the way",
    arrived: "%{name} has arrived",
    in_progress: "%{name} has started work",
    completed: "The job is done. How did it go?",
    expired: "No provider was found in time",
    cancelled: "Your booking was cancelled",
    provider_dropped: "Your provider can't come. We're finding another",
    payment_failed: "Your card was declined, so the booking was cancelled",
    late: "%{name} is running late",
  },
  provider: {
    customer: "The customer cancelled this job",
    operator: "An operator cancelled this job",
    rescheduled: "The customer moved this job, so it is no longer yours",
    payment_failed: "This job was cancelled because the card was declined",
    late: "You're late for this job",
  },
  offer: {
    now: "New job, now",
    scheduled: "New job: %{time}",
  },
  message: "Message from %{name}",
  newMessage: "New message",
  reminder: {
    customer: "Your booking is in an hour",
    provider: "Leave by %{time}",
  },
  silence: {
    title: "No jobs can reach you",
    body: "Your position hasn't got through for a few minutes. Open the app to get jobs again.",
  },
  sharing: {
    online: "You're online",
    onlineBody: "Your position is used to find jobs near you.",
    trip: "On the way to a job",
    tripBody: "The customer sees your position until you arrive.",
  },
} as const;
