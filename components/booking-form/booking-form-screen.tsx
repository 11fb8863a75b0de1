import type { ReactElement, ReactNode } from "react";
import { PriceLines } from "@/components/bookings/price-lines";
import { WhenSection } from "@/components/schedule/when-section";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/group-label";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useReveal } from "@/hooks/use-reveal";
import type { ServiceType } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { LIMITS } from "@/shared/limits";
import { ConfirmBar, type ConfirmBarProps } from "./confirm-bar";
import { CouponField } from "./coupon-field";
import { PaymentSection } from "./payment-section";

type Props = ConfirmBarProps & {
  service: ServiceType;
  /** Who and where the job is for, drawn first. */
  children: ReactNode;
};

/** The booking form, for a customer and for an operator with a caller on the line. */
export function BookingFormScreen({
  service,
  children,
  ...bar
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { scrollRef, reveal } = useReveal();
  const { form } = bar;
  const { draft, edit, pricing } = form;

  return (
    <Screen
      title={formats.serviceName(service)}
      subtitle={t("booking.lasts", {
        duration: formats.duration(service.durationMinutes * MINUTE),
      })}
      action={<ServiceTile service={service} />}
      scrollRef={scrollRef}
      footer={<ConfirmBar {...bar} />}
    >
      {children}
      <GroupLabel label={t("booking.when.title")} />
      <WhenSection
        choice={form.time}
        coverage={pricing.coverage}
        onReveal={reveal}
      />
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
      <PaymentSection
        payment={form.payment}
        onChoose={(payWith) => edit({ payWith })}
      />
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
    </Screen>
  );
}
