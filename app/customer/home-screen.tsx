import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { later } from "@/app/navigation/later";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { UnsettledConfirms } from "@/components/bookings/unsettled-confirms";
import { HomeAddress } from "@/components/home/home-address";
import { ServiceGrid } from "@/components/home/service-grid";
import { Notices } from "@/components/notices/notices";
import { Button } from "@/components/ui/button";
import { GroupLabel } from "@/components/ui/group-label";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useSessionUser } from "@/lib/data/account";
import { useBookings } from "@/lib/data/bookings";
import { useT } from "@/hooks/use-language";
import { useOpenForm } from "@/hooks/booking/use-open-form";
import { useServerNow } from "@/hooks/use-server-now";
import { useServiceTypes } from "@/lib/data/service-types";
import { refresh } from "@/lib/query/client";
import { MINUTE } from "@/shared/durations";

export function HomeScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const name = useSessionUser()?.name ?? "";
  const services = useServiceTypes();
  const next = useBookings("upcoming").items?.[0];
  const now = useServerNow(MINUTE);
  const { book } = useOpenForm();

  return (
    <Screen
      title={t("common.tabs.home")}
      subtitle={t("home.greeting", { name })}
      onRefresh={() => refresh()}
      action={
        <Button
          label={t("common.emergency")}
          icon="phone-alert-outline"
          variant="tinted"
          tone="bad"
          compact
          onPress={() => navigation.navigate("Emergency")}
        />
      }
    >
      <UnsettledConfirms />
      <Notices />
      <HomeAddress Sheet={later("AddressSheet")} />
      {next && (
        <>
          <GroupLabel label={t("home.next")} />
          <BookingListCard
            booking={next}
            now={now}
            onPress={({ id }) =>
              navigation.navigate("BookingStatus", { bookingId: id })
            }
          />
        </>
      )}
      <GroupLabel label={t("home.services")} />
      <Loaded query={services}>
        {(items) =>
          items.length > 0 ? (
            <ServiceGrid services={items} onPick={({ id }) => book(id)} />
          ) : (
            <EmptyCard
              icon="toolbox-outline"
              title={t("home.noServices")}
              message={t("home.noServicesWhy")}
              action={{ label: t("common.retry"), onPress: services.refetch }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
