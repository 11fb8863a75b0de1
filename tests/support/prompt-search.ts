import { findDueWork } from "@/server/dispatch/due-work";
import { advanceSearches } from "@/server/workflows/attend-bookings";
import type { Runtime } from "@/server/workflows/runtime";
import type { ServerEvent } from "@/shared/contract";

const wantsAnOffer = (event: ServerEvent) =>
  (event.type === "booking.status" && event.status === "requested") ||
  (event.type === "offer.ended" && event.outcome === "declined");

/**
 * A request that opens or declines a booking runs the worker's search before it replies,
 * so that the test's next line finds the offer without waiting for it.
 */
export function searchBeforeReplying(runtime: Runtime) {
  const { transact, db, clock } = runtime;
  runtime.transact = async (work) => {
    let mustSearch = false;
    const result = await transact((tx) =>
      work({
        ...tx,
        announce(userId, event) {
          mustSearch ||= wantsAnOffer(event);
          tx.announce(userId, event);
        },
      }),
    );
    while (mustSearch)
      mustSearch = await advanceSearches(
        runtime,
        await findDueWork(db, clock.now()),
      );
    return result;
  };
}
