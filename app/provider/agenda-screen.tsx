import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { OwnBookings } from "@/components/bookings/own-bookings";
import { DaysAhead } from "@/components/provider/days-ahead";
import { OwnTakings } from "@/components/takings/own-takings";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import type { Booking } from "@/shared/contract";

export function AgendaScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const openJob = useCallback(
    ({ id }: Booking) => navigation.navigate("Job", { bookingId: id }),
    [navigation],
  );

  return (
    <Screen title={t("common.tabs.agenda")} scroll={false}>
      <OwnBookings
        news={<OwnTakings />}
        Upcoming={DaysAhead}
        onOpen={openJob}
        filterLabel={t("provider.agenda.filter")}
        scopeLabel={(scope) => t(`provider.agenda.${scope}`)}
        renderEmpty={(scope) => (
          <EmptyCard
            icon={scope === "upcoming" ? "calendar-blank-outline" : "history"}
            title={t(`provider.agenda.empty.${scope}`)}
            message={t(`provider.agenda.emptyHint.${scope}`)}
            action={{
              label: t("provider.agenda.findJobs"),
              onPress: () =>
                navigation.navigate("ProviderTabs", { screen: "ProviderHome" }),
            }}
          />
        )}
      />
    </Screen>
  );
}
