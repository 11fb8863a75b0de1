import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useClosedText } from "@/hooks/booking/use-closed-text";
import { useOpenForm } from "@/hooks/booking/use-open-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { freeTimes, nearestFreeTimes } from "@/lib/booking/availability";
import { whenAt } from "@/lib/booking/when";
import { useBooking } from "@/lib/data/bookings";
import { useAvailability } from "@/lib/data/slots";
import { bookingTime } from "@/lib/format/booking-time";
import type { Booking } from "@/shared/contract";
import { MINUTE, toIso } from "@/shared/durations";
import { FreeTimeChips } from "./free-time-chips";

type Props = { booking: Booking };

function BookEarliest({ booking }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const { bookAgain } = useOpenForm();
  const { serviceTypeId, address } = booking;
  const known = useAvailability({ serviceTypeId, address }).data;
  const closed = useClosedText(known);
  if (!known) return null;
  const [earliest] = freeTimes(known, now);
  return (
    <>
      {closed && <AppText>{closed}</AppText>}
      {earliest !== undefined && (
        <Button
          compact
          label={t("booking.when.earliest", {
            time: formats.moment(earliest, known, now),
          })}
          onPress={() => bookAgain(booking, whenAt(known, earliest))}
        />
      )}
    </>
  );
}

function MoveToNearest({ booking }: Props): ReactElement | null {
  const t = useT();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE);
  const { id: bookingId, serviceTypeId, address } = booking;
  const known = useAvailability({ serviceTypeId, address, bookingId }).data;
  const wanted = bookingTime(booking);
  const times = known ? nearestFreeTimes(known, wanted, now) : [];
  if (!known || times.length === 0) return null;
  return (
    <Column gap={SPACE.xs}>
      <AppText variant="label">{t("status.otherTimes")}</AppText>
      <Row>
        <FreeTimeChips
          times={times}
          zone={known}
          now={now}
          wanted={wanted}
          onChoose={(time) =>
            navigation.navigate("Reschedule", { bookingId, at: toIso(time) })
          }
        />
      </Row>
    </Column>
  );
}

/** For a customer whose booking has nobody: free times, each leading to a filled form. */
export function OtherFreeTimes({
  bookingId,
}: {
  bookingId: string;
}): ReactElement | null {
  const booking = useBooking(bookingId).data;
  if (booking?.status === "expired") return <BookEarliest booking={booking} />;
  return booking?.status === "requested" ? (
    <MoveToNearest booking={booking} />
  ) : null;
}
