import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { BookingsByDay } from "@/components/bookings/bookings-by-day";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useBookings } from "@/hooks/use-bookings";
import { useT } from "@/hooks/use-language";
import type { BookingScope } from "@/lib/query/keys";
import type { Booking } from "@/shared/contract";

const SCOPES = ["upcoming", "past"] as const;

export function MyBookingsScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [scope, setScope] = useState<BookingScope>("upcoming");
  const lists = {
    upcoming: useBookings("upcoming"),
    past: useBookings("past"),
  };
  const open = useCallback(
    ({ id }: Booking) =>
      navigation.navigate("BookingStatus", { bookingId: id }),
    [navigation],
  );

  return (
    <Screen title={t("common.tabs.myBookings")} scroll={false}>
      <BookingsByDay
        pages={lists[scope]}
        onOpen={open}
        header={
          <ChoiceGroup inline label={t("common.tabs.myBookings")}>
            {SCOPES.map((each) => (
              <Chip
                key={each}
                label={t(`bookings.${each}.label`)}
                count={lists[each].total}
                selected={each === scope}
                onPress={() => setScope(each)}
              />
            ))}
          </ChoiceGroup>
        }
        empty={
          <EmptyCard
            icon="calendar-blank-outline"
            title={t(`bookings.${scope}.none`)}
            message={t(`bookings.${scope}.hint`)}
            action={{
              label: t("home.services"),
              onPress: () =>
                navigation.navigate("CustomerTabs", { screen: "Home" }),
            }}
          />
        }
      />
    </Screen>
  );
}
