import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { ActiveJobCard } from "@/components/provider/active-job-card";
import {
  BackgroundNotice,
  DutyAlarm,
  SilenceNotice,
} from "@/components/provider/duty-notices";
import { GoneCardRow } from "@/components/provider/gone-card-row";
import { JobCard } from "@/components/provider/job-card";
import { JobTiming } from "@/components/provider/job-timing";
import { OnlineCard } from "@/components/provider/online-card";
import { SampleJobCard } from "@/components/provider/sample-job-card";
import { SetupSteps } from "@/components/provider/setup-steps";
import { GroupLabel } from "@/components/ui/group-label";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useBookings } from "@/lib/data/bookings";
import { useJobCards } from "@/hooks/provider/use-job-cards";
import { useT } from "@/hooks/use-language";
import { useProviderProfile } from "@/lib/data/provider-profile";
import { useServerNow } from "@/hooks/use-server-now";
import { activeJob } from "@/lib/duty/job-steps";
import { refresh } from "@/lib/query/client";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

const GONE_CARDS_SHOWN = 2;

function JobsAhead({ jobs }: { jobs: Booking[] }): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE);
  const active = activeJob(jobs, now);
  const next = jobs.find((job) => job !== active);
  return (
    <>
      {active && <GroupLabel label={t("provider.home.active")} />}
      {active && <ActiveJobCard key={active.id} id={active.id} />}
      {next && <GroupLabel label={t("provider.home.next")} />}
      {next && (
        <BookingListCard
          booking={next}
          now={now}
          onPress={({ id }) => navigation.navigate("Job", { bookingId: id })}
        >
          <JobTiming job={next} />
        </BookingListCard>
      )}
    </>
  );
}

export function ProviderHomeScreen(): ReactElement {
  const t = useT();
  const profileQuery = useProviderProfile();
  const upcoming = useBookings("upcoming");
  const { open, gone } = useJobCards();
  const scroller = useRef<ScrollView>(null);
  const idle = open.length === 0 && upcoming.items?.length === 0;

  const cardIds = open.map(({ bookingId }) => bookingId).join();
  useEffect(() => {
    if (cardIds) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [cardIds]);

  return (
    <Screen
      title={t("provider.home.title")}
      scrollRef={scroller}
      onRefresh={refresh}
    >
      <Loaded query={profileQuery}>
        {(profile) => {
          const online = profile.approved && profile.online;
          return (
            <>
              {profile.approved && <OnlineCard {...profile} />}
              {profile.approved && <DutyAlarm />}
              <SetupSteps {...profile} />
              {open.map((offer) => (
                <JobCard key={offer.bookingId} offer={offer} />
              ))}
              {gone.slice(0, GONE_CARDS_SHOWN).map((card) => (
                <GoneCardRow key={card.offer.bookingId} {...card} />
              ))}
              <Loaded query={{ ...upcoming, data: upcoming.items }}>
                {(jobs) => <JobsAhead jobs={jobs} />}
              </Loaded>
              {idle && profile.approved && (
                <EmptyCard
                  icon={online ? "radar" : "coffee-outline"}
                  title={t(
                    online ? "provider.home.waiting" : "provider.home.resting",
                  )}
                  message={t(
                    online
                      ? "provider.home.waitingHint"
                      : "provider.home.restingHint",
                  )}
                />
              )}
              {online && open.length === 0 && <SampleJobCard />}
              <BackgroundNotice />
              {online && <SilenceNotice />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
