import type { ReactElement } from "react";
import { TimeAdvice } from "@/components/schedule/time-advice";
import { WhenSummary } from "@/components/schedule/when-summary";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import type { BookingForm, Obstacle } from "@/hooks/booking/use-booking-form";
import { useRefusalText } from "@/hooks/booking/use-refusal-text";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { gotNoReply } from "@/lib/api/failure";
import { isNotFree } from "@/lib/booking/availability";
import { savedCardLabel } from "@/lib/payments/card-label";
import { refresh } from "@/lib/query/client";

export type ConfirmBarProps = {
  form: BookingForm;
  onAddress: () => void;
  /** Something that the form's owner still needs, and the way to supply it. */
  missing?: { label: string; onPress?: () => unknown };
};

/** One message at a time: what became of the last try, or else what stands against the chosen time. */
function FormMessage({ form }: { form: BookingForm }): ReactElement | null {
  const t = useT();
  const { sender, time } = form;
  const refusal = useRefusalText(sender.error ?? form.obstacleError);
  const replied = Boolean(sender.error) && !gotNoReply(sender.error);

  if (sender.sending) return null;
  if (sender.doubt === "unanswered" && !replied)
    return <Banner tone="bad" message={t("booking.noReply")} />;
  if (sender.doubt === "notBooked" && !replied && !form.obstacleError)
    return (
      <TimeAdvice choice={time}>
        <Banner tone="caution" message={t("booking.doubt.notBookedHint")} />
      </TimeAdvice>
    );
  if (refusal && !time.refused) return <Banner tone="bad" message={refusal} />;
  return <TimeAdvice choice={time} />;
}

/** The main button confirms, or else names what is missing and, where it can, supplies it. */
export function ConfirmBar({
  form,
  onAddress,
  missing,
}: ConfirmBarProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { obstacle, sender, pricing, payment, time, edit } = form;
  const remedies: Partial<Record<Obstacle, () => unknown>> = {
    address: onAddress,
    coupon: () => edit({ couponApplied: true }),
    badCoupon: () => edit({ couponText: "", couponApplied: false }),
    retry: () => refresh(),
  };
  const needed =
    missing && obstacle !== "offline"
      ? missing
      : obstacle &&
        obstacle !== "loading" && {
          label: t(`booking.needs.${obstacle}`),
          onPress: remedies[obstacle],
        };
  const anyway = isNotFree(time.verdict);

  return (
    <>
      <FormMessage form={form} />
      <Row>
        <WhenSummary choice={time} />
        {pricing.price && (
          <Column gap={0}>
            <AppText variant="section" tone="brand" align="end">
              {formats.money(pricing.price.totalMinor, pricing.price.currency)}
            </AppText>
            <AppText variant="caption" muted align="end">
              {payment.savedCard
                ? savedCardLabel(payment.savedCard, t)
                : t("common.payBy.cash")}
            </AppText>
          </Column>
        )}
      </Row>
      {needed ? (
        <Button
          label={needed.label}
          variant="outlined"
          disabled={!needed.onPress}
          loading={sender.sending}
          onPress={() => needed.onPress?.()}
        />
      ) : (
        <Button
          label={t(anyway ? "booking.askAnyway" : "booking.confirm")}
          variant={anyway ? "outlined" : "solid"}
          loading={obstacle === "loading" || sender.sending}
          onPress={form.submit}
        />
      )}
    </>
  );
}
