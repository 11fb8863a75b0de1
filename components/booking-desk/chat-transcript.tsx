import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { GroupLabel } from "@/components/ui/group-label";
import { Quote } from "@/components/ui/quote";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useBooking } from "@/lib/data/bookings";
import { useThread } from "@/lib/data/messages";
import { joinFacts } from "@/lib/format/facts";

/** What the customer and each of the booking's providers wrote, the earliest provider first. */
export function ChatTranscript({
  bookingId,
  now,
}: {
  bookingId: string;
  now: number;
}): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const booking = useBooking(bookingId).data;
  const { data: messages = [], error } = useThread(bookingId);
  if (!booking) return null;

  return (
    <>
      {booking.replacesId && (
        <ChatTranscript bookingId={booking.replacesId} now={now} />
      )}
      {(messages.length > 0 || error) && (
        <>
          <GroupLabel label={t("common.contact.chat")} />
          <Card testID="chat-transcript">
            <FailureBanner error={error} />
            {messages.map(({ id, senderId, text, sentAt }) => {
              const sender =
                senderId === booking.customerId
                  ? booking.customer
                  : booking.provider;
              return (
                <Quote
                  key={id}
                  text={text}
                  label={joinFacts(
                    sender && formats.personName(sender),
                    formats.dayAndTime(sentAt, booking, now),
                  )}
                />
              );
            })}
          </Card>
        </>
      )}
    </>
  );
}
