import type { ReactElement } from "react";
import { Banner } from "@/components/ui/banner";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { Booking } from "@/shared/contract";
import { MINUTE, SECOND } from "@/shared/durations";
import { ChatComposer } from "./composer";

/** The box to write in, or why there is none. No event comes when a chat's time is up, so it watches the clock. */
export function ChatFooter({
  booking: { id, status, chatOpen, chatClosesAt },
  senderId,
}: {
  booking: Booking;
  senderId: string;
}): ReactElement {
  const t = useT();
  const now = useServerNow(chatClosesAt ? SECOND : MINUTE);
  const timeIsUp = chatClosesAt && now >= Date.parse(chatClosesAt);
  if (chatOpen && !timeIsUp)
    return <ChatComposer bookingId={id} senderId={senderId} />;
  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      message={t(status === "requested" ? "chat.notYet" : "chat.closed")}
    />
  );
}
