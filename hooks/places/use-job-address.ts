import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { permissionQuery, usePermission } from "@/hooks/use-permission";
import { chooseAddress, useChosenAddress } from "@/lib/address/chosen-address";
import { addressAtFix, choiceHolds } from "@/lib/address/job-address";
import { devicePlaceQuery, earlierAddressesQuery } from "@/lib/data/places";
import { queryClient } from "@/lib/query/client";
import { useServerNow } from "@/hooks/use-server-now";
import type { Address } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

export type JobAddress = {
  address?: Address;
  /** Left out for somebody else's address. */
  source?: "chosen" | "detected" | "earlier";
  /** Where the device is. */
  detected?: Address;
  earlier: Address[];
  /** Typed before a town was picked. */
  startedStreet: string;
  /** The address is no more than a poor fix, which nobody could find. */
  needsStreet: boolean;
  locating: boolean;
  /** Undefined goes back to where the device is. */
  choose: (address: Address | undefined) => void;
};

type OwnAddress = JobAddress & {
  denied: boolean;
  locateAgain: () => Promise<unknown>;
};

/** Never asks for the permission: that waits until there is a screen behind the question. */
export async function detectIfAllowed(): Promise<void> {
  const permission = await queryClient.query(permissionQuery("location"));
  if (permission === "granted") await queryClient.query(devicePlaceQuery(true));
}

/**
 * Where the next booking is for: what the customer chose, else where the phone is, else the last address used.
 * `forThisVisit` comes before them all until another is chosen, and is never stored.
 */
export function useJobAddress(forThisVisit?: Address): OwnAddress {
  const permission = usePermission("location");
  const denied = permission === "denied";
  const { choice, street } = useChosenAddress();
  const [choseSince, setChoseSince] = useState(false);
  const now = useServerNow(MINUTE);
  const position = useQuery({
    ...devicePlaceQuery(permission === "granted"),
    enabled: permission !== undefined && !denied,
  });
  const earlier = useQuery(earlierAddressesQuery).data ?? [];

  const fix = (!denied && position.data) || undefined;
  const detected = fix && addressAtFix(fix, earlier);
  const locating = !denied && position.isPending;
  // After a restart, only the first fix tells whether the device has travelled.
  const inDoubt = locating && choice?.madeAt === undefined;
  const holds = choice && !inDoubt && choiceHolds(choice, fix, now);

  function current(): Pick<JobAddress, "address" | "source"> {
    if (forThisVisit && !choseSince)
      return { address: forThisVisit, source: "earlier" };
    if (holds) return { address: choice.address, source: "chosen" };
    if (street || locating) return {};
    if (detected) return { address: detected, source: "detected" };
    return { address: earlier[0], source: "earlier" };
  }
  const { address, source } = current();

  return {
    address,
    source,
    detected,
    earlier,
    startedStreet: street,
    needsStreet: source === "detected" && address?.approximate === true,
    locating,
    denied,
    locateAgain: position.refetch,
    choose(chosen) {
      setChoseSince(true);
      chooseAddress(chosen);
    },
  };
}

/** Somebody else's address, such as a caller's. The device's position plays no part. */
export const givenAddress = (
  address: Address | undefined,
  choose: (address: Address | undefined) => void,
  earlier: Address[] = [],
): JobAddress => ({
  address,
  earlier,
  startedStreet: "",
  needsStreet: false,
  locating: false,
  choose,
});
