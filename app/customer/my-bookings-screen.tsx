import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { OwnBookings } from "@/components/bookings/own-bookings";
import { UnsettledConfirms } from "@/components/bookings/unsettled-confirms";
import { Notices } from "@/components/notices/notices";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";

export function MyBookingsScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const open = useCallback(
    ({ id }: Booking) =>
      navigation.navigate("BookingStatus", { bookingId: id }),
    [navigation],
  );

  return (
    <Screen title={t("common.tabs.myBookings")} scroll={false}>
      <OwnBookings
        news={
          <>
            <UnsettledConfirms />
            <Notices />
          </>
        }
        onOpen={open}
        filterLabel={t("common.tabs.myBookings")}
        scopeLabel={(scope) => t(`bookings.${scope}.label`)}
        renderEmpty={(scope) => (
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
        )}
      />
    </Screen>
  );
}
