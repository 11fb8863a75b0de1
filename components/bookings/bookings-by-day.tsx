import { memo, type ReactElement, type ReactNode } from "react";
import { GroupLabel } from "@/components/ui/group-label";
import { Column } from "@/components/ui/layout";
import { PagedList } from "@/components/ui/paged-list";
import { useFormats } from "@/hooks/use-formats";
import type { Pages } from "@/hooks/use-pages";
import { useServerNow } from "@/hooks/use-server-now";
import { bookingTime } from "@/lib/format/booking-time";
import { dayNumber } from "@/lib/format/time";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { BookingListCard } from "./booking-list-card";

type RowProps = {
  /** Keep it stable (`useCallback`), so that rows are not redrawn while scrolling. */
  onOpen: (booking: Booking) => void;
  /** More lines at the foot of each card. */
  renderExtra?: (booking: Booking) => ReactNode;
};

type Props = RowProps & {
  pages: Pages<Booking>;
  empty: ReactElement;
  header?: ReactNode;
};

const dayOf = (booking: Booking): number =>
  dayNumber(bookingTime(booking), booking);

/** Every zone's midnight falls on a quarter of an hour. */
const DAY_LABEL_STEP = 15 * MINUTE;

const DayRow = memo(function DayRow({
  booking,
  dayLabel,
  onOpen,
  renderExtra,
}: RowProps & { booking: Booking; dayLabel?: string }) {
  return (
    <Column>
      {dayLabel && <GroupLabel label={dayLabel} hairline />}
      <BookingListCard booking={booking} onPress={onOpen}>
        {renderExtra?.(booking)}
      </BookingListCard>
    </Column>
  );
});

/** Bookings under the day that it is at each one's address. */
export function BookingsByDay({
  pages,
  empty,
  header,
  ...row
}: Props): ReactElement {
  const formats = useFormats();
  const now = useServerNow(DAY_LABEL_STEP);

  function dayLabel(booking: Booking, index: number): string | undefined {
    const before = pages.items?.[index - 1];
    if (before && dayOf(before) === dayOf(booking)) return undefined;
    return formats.day(bookingTime(booking), booking, now);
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
          dayLabel={dayLabel(booking, index)}
          {...row}
        />
      )}
    />
  );
}
