import { useEffect, useState, type ReactElement } from "react";
import { BookingBeside } from "@/components/booking-desk/booking-beside";
import { FoundBookingRow } from "@/components/booking-desk/found-booking-row";
import {
  SearchFilters,
  type Filters,
} from "@/components/booking-desk/search-filters";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import { useDesktop } from "@/hooks/operator/use-desktop";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useBookingSearch } from "@/lib/data/operator-bookings";
import { MINUTE } from "@/shared/durations";

const TYPING_PAUSE_MS = 250;

export function FindBookingsScreen(): ReactElement {
  const t = useT();
  const now = useServerNow(MINUTE);
  const { open } = useOpenBooking();
  const desktop = useDesktop();
  const Found = desktop ? FoundBookingRow : BookingListCard;
  const [typed, setTyped] = useState("");
  const [q, setQ] = useState<string>();
  const [filters, setFilters] = useState<Filters>({});
  const { period, providerId, status } = filters;
  useEffect(() => {
    const timer = setTimeout(setQ, TYPING_PAUSE_MS, typed.trim() || undefined);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <BookingBeside>
      <Screen
        title={t("operator.sections.FindBookings")}
        wide={desktop}
        scroll={false}
      >
        <PagedList
          wide={desktop}
          pages={useBookingSearch({ q, ...period, providerId, status })}
          keyOf={({ id }) => id}
          header={
            <>
              <TextField
                label={t("common.search")}
                labelHidden
                placeholder={t("diary.find.placeholder")}
                autoCorrect={false}
                enterKeyHint="search"
                value={typed}
                onChangeText={setTyped}
              />
              <SearchFilters filters={filters} onChange={setFilters} />
            </>
          }
          renderItem={(booking) => (
            <Found
              booking={booking}
              now={now}
              onPress={() => open(booking.id)}
            />
          )}
          empty={
            <EmptyCard
              icon={OPERATOR_ICONS.FindBookings}
              title={t("diary.find.none")}
              message={t("diary.find.noneHint")}
            />
          }
        />
      </Screen>
    </BookingBeside>
  );
}
