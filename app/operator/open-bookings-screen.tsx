import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { BookingListCard } from "@/components/bookings/booking-list-card";
import { CancelWithReasonSheet } from "@/components/bookings/cancel-with-reason-sheet";
import { OpenBookingCard } from "@/components/operator/open-booking-card";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { ListStrip } from "@/components/ui/list-strip";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import {
  OPERATOR_POLL,
  operatorKeys,
  useAllServices,
  useSetupStep,
} from "@/hooks/operator/use-operator-data";
import { useOpenSection } from "@/hooks/operator/use-open-section";
import { pagesQuery, usePages } from "@/lib/query/pages";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useServerNow } from "@/hooks/use-server-now";
import { api } from "@/lib/api";
import type { Booking } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

export function OpenBookingsScreen(): ReactElement {
  const t = useT();
  const [cancelling, setCancelling] = useState<Booking>();
  const openSection = useOpenSection();
  const now = useServerNow(MINUTE);
  const step = useSetupStep();
  const pages = usePages(
    pagesQuery(operatorKeys.open, (cursor) =>
      api("GET /operator/bookings", { query: { cursor } }),
    ),
  );
  useRefetchOnFocus(operatorKeys.open, OPERATOR_POLL);

  // A new firm starts at the set-up, and can leave it.
  const isNew = useAllServices().data?.length === 0;
  const focused = useIsFocused();
  const led = useRef(false);
  useEffect(() => {
    if (!isNew || !focused || led.current) return;
    led.current = true;
    openSection("Setup");
  });

  return (
    <Screen title={t("operator.sections.Diary")} scroll={false}>
      <PagedList
        pages={pages}
        keyOf={({ id }) => id}
        header={
          step &&
          step !== "done" && (
            <Banner
              tone="caution"
              message={t(
                step === "services"
                  ? "operator.setup.missing.services"
                  : "operator.setup.missing.provider",
              )}
            >
              <Button
                label={t("operator.setup.resume")}
                variant="tinted"
                tone="caution"
                compact
                onPress={() => openSection("Setup")}
              />
            </Banner>
          )
        }
        empty={
          <EmptyCard
            icon={OPERATOR_ICONS.Diary}
            title={t("operator.bookings.none")}
            message={t("operator.bookings.noneHint")}
          />
        }
        renderItem={(booking, index) => (
          <Column>
            {booking.atRisk !== pages.items?.[index - 1]?.atRisk && (
              <ListStrip
                tone={booking.atRisk ? "bad" : undefined}
                label={t(
                  booking.atRisk
                    ? "operator.bookings.atRisk"
                    : "operator.bookings.onTrack",
                )}
              />
            )}
            <OpenBookingCard
              booking={booking}
              now={now}
              onCancel={() => setCancelling(booking)}
            />
          </Column>
        )}
      />
      {cancelling && (
        <CancelWithReasonSheet
          booking={cancelling}
          by="operator"
          onClose={() => setCancelling(undefined)}
        >
          <BookingListCard booking={cancelling} now={now} />
        </CancelWithReasonSheet>
      )}
    </Screen>
  );
}
