import type { ReactElement } from "react";
import { useAccount, useSessionUser } from "@/lib/data/account";
import { useBookingAlerts } from "@/hooks/use-booking-alerts";
import type { SessionUser } from "@/lib/stores/session";

function BookingAlerts({ user }: { user: SessionUser }): null {
  useBookingAlerts(user);
  return null;
}

/** The hooks that run for as long as anyone is signed in. */
export function SignedInEffects(): ReactElement | null {
  // Keeps the remembered name and role in step with the server.
  useAccount();
  const user = useSessionUser();
  return user && user.role !== "operator" ? (
    <BookingAlerts user={user} />
  ) : null;
}
