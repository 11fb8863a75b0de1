import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import type { BookingForm } from "@/hooks/booking/use-booking-form";
import { useRefusalText } from "@/hooks/booking/use-refusal-text";
import { useT } from "@/hooks/use-language";

export function CouponField({
  form: { draft, edit, pricing },
}: {
  form: BookingForm;
}): ReactElement {
  const t = useT();
  const refusal = useRefusalText(pricing.couponError);
  const typed = draft.couponText.trim() !== "";
  const apply = () => edit({ couponApplied: typed });
  return (
    <TextField
      label={t("booking.coupon.label")}
      ltr
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      value={draft.couponText}
      onChangeText={(couponText) => edit({ couponText, couponApplied: false })}
      onSubmitEditing={apply}
      error={refusal}
      hint={pricing.couponCode && t("booking.coupon.applied")}
      trailing={
        <Button
          compact
          variant="plain"
          label={t(
            draft.couponApplied
              ? "booking.coupon.remove"
              : "booking.coupon.apply",
          )}
          disabled={!typed}
          loading={pricing.checkingCoupon}
          onPress={
            draft.couponApplied
              ? () => edit({ couponText: "", couponApplied: false })
              : apply
          }
        />
      }
    />
  );
}
