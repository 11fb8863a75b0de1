import { useEffect, type ReactElement } from "react";
import { useReminders } from "@/hooks/use-reminders";
import { openTarget } from "@/lib/alerts/targets";
import { useAccount } from "@/lib/data/account";
import { useBookings } from "@/lib/data/bookings";
import { keepThreadsOf } from "@/lib/data/messages";
import { useNotices } from "@/lib/data/notices";
import { onAlertOpened } from "@/lib/device/notifications";
import type { SessionUser } from "@/lib/stores/session";

/** Keeps both lists, their unread messages and their reminders current, for when the signal goes. */
function OwnBookingEffects({ user }: { user: SessionUser }): null {
  const { items: upcoming } = useBookings("upcoming");
  const { items: past } = useBookings("past");
  useEffect(() => keepThreadsOf(upcoming ?? []), [upcoming]);
  useEffect(() => keepThreadsOf(past ?? []), [past]);
  useReminders(user);
  return null;
}

/** The hooks that run for as long as anyone is signed in. */
export function SignedInEffects({
  user,
}: {
  user: SessionUser;
}): ReactElement | null {
  const { role } = user;
  // Keeps the remembered name and role in step with the server.
  useAccount();
  // Notices ring as they are fetched, on whichever screen.
  useNotices();
  useEffect(() => onAlertOpened((target) => openTarget(target, role)), [role]);
  return role === "operator" ? null : <OwnBookingEffects user={user} />;
}
