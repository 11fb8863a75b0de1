import { memo, type ReactElement, type ReactNode } from "react";
import { Column } from "@/components/ui/layout";
import { ListStrip } from "@/components/ui/list-strip";
import { PagedList } from "@/components/ui/paged-list";
import { useFormats } from "@/hooks/use-formats";
import type { Pages } from "@/lib/query/pages";
import { useServerNow } from "@/hooks/use-server-now";
import { bookingTime } from "@/lib/format/booking-time";
import { dayNumber } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { BookingListCard } from "./booking-list-card";

type RowProps = {
  /** Keep it stable (`useCallback`), so that rows are not redrawn while scrolling. */
  onOpen: (booking: Booking) => void;
};

type Props = RowProps & {
  pages: Pages<Booking>;
  empty: ReactElement;
  header?: ReactNode;
};

/** An ended booking stands under the day that it ended, which may be long before its time. */
const listedAt = (booking: Booking): number | string =>
  booking.endedAt ?? bookingTime(booking);

const dayOf = (booking: Booking): number =>
  dayNumber(listedAt(booking), booking);

/** Every zone's midnight falls on a quarter of an hour. */
const DAY_LABEL_STEP = 15 * MINUTE;

const DayRow = memo(function DayRow({
  booking,
  dayLabel,
  dayCount,
  now,
  onOpen,
}: RowProps & {
  booking: Booking;
  dayLabel?: string;
  dayCount?: number;
  now?: number;
}) {
  return (
    <Column>
      {dayLabel && <ListStrip label={dayLabel} count={dayCount} />}
      <BookingListCard booking={booking} now={now} onPress={onOpen} />
    </Column>
  );
});

/** Bookings under the day that it is at each one's address. */
export function BookingsByDay({
  pages,
  empty,
  header,
  onOpen,
}: Props): ReactElement {
  const formats = useFormats();
  const now = useServerNow(DAY_LABEL_STEP);
  const { items = [], hasMore } = pages;

  /** Only a day's first booking carries its strip. */
  function stripOf(booking: Booking, index: number) {
    const sameDay = (other?: Booking) =>
      other && dayOf(other) === dayOf(booking);
    if (sameDay(items[index - 1])) return undefined;
    let end = index + 1;
    while (sameDay(items[end])) end++;
    return {
      dayLabel: formats.day(listedAt(booking), booking, now),
      // The day may go on in the next page.
      dayCount: end === items.length && hasMore ? undefined : end - index,
    };
  }

  return (
    <PagedList
      pages={pages}
      empty={empty}
      header={header}
      keyOf={({ id }) => id}
      renderItem={(booking, index) => (
        <DayRow
          booking={booking}
          now={
            dayNumber(bookingTime(booking), booking) === dayOf(booking)
              ? undefined
              : now
          }
          {...stripOf(booking, index)}
          onOpen={onOpen}
        />
      )}
    />
  );
}
