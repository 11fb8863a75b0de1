import type { Resource } from "@/shared/resources";
import { queryClient, refresh } from "./client";

/** These hold other people's names, numbers and addresses. */
const ABOUT_OTHERS: readonly Resource[] = ["bookings", "people", "diary"];

/** The resources being refetched, and whether each has changed again meanwhile. */
const changedAgain = new Map<Resource, boolean>();

/** A copy that no screen shows is never refetched, and so would go on holding someone who has been deleted. */
export function dropUnusedCopies(resources = ABOUT_OTHERS): void {
  for (const resource of resources.filter((one) => ABOUT_OTHERS.includes(one)))
    queryClient.removeQueries({
      queryKey: [resource],
      fetchStatus: "idle",
      predicate: (query) =>
        query.getObserversCount() === 0 && !query.meta?.keptOffline,
    });
}

/** A burst of changes costs two refetches, and cannot keep cancelling the one under way. */
async function catchUpWith(resource: Resource): Promise<void> {
  if (changedAgain.has(resource)) return void changedAgain.set(resource, true);
  do {
    changedAgain.set(resource, false);
    await refresh([resource]);
  } while (changedAgain.get(resource));
  changedAgain.delete(resource);
}

/** For the server's word that these have changed. */
export function noteChanged(resources: readonly Resource[]): void {
  dropUnusedCopies(resources);
  resources.forEach((resource) => void catchUpWith(resource));
}
