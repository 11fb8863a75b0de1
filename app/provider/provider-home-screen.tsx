import { useEffect, useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Notices } from "@/components/notices/notices";
import { ActiveJobCard } from "@/components/provider/active-job-card";
import { CashSheet } from "@/components/provider/cash-sheet";
import {
  PocketWarning,
  PositionWarning,
  SoundWarnings,
} from "@/components/provider/duty-warnings";
import { EndedOfferRow } from "@/components/provider/ended-offer-row";
import { ListedJob } from "@/components/provider/listed-job";
import { MissedJob } from "@/components/provider/missed-job";
import { OnlineCard } from "@/components/provider/online-card";
import { OpenOffer } from "@/components/provider/open-offer";
import { SampleJob } from "@/components/provider/sample-job";
import { SettleFirst } from "@/components/provider/settle-first";
import { SetupSteps } from "@/components/provider/setup-steps";
import { StepButton } from "@/components/provider/step-button";
import { AlertCheckRow } from "@/components/provider/work-rows";
import { AppText } from "@/components/ui/app-text";
import { GroupLabel } from "@/components/ui/group-label";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { useOffers } from "@/hooks/provider/use-offers";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { useBookings } from "@/lib/data/bookings";
import { useProviderProfile } from "@/lib/data/provider-profile";
import { sortJobs } from "@/lib/duty/job-steps";
import { refresh } from "@/lib/query/client";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

const ENDED_OFFERS_SHOWN = 2;

/** Fixed at the foot of the screen, where nothing that arrives can take its place. */
function ActiveStep({
  job,
  onCashDue,
}: {
  job: Booking;
  onCashDue: (jobId: string) => void;
}): ReactElement {
  const formats = useFormats();
  return (
    <SettleFirst position={job.id}>
      <AppText variant="label" muted align="center" numberOfLines={1}>
        {formats.serviceName(job.service)}
        {job.customer && ` · ${formats.personName(job.customer)}`}
      </AppText>
      <StepButton key={job.id} jobId={job.id} onCashDue={onCashDue} />
    </SettleFirst>
  );
}

export function ProviderHomeScreen(): ReactElement {
  const t = useT();
  const profileQuery = useProviderProfile();
  const upcoming = useBookings("upcoming");
  const now = useServerNow(MINUTE);
  const { open, missed, ended } = useOffers();
  const { active, next, leftOver } = sortJobs(upcoming.items ?? [], now);
  const [cashJobId, setCashJobId] = useState<string>();
  const scroller = useRef<ScrollView>(null);
  const idle =
    open.length + missed.length === 0 && upcoming.items?.length === 0;

  const openIds = open.map(({ bookingId }) => bookingId).join();
  useEffect(() => {
    if (openIds) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [openIds]);

  return (
    <Screen
      title={t("provider.home.title")}
      scrollRef={scroller}
      onRefresh={refresh}
      footer={active && <ActiveStep job={active} onCashDue={setCashJobId} />}
    >
      <Loaded query={profileQuery}>
        {(profile) => {
          const online = profile.approved && profile.online;
          const state = online ? "waiting" : "resting";
          return (
            <>
              {profile.approved && <OnlineCard {...profile} />}
              {open.map((offer, index) => (
                <SettleFirst key={offer.bookingId} position={index}>
                  <OpenOffer offer={offer} />
                </SettleFirst>
              ))}
              {profile.approved && <PositionWarning />}
              <SetupSteps {...profile} />
              <Notices />
              <Loaded query={{ ...upcoming, data: upcoming.items }}>
                {() =>
                  active && (
                    <SettleFirst key={active.id} position={open.length}>
                      <GroupLabel label={t("provider.home.active")} />
                      <ActiveJobCard id={active.id} />
                    </SettleFirst>
                  )
                }
              </Loaded>
              {ended.slice(0, ENDED_OFFERS_SHOWN).map((each) => (
                <EndedOfferRow key={each.offer.bookingId} {...each} />
              ))}
              {missed.length > 0 && (
                <GroupLabel label={t("provider.missed.title")} />
              )}
              {missed.map((offer, index) => (
                <SettleFirst
                  key={offer.bookingId}
                  position={`${open.length} ${active?.id} ${index}`}
                >
                  <MissedJob offer={offer} />
                </SettleFirst>
              ))}
              {leftOver.length > 0 && (
                <GroupLabel label={t("provider.home.leftOver")} />
              )}
              {leftOver.map((job) => (
                <ListedJob key={job.id} job={job} now={now} />
              ))}
              {next && <GroupLabel label={t("provider.home.next")} />}
              {next && <ListedJob job={next} now={now} />}
              {idle && profile.approved && (
                <EmptyCard
                  icon={online ? "radar" : "coffee-outline"}
                  title={t(`provider.home.${state}`)}
                  message={t(`provider.home.${state}Hint`)}
                />
              )}
              {online && open.length === 0 && <SampleJob />}
              {(online || active?.status === "en_route") && <PocketWarning />}
              {online && <SoundWarnings />}
              {online && idle && <AlertCheckRow />}
            </>
          );
        }}
      </Loaded>
      {cashJobId && (
        <CashSheet
          key={cashJobId}
          jobId={cashJobId}
          onClose={() => setCashJobId(undefined)}
        />
      )}
    </Screen>
  );
}
