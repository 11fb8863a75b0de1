import type { ReactElement } from "react";
import { AddressDetails } from "@/components/address/address-details";
import { ConcernLines } from "@/components/attention/concern-lines";
import {
  CONCERN_MARKS,
  mainConcern,
} from "@/components/attention/concern-marks";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { PersonRow } from "@/components/operator/person-row";
import { Card } from "@/components/ui/card";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { Loaded } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { useSeenNotices } from "@/hooks/use-seen-notices";
import { useServerNow } from "@/hooks/use-server-now";
import { useBooking } from "@/lib/data/bookings";
import { useAttention } from "@/lib/data/diary";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { ChatTranscript } from "./chat-transcript";
import { EndingActions } from "./ending-actions";
import { HistoryList } from "./history-list";
import { PaymentDetails } from "./payment-details";
import { RescueActions } from "./rescue-actions";

function Details({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const now = useServerNow(MINUTE);
  const { customer, provider, address, note, rating } = booking;
  const attention = useAttention().items?.find(
    (item) => item.booking.id === booking.id,
  );
  useSeenNotices(({ bookingId }) => bookingId === booking.id);

  return (
    <>
      {attention && (
        <Card tone={CONCERN_MARKS[mainConcern(attention)].tone}>
          <ConcernLines item={attention} />
        </Card>
      )}
      <BookingListCard booking={booking} now={now} />
      <RescueActions booking={booking} attention={attention} now={now} />
      <Card>
        {customer && (
          <PersonRow
            person={customer}
            note={t(
              booking.byPhone ? "diary.caller.title" : "common.roles.customer",
            )}
          />
        )}
        {provider && (
          <PersonRow person={provider} note={t("common.roles.provider")} />
        )}
        {address && <AddressDetails booking={booking} />}
        {note ? (
          <Quote label={t("operator.bookings.note")} text={note} />
        ) : null}
      </Card>
      {rating && (
        <Card>
          <RowContent
            icon="star"
            tone="orange"
            title={t("diary.concern.low_rating", { stars: rating.stars })}
          />
          {rating.comment ? <Quote text={rating.comment} /> : null}
        </Card>
      )}
      <PaymentDetails booking={booking} now={now} />
      <ChatTranscript bookingId={booking.id} now={now} />
      <HistoryList booking={booking} now={now} />
      <EndingActions booking={booking} />
    </>
  );
}

/** All that an operator can see of a booking and do to it. A replaced booking gives way to the live one. */
export function BookingDetails({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const liveId = useBooking(bookingId).data?.liveId;
  return (
    <Loaded query={useBooking(liveId ?? bookingId)}>
      {(booking) => <Details key={booking.id} booking={booking} />}
    </Loaded>
  );
}
