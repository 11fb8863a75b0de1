import { attempt, choose } from "./booking-actions";
import type { Day } from "./day";
import { awaitsRenewal } from "./money-checks";
import { BEFORE_ARRIVAL, OPEN } from "./oracle";
import { isFree } from "./oracle-matching";
import { handBack, takeJob, timeAfterHandBack } from "./provider-actions";

function assignRefusal(day: Day, booking, provider) {
  const { oracle } = day;
  if (booking.provider === provider) return undefined;
  if (!BEFORE_ARRIVAL.includes(booking.status)) return "invalid_transition";
  if (oracle.now < booking.offersOpenAt) return "too_early";
  if (awaitsRenewal(day, booking)) return "unavailable";
  if (!provider.approved || !provider.services.includes(booking.service))
    return "invalid_request";
  const vacant = booking.provider
    ? { ...booking, scheduledFor: timeAfterHandBack(oracle, booking) }
    : booking;
  return isFree(oracle, provider, vacant) ? undefined : "provider_busy";
}

export const operatorActions = {
  async assign(day: Day, { pick, target }) {
    const booking = choose(day.oracle.having(OPEN), pick);
    if (!booking) return;
    const provider = choose(day.oracle.providers, target);
    const allowed = await attempt(
      day,
      "assign",
      assignRefusal(day, booking, provider),
      () =>
        day.operator.call("POST /operator/bookings/:id/assign", {
          params: { id: booking.id },
          body: { providerId: provider.api.id },
        }),
    );
    if (!allowed || booking.provider === provider) return;
    if (booking.provider) await handBack(day, booking, "reassigned");
    takeJob(day, booking.replacement ?? booking, provider);
  },

  async findSomeoneElse(day: Day, { pick, astray }) {
    const job = choose(
      day.oracle.having(astray ? OPEN : ["accepted", "en_route"]),
      pick,
    );
    if (!job) return;
    const refusal =
      job.provider && BEFORE_ARRIVAL.includes(job.status)
        ? undefined
        : "invalid_transition";
    const allowed = await attempt(day, "find someone else", refusal, () =>
      day.operator.call("POST /operator/bookings/:id/find-someone-else", {
        params: { id: job.id },
      }),
    );
    if (allowed) await handBack(day, job, "reassigned");
  },
};
