import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { BookingsByDay } from "@/components/bookings/bookings-by-day";
import { JobTiming } from "@/components/provider/job-timing";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useBookings } from "@/hooks/use-bookings";
import { useT } from "@/hooks/use-language";
import type { BookingScope } from "@/lib/query/keys";
import type { Booking } from "@/shared/contract";

const renderTiming = (job: Booking) =>
  job.status === "accepted" && <JobTiming job={job} />;

export function AgendaScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [scope, setScope] = useState<BookingScope>("upcoming");
  const lists = {
    upcoming: useBookings("upcoming"),
    past: useBookings("past"),
  };
  const openJob = useCallback(
    ({ id }: Booking) => navigation.navigate("Job", { bookingId: id }),
    [navigation],
  );

  return (
    <Screen title={t("common.tabs.agenda")} scroll={false}>
      <BookingsByDay
        pages={lists[scope]}
        onOpen={openJob}
        renderExtra={renderTiming}
        header={
          <ChoiceGroup inline label={t("provider.agenda.filter")}>
            {(["upcoming", "past"] as const).map((each) => (
              <Chip
                key={each}
                label={t(`provider.agenda.${each}`)}
                count={lists[each].total}
                selected={each === scope}
                onPress={() => setScope(each)}
              />
            ))}
          </ChoiceGroup>
        }
        empty={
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
        }
      />
    </Screen>
  );
}
