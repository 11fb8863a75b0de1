import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { BookingsByDay } from "@/components/bookings/bookings-by-day";
import { DaysAhead } from "@/components/provider/days-ahead";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import { useBookings } from "@/lib/data/bookings";
import type { Booking } from "@/shared/contract";

const SCOPES = ["upcoming", "past"] as const;

export function AgendaScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>("upcoming");
  const jobs = { upcoming: useBookings("upcoming"), past: useBookings("past") };
  const openJob = useCallback(
    ({ id }: Booking) => navigation.navigate("Job", { bookingId: id }),
    [navigation],
  );

  const header = (
    <>
      <ChoiceGroup inline label={t("provider.agenda.filter")}>
        {SCOPES.map((each) => (
          <Chip
            key={each}
            label={t(`provider.agenda.${each}`)}
            count={jobs[each].total}
            selected={each === scope}
            onPress={() => setScope(each)}
          />
        ))}
      </ChoiceGroup>
    </>
  );
  const empty = (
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
  );

  return (
    <Screen title={t("common.tabs.agenda")} scroll={false}>
      {scope === "upcoming" ? (
        <DaysAhead header={header} empty={empty} />
      ) : (
        <BookingsByDay
          pages={jobs.past}
          header={header}
          empty={empty}
          onOpen={openJob}
        />
      )}
    </Screen>
  );
}
