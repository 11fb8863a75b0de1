import type { ReactElement } from "react";
import { RefusalBanner } from "@/components/schedule/refusal-banner";
import { WhenSummary } from "@/components/schedule/when-summary";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import type { BookingForm } from "@/hooks/booking/use-booking-form";

import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { cardLabel } from "@/lib/payments/card-label";
import { refresh } from "@/lib/query/client";

type Props = { form: BookingForm; onAddress: () => void };

/** The main button confirms, or else names what is missing and, where it can, supplies it. */
export function ConfirmBar({ form, onAddress }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { obstacle, confirmation, pricing, zone, edit } = form;
  const remedies: Partial<Record<NonNullable<typeof obstacle>, () => unknown>> =
    {
      address: onAddress,
      coupon: () => edit({ couponApplied: true }),
      badCoupon: () => edit({ couponText: "", couponApplied: false }),
      price: () => refresh(),
    };
  const action = obstacle ? remedies[obstacle] : form.submit;
  const waiting = obstacle === "loading";
  const reason =
    obstacle === "badCoupon"
      ? pricing.couponError
      : obstacle === "price" && form.loadError;

  return (
    <>
      <RefusalBanner
        error={confirmation.error ?? reason}
        zone={zone.data}
        onChange={(when) => edit({ when })}
      />
      <Row>
        <WhenSummary jobTime={form.jobTime} zone={zone.data} />
        {pricing.price && (
          <Column gap={0}>
            <AppText variant="section" tone="brand" align="end">
              {formats.money(pricing.price.totalMinor, pricing.price.currency)}
            </AppText>
            <AppText variant="caption" muted align="end">
              {form.card ? cardLabel(form.card, t) : t("common.payBy.cash")}
            </AppText>
          </Column>
        )}
      </Row>
      <Button
        label={
          obstacle && obstacle !== "loading"
            ? t(`booking.needs.${obstacle}`)
            : t("booking.confirm")
        }
        variant={obstacle && action ? "outlined" : "solid"}
        disabled={!action && !waiting}
        loading={waiting || confirmation.sending}
        onPress={() => action?.()}
      />
    </>
  );
}
