import { useState, type ReactElement } from "react";
import { AddressRow } from "@/components/address/address-row";
import { AddressSheet } from "@/components/address/address-sheet";
import { ConfirmBar } from "@/components/booking-form/confirm-bar";
import { CouponField } from "@/components/booking-form/coupon-field";
import { CoverageNote } from "@/components/booking-form/coverage-note";
import { PaymentSection } from "@/components/booking-form/payment-section";
import { PriceLines } from "@/components/bookings/price-lines";
import { PlaceMap } from "@/components/map/place-map";
import { WhenSection } from "@/components/schedule/when-section";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/group-label";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import { useBookingForm } from "@/hooks/booking/use-booking-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useOpenStatus } from "@/hooks/booking/use-open-status";
import { useReveal } from "@/hooks/use-reveal";
import { useServiceTypes } from "@/lib/data/service-types";
import type { ScreenProps } from "@/lib/navigation/screens";
import type { ServiceType } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { LIMITS } from "@/shared/limits";

function ServiceBooking({ service }: { service: ServiceType }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { scrollRef, reveal } = useReveal();
  const openStatus = useOpenStatus();
  const form = useBookingForm(service.id);
  const [editingAddress, setEditingAddress] = useState(false);
  const { draft, edit, place, pricing } = form;
  const { recovered } = form.confirmation;

  return (
    <Screen
      title={formats.serviceName(service)}
      subtitle={t("booking.lasts", {
        duration: formats.duration(service.durationMinutes * MINUTE),
      })}
      action={<ServiceTile service={service} />}
      scrollRef={scrollRef}
      footer={
        <ConfirmBar form={form} onAddress={() => setEditingAddress(true)} />
      }
    >
      {recovered && (
        <Banner
          tone="good"
          title={t("booking.wentThrough")}
          message={t("booking.wentThroughHint")}
        >
          <Button
            compact
            variant="outlined"
            label={t("status.action.open")}
            onPress={() => openStatus(recovered.id)}
          />
        </Banner>
      )}
      <AddressRow place={place} onPress={() => setEditingAddress(true)} />
      {place.address && <PlaceMap pin={place.address} height={112} />}
      <GroupLabel label={t("booking.when.title")} />
      <WhenSection
        onReveal={reveal}
        when={draft.when}
        zone={place.address && form.zone}
        onChange={(when) => edit({ when })}
      />
      {pricing.coverage && (
        <CoverageNote
          coverage={pricing.coverage}
          scheduled={draft.when.scheduled}
        />
      )}
      <TextField
        label={t("booking.note.label")}
        hint={t("booking.note.hint")}
        multiline
        limit={LIMITS.noteLength}
        value={draft.note}
        onChangeText={(note) => edit({ note })}
        error={
          form.noteTooLong
            ? t("errors.tooLong", { limit: LIMITS.noteLength })
            : undefined
        }
      />
      <PaymentSection form={form} />
      <CouponField form={form} />
      {pricing.price && (
        <Card>
          <PriceLines
            service={service}
            price={pricing.price}
            couponCode={pricing.couponCode}
          />
          <AppText variant="caption" muted>
            {t("booking.freeToCancel")}
          </AppText>
        </Card>
      )}
      {editingAddress && (
        <AddressSheet place={place} onClose={() => setEditingAddress(false)} />
      )}
    </Screen>
  );
}

export function BookingScreen({
  route,
  navigation,
}: ScreenProps<"Booking">): ReactElement {
  const t = useT();
  const services = useServiceTypes();
  const service = services.data?.find(
    ({ id }) => id === route.params.serviceTypeId,
  );
  if (service) return <ServiceBooking key={service.id} service={service} />;
  return (
    <Screen title={t("home.services")}>
      <Loaded query={services}>
        {() => (
          <EmptyCard
            icon="toolbox-outline"
            title={t("errors.service_unavailable")}
            action={{
              label: t("common.tabs.home"),
              onPress: () =>
                navigation.popTo("CustomerTabs", { screen: "Home" }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
